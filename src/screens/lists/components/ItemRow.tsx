import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ItemEdit, ListItem} from '../../../../models/lists/list';
import type {Shortage} from '../../../../models/lists/prices';
import type {Mismatch} from '../../../../models/lists/review';
import {itemTotal} from '../../../../models/lists/totals';
import type {Decimal} from '../../../../models/money/decimal';
import type {RequestStatus} from '../../../../models/requests/request';
import {Badge} from '../../../components/Badge';
import {Column} from '../../../components/layout';
import {SwipeRow} from '../../../components/SwipeRow';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {StatusBadge} from '../../requests/components/StatusBadge';
import {sourceOf, rowTitleOf} from '../listText';
import {RowCard} from './RowCard';
import {Stepper} from './Stepper';
import {Tick} from './Tick';

export interface ItemActions {
  edit(edit: ItemEdit): void;
  open(item: ListItem, atPrice: boolean): void;
  remove(item: ListItem): void;
  orderRest(item: ListItem, rest: Decimal): void;
  reorder(): void;
}

interface Props extends Partial<Mismatch> {
  item: ListItem;
  currency: string;
  status: RequestStatus | undefined;
  shortage: Shortage | undefined;
  /** In words, what the product costs today if that isn't the item's price. */
  today: string | undefined;
  actions: ItemActions;
}

export const ItemRow = memo(function Item({
  item,
  currency,
  status,
  shortage,
  today,
  ordered,
  rest,
  actions,
}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {id, label, estPrice, quantity, bought} = item;
  const total = itemTotal(item);
  const sum = [
    format.number(quantity),
    estPrice && format.money(estPrice, currency),
  ];
  const details = [
    sourceOf(item, format),
    quantity !== '1' && (estPrice || bought) && sum.join(' × '),
  ];
  return (
    // The key keeps a recycled row from showing the last one's open actions.
    <SwipeRow
      key={id}
      actions={[
        {
          icon: 'trash-outline',
          label: t('common.delete'),
          danger: true,
          onPress: () => actions.remove(item),
        },
      ]}>
      <RowCard>
        <Tick
          label={label}
          ticked={bought}
          onChange={ticked => actions.edit({id, bought: ticked})}
        />
        <Tappable
          onPress={() => actions.open(item, false)}
          onLongPress={actions.reorder}
          style={styles.words}>
          <Txt
            kind="strong"
            color={bought ? 'muted' : 'text'}
            struck={bought}
            numberOfLines={3}>
            {rowTitleOf(item, format)}
          </Txt>
          {details.filter(Boolean).map((text, index) => (
            <Txt key={index} kind="caption" color="muted" numberOfLines={3}>
              {text}
            </Txt>
          ))}
          {status && <StatusBadge status={status} />}
          {!!ordered && (
            <Badge
              tone="warning"
              label={t('lists.item.ordered', {
                packs: format.number(String(ordered)),
              })}
            />
          )}
          {shortage && (
            <Badge tone="danger" label={t(`lists.why.${shortage}`)} />
          )}
          {!!today && <Badge tone="warning" label={today} />}
        </Tappable>
        <Column gap={0} style={styles.figures}>
          <Txt
            kind={total ? 'price' : 'caption'}
            color={total ? 'text' : 'muted'}
            align="right">
            {total ? format.money(total, currency) : t('lists.item.noPrice')}
          </Txt>
          {bought ? (
            <Tappable
              aria-label={`${t('lists.item.correctPrice')}: ${label}`}
              onPress={() => actions.open(item, true)}
              style={styles.link}>
              <Txt kind="badge" color="primary">
                {t('lists.item.correctPrice')}
              </Txt>
            </Tappable>
          ) : (
            <Stepper
              item={item}
              onChange={changes => actions.edit({id, ...changes})}
            />
          )}
          {!bought && !!rest && (
            <Tappable
              onPress={() => actions.orderRest(item, rest)}
              style={styles.link}>
              <Txt kind="badge" color="primary">
                {t('lists.item.orderRest', {packs: format.number(rest)})}
              </Txt>
            </Tappable>
          )}
        </Column>
      </RowCard>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  words: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 10,
  },
  figures: {
    alignItems: 'flex-end',
    maxWidth: '50%',
    paddingTop: 10,
    paddingLeft: 6,
    paddingRight: 14,
  },
  link: {justifyContent: 'center'},
});
