import Big from 'big.js';
import {indexById} from '../collections';
import {offerOf, quoteOffer, type Offer} from '../listings/offer';
import type {MarketRates, RateSettings} from '../money/conversion';
import {packsCovering, samePack} from '../products/pack';
import type {Instant} from '../time';
import {QUANTITY_RANGE, type ListItem} from './list';
import {amountNeeded} from './quantity';
import {sumItems} from './totals';

/** An item's link and price. The offer must be in the list's currency. */
export const linkedTo = (offer: Offer, now: Instant) => ({
  link: {
    productId: offer.id,
    productName: offer.name,
    supplierId: offer.supplierId,
    supplierName: offer.supplierName,
    pack: offer.pack,
  },
  estPrice: quoteOffer(offer, now).local,
});

/**
 * The offer in a list's currency. A supplier that hasn't loaded may have a
 * rate of its own, so the market's is not used in its place.
 */
export const offerIn = (
  currency: string,
  offer: Offer,
  rates: MarketRates | undefined,
  supplier: RateSettings | null | undefined,
) =>
  currency === offer.localCurrency
    ? offer
    : offerOf(offer, currency, (supplier && rates) ?? {}, supplier ?? null);

export type Shortage = 'gone' | 'outOfStock';

export interface PriceMove {
  before: ListItem;
  after: ListItem;
}

/** As listed or, if the pack has changed size, the whole packs that cover as much. */
export function packsToday(item: ListItem, {pack}: Pick<Offer, 'pack'>) {
  const needed = !samePack(item.link?.pack ?? null, pack) && amountNeeded(item);
  const packs = needed && packsCovering(needed, pack);
  return packs ? String(Math.min(packs, QUANTITY_RANGE.max)) : item.quantity;
}

function moveOf(
  before: ListItem,
  offer: Offer,
  now: Instant,
): PriceMove | null {
  const after = {...before, ...linkedTo(offer, now)};
  if (!samePack(before.link?.pack ?? null, offer.pack)) {
    return {before, after: {...after, quantity: packsToday(before, offer)}};
  }
  // With no rate, the buyer's own estimate stands.
  return after.estPrice === null || after.estPrice === before.estPrice
    ? null
    : {before, after};
}

/** What has become of the products behind these items. */
export function checkPrices(items: ListItem[], offers: Offer[], now: Instant) {
  const offerById = indexById(offers);
  const shortages: Partial<Record<string, Shortage>> = {};
  const moves: PriceMove[] = [];
  for (const item of items) {
    const offer = item.link && offerById[item.link.productId];
    if (offer && offer.stock > 0) {
      const move = moveOf(item, offer, now);
      moves.push(...(move ? [move] : []));
    } else if (item.link) {
      shortages[item.id] = offer ? 'outOfStock' : 'gone';
    }
  }
  return {shortages, moves};
}

/** How the planned total changes if these moves are taken. */
export function changeOfTotal(moves: PriceMove[]) {
  const rise = Big(sumItems(moves.map(move => move.after))).minus(
    sumItems(moves.map(move => move.before)),
  );
  const way = rise.gt(0) ? 'up' : 'down';
  return {way: rise.eq(0) ? 'same' : way, amount: rise.abs()} as const;
}
