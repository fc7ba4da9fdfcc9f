import {cheapestStop, solveStops} from '../../models/basket/solve';
import {sumMoney} from '../../models/money/decimal';

export function finish(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

export function solved(costs, maxStops) {
  const stops = finish(solveStops(costs, maxStops)).at(-1);
  const bought = (costs[0] ?? [])
    .map((_, item) => ({item, stop: cheapestStop(costs, stops, item)}))
    .filter(({stop}) => stop !== undefined);
  return {
    covered: bought.length,
    total: sumMoney(bought.map(({item, stop}) => costs[stop][item])),
    stops: new Set(bought.map(({stop}) => stop)).size,
  };
}

/** The same answer by totalling every set of suppliers, also in BigInt. */
export function enumerated(costs, maxStops) {
  const rows = costs.map(row =>
    row.map(cost => cost && BigInt(cost.replace('.', ''))),
  );
  let best = {covered: 0, total: 0n, stops: 0};

  function tryFrom(first, chosen) {
    let covered = 0;
    let total = 0n;
    for (let item = 0; item < (rows[0]?.length ?? 0); item++) {
      let least = null;
      for (const row of chosen) {
        if (row[item] !== null && (least === null || row[item] < least)) {
          least = row[item];
        }
      }
      if (least !== null) {
        covered++;
        total += least;
      }
    }
    const order =
      best.covered - covered ||
      Number(total - best.total) ||
      chosen.length - best.stops;
    best = order < 0 ? {covered, total, stops: chosen.length} : best;
    for (
      let next = first;
      chosen.length < maxStops && next < rows.length;
      next++
    ) {
      tryFrom(next + 1, [...chosen, rows[next]]);
    }
  }

  tryFrom(0, []);
  return {
    ...best,
    total: String(best.total).padStart(3, '0').replace(/..$/, '.$&'),
  };
}
