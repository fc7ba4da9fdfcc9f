import {useTranslation} from 'react-i18next';
import type {ShoppingList} from '../../../../models/lists/list';
import {changeOfTotal, type PriceMove} from '../../../../models/lists/prices';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/layout';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useListEdits} from '../../../hooks/useLists';
import {useUndoable} from '../useUndoable';

/** It sits in the budget bar, so that arriving late it moves no row under a thumb. */
export function PriceNews({
  list,
  moves,
}: {
  list: ShoppingList;
  moves: PriceMove[];
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {editItems} = useListEdits();
  const undoable = useUndoable();
  const count = moves.length;
  const {way, amount} = changeOfTotal(moves);
  const update = () =>
    editItems(
      list.id,
      moves.map(move => move.after),
    );
  return (
    <Row>
      <Txt
        kind="caption"
        color={way === 'down' ? 'success' : 'warning'}
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        grow>
        {`${t('lists.prices.changed', {count})}: ${t(`lists.prices.${way}`, {amount: format.money(amount, list.currency)})}`}
      </Txt>
      <Button
        small
        look="tinted"
        label={t('lists.prices.update')}
        onPress={() => undoable(update, t('lists.prices.updated', {count}))}
      />
    </Row>
  );
}
