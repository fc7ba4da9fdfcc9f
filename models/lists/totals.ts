import Big from 'big.js';
import {
  lineTotal,
  subtractMoney,
  sumMoney,
  type Decimal,
} from '../money/decimal';
import type {ListItem} from './list';

type Counted = Pick<ListItem, 'quantity' | 'estPrice' | 'bought'>;

export const itemTotal = ({estPrice, quantity}: Omit<Counted, 'bought'>) =>
  estPrice === null ? null : lineTotal(estPrice, quantity);

export const sumItems = (items: Omit<Counted, 'bought'>[]) =>
  sumMoney(items.flatMap(item => itemTotal(item) ?? []));

export function listTotals(budget: Decimal | null, items: Counted[]) {
  const ticked = items.filter(item => item.bought);
  const bought = sumItems(ticked);
  const planned = sumMoney([
    bought,
    sumItems(items.filter(item => !item.bought)),
  ]);
  const remaining = budget === null ? null : subtractMoney(budget, planned);
  return {
    planned,
    bought,
    remaining,
    overBudget: remaining !== null && Big(remaining).lt(0),
    boughtCount: ticked.length,
    /** Items that the totals leave out, for want of a price. */
    unpricedCount: items.filter(item => item.estPrice === null).length,
    /** How much of the budget is planned or, without one, of the list is bought. */
    progress:
      budget === null
        ? ticked.length / Math.max(1, items.length)
        : Number(planned) / Number(budget),
  };
}

export type ListTotals = ReturnType<typeof listTotals>;
