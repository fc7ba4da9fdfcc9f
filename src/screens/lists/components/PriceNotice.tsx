import {useTranslation} from 'react-i18next';
import type {ShoppingList} from '../../../../models/lists/list';
import {changeOfTotal, type PriceMove} from '../../../../models/lists/prices';
import {Notice} from '../../../components/Notice';
import {useFormat} from '../../../context/localeContext';
import {useListEdits} from '../../../hooks/useLists';
import {useUndoable} from '../useUndoable';

export function PriceNotice({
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
    <Notice
      tone={way === 'down' ? 'success' : 'warning'}
      text={`${t('lists.prices.changed', {count})} ${t(`lists.prices.${way}`, {amount: format.money(amount, list.currency)})}`}
      action={{
        label: t('lists.prices.update'),
        look: 'tinted',
        onPress: () => undoable(update, t('lists.prices.updated', {count})),
      }}
    />
  );
}
