import Big from 'big.js';
import type {Range} from '../fields';
import {roundMoney, type Decimal} from '../money/decimal';
import type {Amount} from '../products/pack';
import {PACK_RANGE} from '../products/product';
import {QUANTITY_RANGE, type ItemFields} from './list';

type Measured = Pick<ItemFields, 'quantity' | 'wanted'> &
  Partial<Pick<ItemFields, 'link'>>;

const SMALL_UNIT_STEP = 100;

/** Null when the item only counts packs, of whatever size. */
export function amountNeeded({
  wanted,
  link,
  quantity,
}: Measured): Amount | null {
  if (link && wanted) {
    return wanted;
  }
  const each = link ? link.pack : wanted;
  return each && {...each, size: Big(each.size).times(quantity).toFixed()};
}

/** For an item bought loose, as "2 kg onions" is, the amount that its price is for. */
export const looseAmount = ({wanted, link, quantity}: Measured) =>
  !link && quantity === '1' ? wanted : null;

/** Once the buyer counts a product's packs by hand, the amount first asked for is out of date. */
export const byHand = (item: ItemFields, changes: Partial<ItemFields>) =>
  item.link && changes.quantity ? {wanted: null, ...changes} : changes;

function within({min, max}: Range, from: Decimal, step: number) {
  const next = Big(from).plus(step);
  return next.lt(min) || next.gt(max) ? null : next.toFixed();
}

/** The changes for one more or one fewer, or null where that leaves the range. */
export function stepped(
  item: ItemFields,
  way: 1 | -1,
): Partial<ItemFields> | null {
  const loose = looseAmount(item);
  if (!loose) {
    const quantity = within(QUANTITY_RANGE, item.quantity, way);
    return quantity === null ? null : byHand(item, {quantity});
  }
  const step = ['g', 'ml'].includes(loose.unit) ? SMALL_UNIT_STEP : 1;
  const size = within(PACK_RANGE, loose.size, way * step);
  return size === null
    ? null
    : {
        wanted: {...loose, size},
        estPrice:
          item.estPrice &&
          roundMoney(Big(item.estPrice).times(size).div(loose.size)),
      };
}
