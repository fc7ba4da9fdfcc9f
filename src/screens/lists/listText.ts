import type {TFunction} from 'i18next';
import type {ListItem} from '../../../models/lists/list';
import type {PriceMove} from '../../../models/lists/prices';
import {looseAmount} from '../../../models/lists/quantity';
import {itemTotal} from '../../../models/lists/totals';
import {samePack} from '../../../models/products/pack';
import type {ListView} from '../../features/lists/listViews';
import type {Formatter} from '../../i18n/formatter';

/** "arroz · 2.5 kg": the label with the pack if it is linked, or else the amount wanted. */
const titleOf = (
  {label, wanted, link}: Pick<ListItem, 'label' | 'wanted'> & Partial<ListItem>,
  format: Formatter,
) => format.withPack({name: label, pack: link ? link.pack : wanted});

/** The list as a message, which "Paste a list" reads back. */
export function listText(
  {list, items, totals}: ListView,
  t: TFunction,
  format: Formatter,
) {
  const money = (amount: string) => format.money(amount, list.currency);
  const lines = items.map(item => {
    const total = itemTotal(item);
    return [
      item.bought ? '☑' : '☐',
      item.quantity !== '1' && `${format.editable(item.quantity)} ×`,
      titleOf(item, format),
      total && `— ${money(total)}`,
    ]
      .filter(Boolean)
      .join(' ');
  });
  return [
    `${list.name}:`,
    ...lines,
    '',
    `${t('lists.planned')}: ${money(totals.planned)}`,
    ...(list.budget ? [`${t('lists.budget')}: ${money(list.budget)}`] : []),
  ].join('\n');
}

/** "3 of 12 bought · 2 without a price". */
export function progressText({items, totals}: ListView, t: TFunction) {
  const {boughtCount, unpricedCount} = totals;
  return items.length === 0
    ? t('lists.noItems')
    : t('lists.boughtOf', {bought: boughtCount, count: items.length}) +
        (unpricedCount > 0
          ? ` · ${t('lists.unpriced', {items: unpricedCount})}`
          : '');
}

/** Who sells a linked item, and as what if its label doesn't say. */
/** A row leads with the amount wanted, if there is one, and then its pack goes with the product. */
export const rowTitleOf = (item: ListItem, format: Formatter) =>
  titleOf(item.wanted ? {...item, link: null} : item, format);

export const sourceOf = ({label, wanted, link}: ListItem, format: Formatter) =>
  link &&
  (link.productName === label && !wanted
    ? link.supplierName
    : `${format.withPack({name: link.productName, pack: wanted && link.pack})} · ${link.supplierName}`);

/** "Now 4.50 PEN", with the pack and how many if those have changed too. */
export function moveText(
  {before, after}: PriceMove,
  currency: string,
  t: TFunction,
  format: Formatter,
) {
  const pack = after.link?.pack ?? null;
  const price =
    after.estPrice === null
      ? t('lists.item.noPrice')
      : format.money(after.estPrice, currency);
  return t('lists.prices.now', {
    price:
      pack && !samePack(pack, before.link?.pack ?? null)
        ? `${format.number(after.quantity)} × ${price} / ${format.amount(pack)}`
        : price,
  });
}

/** "Total: 6.30 PEN", or nothing without a price. */
export function totalText(
  item: Pick<ListItem, 'quantity' | 'estPrice'>,
  currency: string,
  t: TFunction,
  format: Formatter,
) {
  const total = itemTotal(item);
  return total === null
    ? undefined
    : `${t('requests.total')}: ${format.money(total, currency)}`;
}

/** "Price of 2 kg" for a loose amount, which "Price each" would leave in doubt. */
export function priceLabel(
  item: Parameters<typeof looseAmount>[0],
  t: TFunction,
  format: Formatter,
) {
  const loose = looseAmount(item);
  return loose
    ? t('lists.item.priceFor', {amount: format.amount(loose)})
    : t('lists.item.price');
}
