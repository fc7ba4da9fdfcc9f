import Big from 'big.js';
import {quoteOffer, type Offer} from '../listings/offer';
import type {ListItem} from '../lists/list';
import {amountNeeded} from '../lists/quantity';
import {lineTotal, type Decimal} from '../money/decimal';
import {packsCovering, samePack} from '../products/pack';
import {wholePacks} from '../requests/draft';
import {PACKS_RANGE} from '../requests/request';
import type {Instant} from '../time';
import {isTheThing} from './match';

/** An item bought as one offer: the packs it takes, and what they cost. */
export interface Purchase {
  offer: Offer;
  packs: number;
  cost: Decimal;
}

export const pinnedIdOf = ({basketChoice}: ListItem) =>
  basketChoice?.kind === 'pinned' ? basketChoice.productId : null;

/** Null when the offer is sold by another measure than the item's. */
function packsFor(item: ListItem, offer: Offer) {
  const needed = amountNeeded(item);
  const isAsListed =
    offer.id === item.link?.productId && samePack(offer.pack, item.link.pack);
  return needed && !isAsListed
    ? packsCovering(needed, offer.pack)
    : wholePacks([item]);
}

/** What it would really cost; null without the stock or a rate for it. */
export function purchaseOf(
  item: ListItem,
  offer: Offer,
  now: Instant,
  stock = offer.stock,
): Purchase | null {
  const packs = packsFor(item, offer) ?? wholePacks([item]);
  const {local} = quoteOffer(offer, now);
  return local === null || packs > Math.min(stock, PACKS_RANGE.max)
    ? null
    : {offer, packs, cost: lineTotal(local, packs)};
}

/** Whether the offer may be chosen for the item without asking the buyer. */
export function suits(item: ListItem, offer: Offer) {
  if (item.basketChoice) {
    return pinnedIdOf(item) === offer.id;
  }
  return (
    offer.id === item.link?.productId ||
    (packsFor(item, offer) !== null && isTheThing(item.label, offer.name))
  );
}

export const cheapestFirst = (purchases: Purchase[]) =>
  [...purchases].sort((a, b) => Big(a.cost).cmp(b.cost) || a.packs - b.packs);

/** What an item can be swapped to: its sure matches, and names that only mention it. */
export function alternativesFor(item: ListItem, offers: Offer[], now: Instant) {
  const undecided = {...item, basketChoice: null};
  const purchases = cheapestFirst(
    offers.flatMap(offer => purchaseOf(item, offer, now) ?? []),
  );
  const matches = purchases.filter(({offer}) => suits(undecided, offer));
  return {
    matches,
    mentions: purchases.filter(purchase => !matches.includes(purchase)),
  };
}

export function whyMissing(item: ListItem, offers: Offer[], now: Instant) {
  const canBuy = (offer: Offer) => purchaseOf(item, offer, now) !== null;
  const suited = offers.filter(offer => suits(item, offer));
  if (item.basketChoice?.kind === 'leftOut') {
    return 'leftOut';
  }
  if (suited.length > 0) {
    return suited.some(canBuy) ? 'elsewhere' : 'short';
  }
  return offers.some(canBuy) ? 'unsure' : 'none';
}
