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
  soldOut?: boolean;
}

export interface Comparison {
  /** What the ranking went by. */
  basis: Measure | 'pack';
  unitPrices: (Decimal | null)[];
  /** The positions of the cheapest, or none if fewer than two can be ranked. */
  cheapest: number[];
  /** Against the next cheapest; null when all cost the same. */
  saving: {amount: Decimal; percent: number} | null;
}

export function compareOffers(contenders: Contender[]): Comparison {
  const buyable = contenders.flatMap(({price, pack, soldOut}, position) =>
    price === null || soldOut ? [] : {price, pack, position},
  );
  const measures = buyable.flatMap(({pack}) =>
    pack ? measureOf(pack.unit) : [],
  );
  const areAlike =
    unique(measures).length === 1 &&
    measures.length >= Math.min(COMPARE_RANGE.min, buyable.length);
  const basis = (areAlike && measures[0]) || 'pack';
  const ranked = buyable
    .filter(({pack}) => pack || basis === 'pack')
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
