import {changedFields} from '../collections';
import {samePack, type Amount} from '../products/pack';
import type {ItemFields} from './list';
import {looseAmount} from './quantity';
import {itemTotal} from './totals';

type Purchase = Pick<ItemFields, 'link' | 'estPrice' | 'quantity'>;

/**
 * An item as the fields that merge one by one. A price travels with its link.
 * A quantity names the pack that it counts, and gives way to the one in
 * `purchase` if another phone has since chosen a different pack.
 */
export type ItemValues = Omit<ItemFields, keyof Purchase> & {
  purchase: Purchase;
  count: Pick<Purchase, 'quantity'> & {pack: Amount | null};
};

export const valuesOfItem = ({
  label,
  wanted,
  bought,
  position,
  basketChoice,
  link,
  estPrice,
  quantity,
}: ItemFields): ItemValues => ({
  label,
  wanted,
  bought,
  position,
  basketChoice,
  purchase: {link, estPrice, quantity},
  count: {quantity, pack: link?.pack ?? null},
});

export const itemOfValues = ({
  purchase,
  count,
  ...plain
}: ItemValues): ItemFields => ({
  ...plain,
  ...purchase,
  quantity: (samePack(count.pack, purchase.link?.pack ?? null)
    ? count
    : purchase
  ).quantity,
});

/** The fewest values that make these changes, so other phones' edits stand. */
export function valuesToChange(item: ItemFields, changes: Partial<ItemFields>) {
  const edited = {...item, ...changes};
  // A linked item's `wanted` is its whole need, which its packs must not multiply.
  if (item.link && !edited.link && item.wanted && !('wanted' in changes)) {
    edited.estPrice = itemTotal(edited);
    edited.quantity = '1';
  }
  const before = valuesOfItem(item);
  const values = changedFields(
    {...before, purchase: {...before.purchase, quantity: edited.quantity}},
    valuesOfItem(edited),
  );
  // If this purchase beats another phone's link, it must beat that link's total too.
  return values.purchase &&
    !edited.link &&
    edited.wanted &&
    !looseAmount(edited)
    ? {...values, wanted: edited.wanted}
    : values;
}
