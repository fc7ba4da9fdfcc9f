import Big from 'big.js';
import {chunked, groupBy} from '../collections';
import {quoteOffer, type Offer} from '../listings/offer';
import {lineTotal, sumMoney, type Decimal} from '../money/decimal';
import type {Quote} from '../money/quote';
import {samePack} from '../products/pack';
import type {Product} from '../products/product';
import type {Instant} from '../time';
import {MAX_REQUEST_LINES, type OrderLine, type OrderRequest} from './request';
import type {Order} from './schemas';

export type DraftLine = Omit<OrderLine, 'unitPriceSupplier'>;

/** A request as the buyer sees it before sending. */
export interface RequestDraft extends Pick<
  OrderRequest,
  | 'supplierId'
  | 'supplierName'
  | 'currency'
  | 'localCurrency'
  | 'conversion'
  | 'totalOriginal'
  | 'totalLocal'
> {
  lines: DraftLine[];
}

/** How many packs of an offer are wanted. It may be a fraction. */
export interface Wanted {
  offer: Offer;
  quantity: Decimal | number;
}

export const lineOf = (
  {id, name, pack}: Pick<Product, 'id' | 'name' | 'pack'>,
  quote: Quote,
  quantity: number,
): DraftLine => ({
  productId: id,
  name,
  pack,
  quantity,
  discountPct: quote.discountPct,
  unitPrice: quote.original,
  unitPriceLocal: quote.local,
});

/** Null, never zero, when any line has no price in that currency. */
export function convertedTotal<Line extends DraftLine>(
  lines: Line[],
  priceOf: (line: Line) => Decimal | null,
) {
  const totals = lines.flatMap(line => {
    const price = priceOf(line);
    return price === null ? [] : lineTotal(price, line.quantity);
  });
  return totals.length === lines.length ? sumMoney(totals) : null;
}

export const totalsOf = (lines: DraftLine[]) => ({
  totalOriginal: sumMoney(
    lines.map(line => lineTotal(line.unitPrice, line.quantity)),
  ),
  totalLocal: convertedTotal(lines, line => line.unitPriceLocal),
});

/** Repeats of a product are added up, and then rounded up to whole packs. */
export const wholePacks = (repeats: {quantity: Decimal | number}[]) =>
  repeats
    .reduce((sum, {quantity}) => sum.plus(quantity), Big(0))
    .round(0, Big.roundUp)
    .toNumber();

/** One request for each supplier and currency, and more past the line limit. */
export function draftRequests(wanted: Wanted[], now: Instant): RequestDraft[] {
  const groups = groupBy(
    wanted,
    ({offer}) => `${offer.supplierId} ${offer.currency}`,
  );
  return [...groups.values()].flatMap(group => {
    const {supplierId, supplierName, currency, localCurrency, conversion} =
      group[0].offer;
    const merged = [...groupBy(group, ({offer}) => offer.id).values()].map(
      repeats => {
        const [{offer}] = repeats;
        return lineOf(offer, quoteOffer(offer, now), wholePacks(repeats));
      },
    );
    return chunked(merged, MAX_REQUEST_LINES).map(lines => ({
      supplierId,
      supplierName,
      currency,
      localCurrency,
      conversion,
      lines,
      ...totalsOf(lines),
    }));
  });
}

/** The lines whose price, currency or pack is not what the buyer saw. */
export const changedLines = (
  seen: Pick<Order, 'currency' | 'lines'>,
  current: RequestDraft,
) =>
  current.lines.filter(
    line =>
      seen.currency !== current.currency ||
      seen.lines.some(
        saw =>
          saw.productId === line.productId &&
          (saw.unitPrice !== line.unitPrice ||
            saw.unitPriceLocal !== line.unitPriceLocal ||
            !samePack(saw.pack, line.pack)),
      ),
  );

/** A line's price in the buyer's currency, or the original where there is no rate. */
export const buyersPrice = (
  request: Pick<RequestDraft, 'currency' | 'localCurrency'>,
  line: DraftLine,
) =>
  line.unitPriceLocal === null
    ? {price: line.unitPrice, currency: request.currency}
    : {price: line.unitPriceLocal, currency: request.localCurrency};
