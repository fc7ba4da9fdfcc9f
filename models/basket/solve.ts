import Big from 'big.js';
import type {Decimal} from '../money/decimal';

/** `costs[supplier][item]` is what that whole line costs there, or null. */
export type CostTable = (Decimal | null)[][];

/** Whole hundredths, since a total can pass 2^53 of them. */
type Row = bigint[];

interface Choice {
  stops: number[];
  loss: bigint;
}

const smaller = (a: bigint, b: bigint) => (a < b ? a : b);

/**
 * How much more each line costs at each supplier than at the cheapest. A line
 * that is not sold costs more than all others together, so that covering an
 * item always beats saving.
 */
function lossesOf(costs: CostTable): Row[] {
  const hundredths = costs.map(row =>
    row.map(cost =>
      cost === null ? null : BigInt(Big(cost).times(100).toFixed(0)),
    ),
  );
  const unsold = hundredths
    .flat()
    .reduce<bigint>((sum, cost) => sum + (cost ?? 0n), 1n);
  const rows = hundredths.map(row => row.map(cost => cost ?? unsold));
  const cheapest = rows.reduce(
    (least, row) => row.map((cost, item) => smaller(cost, least[item] ?? cost)),
    [],
  );
  return rows.map(row =>
    row.map((cost, item) => cost - (cheapest[item] ?? 0n)),
  );
}

/** The loss of two rows together, or null as soon as it is no better than `bound`. */
function lossUnder(bound: bigint | undefined, held: Row, added: Row) {
  let loss = 0n;
  for (let item = 0; item < added.length; item++) {
    const cost = added[item] ?? 0n;
    loss += smaller(cost, held[item] ?? cost);
    if (bound !== undefined && loss >= bound) {
      return null;
    }
  }
  return loss;
}

/**
 * The best suppliers for at most 1, 2 … `maxStops` stops: most items covered,
 * then lowest total, then fewest stops, then earliest in the table.
 *
 * It is exact. Measured as losses, a poor set passes the best one's total
 * within a few items and is dropped there. It yields now and then, so that
 * the caller can let the screen draw.
 */
export function* solveStops(
  costs: CostTable,
  maxStops: number,
): Generator<void, number[][]> {
  const losses = lossesOf(costs);
  let best: Choice | undefined;

  function* extend(stops: number[], held: Row, size: number): Generator<void> {
    const isLast = stops.length === size - 1;
    for (
      let next = (stops[stops.length - 1] ?? -1) + 1;
      next < losses.length;
      next++
    ) {
      const added = losses[next] ?? [];
      if (isLast) {
        const loss = lossUnder(best?.loss, held, added);
        best = loss === null ? best : {stops: [...stops, next], loss};
      } else {
        yield* extend(
          [...stops, next],
          added.map((cost, item) => smaller(cost, held[item] ?? cost)),
          size,
        );
      }
    }
    yield;
  }

  const answers: number[][] = [];
  for (let size = 1; size <= maxStops; size++) {
    yield* extend([], [], size);
    answers.push(best?.stops ?? []);
  }
  return answers;
}

/** Which of the stops sells an item for least; undefined if none sells it. */
export function cheapestStop(costs: CostTable, stops: number[], item: number) {
  const selling = stops.flatMap(stop => {
    const cost = costs[stop]?.[item];
    return cost ? {stop, cost} : [];
  });
  return selling.sort((a, b) => Big(a.cost).cmp(b.cost))[0]?.stop;
}
