import {groupBy} from '../collections';
import {distanceKm, type Point} from '../geo/point';
import type {ListItem} from '../lists/list';
import {sumItems} from '../lists/totals';
import {subtractMoney, sumMoney, type Decimal} from '../money/decimal';
import type {Instant} from '../time';
import type {BasketMarket} from './market';
import {cheapestFirst, purchaseOf, sureMatches, type Purchase} from './need';
import {cheapestStop, solveStops} from './solve';

const MAX_STOPS = 3;

export interface BasketLine extends Purchase {
  item: ListItem;
}

export interface Stop extends Point {
  supplierId: string;
  supplierName: string;
  lines: BasketLine[];
  total: Decimal;
}

export interface BasketPlan {
  /** In the order of the shortest way through them. */
  stops: Stop[];
  total: Decimal;
  /** In straight lines, from the buyer through every stop. */
  km: number;
  missing: ListItem[];
  /** Against the list, on the items that both it and the plan have a price for. */
  saving: {amount: Decimal; items: number} | null;
}

const totalOf = (lines: BasketLine[]) => sumMoney(lines.map(line => line.cost));

function shortestWay(from: Point, stops: Stop[]): {stops: Stop[]; km: number} {
  const ways = stops.map(first => {
    const rest = shortestWay(
      first,
      stops.filter(stop => stop !== first),
    );
    return {
      stops: [first, ...rest.stops],
      km: distanceKm(from, first) + rest.km,
    };
  });
  return ways.sort((a, b) => a.km - b.km)[0] ?? {stops: [], km: 0};
}

function planOf(
  items: ListItem[],
  lines: BasketLine[],
  origin: Point,
): BasketPlan {
  const stops = [...groupBy(lines, line => line.offer.supplierId).values()].map(
    bought => {
      const {supplierId, supplierName, lat, lng} = bought[0].offer;
      return {
        supplierId,
        supplierName,
        lat,
        lng,
        lines: bought,
        total: totalOf(bought),
      };
    },
  );
  const covered = new Set(lines.map(line => line.item));
  const priced = lines.filter(line => line.item.estPrice !== null);
  return {
    ...shortestWay(origin, stops),
    total: totalOf(lines),
    missing: items.filter(item => !covered.has(item)),
    saving:
      priced.length > 0
        ? {
            amount: subtractMoney(
              sumItems(priced.map(line => line.item)),
              totalOf(priced),
            ),
            items: priced.length,
          }
        : null,
  };
}

/** For each supplier, nearest first, its cheapest way to sell each item. */
function* linesBySupplier(
  items: ListItem[],
  market: BasketMarket,
  origin: Point,
  now: Instant,
) {
  const rows = new Map<
    string,
    {km: number; lines: Map<ListItem, BasketLine>}
  >();
  // Two items can come to one product, whose stock must then hold both.
  const taken = new Map<string, number>();
  for (const item of items) {
    const purchases = sureMatches(
      item,
      market.offersByItem[item.id] ?? [],
    ).flatMap(
      offer =>
        purchaseOf(
          item,
          offer,
          now,
          offer.stock - (taken.get(offer.id) ?? 0),
        ) ?? [],
    );
    for (const [supplierId, [best]] of groupBy(
      cheapestFirst(purchases),
      ({offer}) => offer.supplierId,
    )) {
      const row = rows.get(supplierId) ?? {
        km: distanceKm(origin, best.offer),
        lines: new Map(),
      };
      row.lines.set(item, {...best, item});
      rows.set(supplierId, row);
      taken.set(best.offer.id, (taken.get(best.offer.id) ?? 0) + best.packs);
    }
    yield;
  }
  return [...rows.values()].sort((a, b) => a.km - b.km).map(row => row.lines);
}

/** The cheapest ways with one, two and three stops, less any that gains nothing. */
export function* planBaskets(
  items: ListItem[],
  market: BasketMarket,
  origin: Point,
  now: Instant,
): Generator<void, BasketPlan[]> {
  const rows = yield* linesBySupplier(items, market, origin, now);
  const costs = rows.map(lines =>
    items.map(item => lines.get(item)?.cost ?? null),
  );
  const answers = yield* solveStops(costs, MAX_STOPS);
  return answers
    .filter((stops, index) => stops.length === index + 1)
    .map(stops =>
      planOf(
        items,
        items.flatMap(
          (item, index) =>
            rows[cheapestStop(costs, stops, index) ?? -1]?.get(item) ?? [],
        ),
        origin,
      ),
    );
}
