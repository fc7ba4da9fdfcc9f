import Big from 'big.js';
import {unique} from '../collections';
import {roundMoney, type Decimal} from '../money/decimal';
import {
  measureOf,
  unitPriceOf,
  type Amount,
  type Measure,
} from '../products/pack';

export const COMPARE_RANGE = {min: 2, max: 4};

interface Contender {
  /** The converted pack price; null when there is no rate. */
  price: Decimal | null;
  pack: Amount | null;
}

export interface Comparison {
  /** What the ranking went by. */
  basis: Measure | 'pack';
  unitPrices: (Decimal | null)[];
  /** The positions of the cheapest, or none if fewer than two have a price. */
  cheapest: number[];
  /** Against the next cheapest; null when all cost the same. */
  saving: {amount: Decimal; percent: number} | null;
}

export function compareOffers(contenders: Contender[]): Comparison {
  const priced = contenders.flatMap(({price, pack}, position) =>
    price === null ? [] : {price, pack, position},
  );
  const measures = unique(priced.map(({pack}) => pack && measureOf(pack.unit)));
  const basis = (measures.length === 1 && measures[0]) || 'pack';
  const ranked = priced
    .map(({price, pack, position}) => ({
      position,
      cost: pack && basis !== 'pack' ? unitPriceOf(price, pack) : Big(price),
    }))
    .sort((a, b) => a.cost.cmp(b.cost) || a.position - b.position);

  const lowest =
    ranked.length >= COMPARE_RANGE.min ? ranked[0]?.cost : undefined;
  const next = lowest && ranked.find(({cost}) => cost.gt(lowest))?.cost;
  const saved = lowest && next?.minus(lowest);
  return {
    basis,
    unitPrices: contenders.map(
      ({price, pack}) => price && pack && roundMoney(unitPriceOf(price, pack)),
    ),
    cheapest: ranked
      .filter(({cost}) => lowest?.eq(cost))
      .map(({position}) => position),
    saving:
      saved && next
        ? {
            amount: roundMoney(saved),
            percent: saved.times(100).div(next).round(1).toNumber(),
          }
        : null,
  };
}
