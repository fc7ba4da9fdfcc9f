import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Purchase} from '../../../../models/basket/need';
import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';

type Props = {title: string; pinned?: boolean; onPress(): void} & (
  {purchase: Purchase} | {note: string}
);

export function MatchRow({title, pinned, onPress, ...shown}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Column gap={2} grow>
        <Row spread wrap gap={2}>
          <Txt kind="strong">{title}</Txt>
          {'purchase' in shown && (
            <Txt kind="price">
              {format.money(
                shown.purchase.cost,
                shown.purchase.offer.localCurrency,
              )}
            </Txt>
          )}
        </Row>
        <Txt kind="caption" color="muted">
          {'note' in shown
            ? shown.note
            : `${format.number(shown.purchase.packs)} × ${format.withPack(shown.purchase.offer)}`}
        </Txt>
        {pinned && <Badge icon="pin" label={t('basket.pinned')} />}
      </Column>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
});
