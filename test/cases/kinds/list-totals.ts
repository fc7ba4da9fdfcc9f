import {listTotals} from '../../../models/lists/totals';

export function run({budget, items}) {
  const {planned, bought, remaining, overBudget} = listTotals(budget, items);
  return {planned, bought, remaining, overBudget};
}
