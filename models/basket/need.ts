import Big from 'big.js';
import {groupBy, unique} from '../collections';
import {quoteOffer, type Offer} from '../listings/offer';
import type {ListItem} from '../lists/list';
import {amountNeeded} from '../lists/quantity';
import {lineTotal, type Decimal} from '../money/decimal';
import {measured, measureOf, packsCovering, samePack} from '../products/pack';
import {wholePacks} from '../requests/draft';
import {PACKS_RANGE} from '../requests/request';
import type {Instant} from '../time';
import {hasSameContainer, hasSameNumbers, isTheThing} from './match';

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

/** What it would really cost; null without the measure, the stock or a rate for it. */
export function purchaseOf(
  item: ListItem,
  offer: Offer,
  now: Instant,
  stock = offer.stock,
): Purchase | null {
  const packs = packsFor(item, offer);
  const {local} = quoteOffer(offer, now);
  return local === null ||
    packs === null ||
    packs > Math.min(stock, PACKS_RANGE.max)
    ? null
    : {offer, packs, cost: lineTotal(local, packs)};
}

/** How far from the usual size a pack still counts as "one". */
const USUAL_SIZE = {least: 0.7, most: 1.5};

/** "Oil x3" means three of the usual bottle, not of the cheapest sachet. */
function ofUsualSize(offers: Offer[]) {
  const sized = offers.flatMap(offer =>
    offer.pack
      ? {
          offer,
          measure: measureOf(offer.pack.unit),
          size: measured(offer.pack).toNumber(),
        }
      : [],
  );
  const [alike = []] = [
    ...groupBy(sized, ({measure}) => measure).values(),
  ].sort((a, b) => b.length - a.length);
  const sizes = unique(alike.map(({size}) => size));
  const near = (usual: number) =>
    alike.filter(
      ({size}) =>
        size >= usual * USUAL_SIZE.least && size <= usual * USUAL_SIZE.most,
    );
  // The commonest size; of equals, the closest to one kilo, litre or piece.
  const [usual] = sizes.sort(
    (a, b) =>
      near(b).length - near(a).length ||
      Math.abs(Math.log(a)) - Math.abs(Math.log(b)),
  );
  return usual ? near(usual).map(({offer}) => offer) : offers;
}

/** The offers that may be chosen for the item without asking the buyer. */
export function sureMatches(item: ListItem, offers: Offer[]) {
  if (item.basketChoice) {
    return offers.filter(offer => offer.id === pinnedIdOf(item));
  }
  const {label, link} = item;
  const isCounted = amountNeeded(item) === null;
  const matches = offers.filter(
    offer =>
      offer.id === link?.productId ||
      // Nothing can stand in for a linked product of unknown size.
      (!(link && isCounted) &&
        packsFor(item, offer) !== null &&
        isTheThing(label, offer.name) &&
        hasSameNumbers(label, offer.name) &&
        (!isCounted || hasSameContainer(label, offer.name))),
  );
  return isCounted ? ofUsualSize(matches) : matches;
}

export const cheapestFirst = (purchases: Purchase[]) =>
  [...purchases].sort((a, b) => Big(a.cost).cmp(b.cost) || a.packs - b.packs);

/** What an item can be swapped to: its sure matches, and names that only mention it. */
export function alternativesFor(item: ListItem, offers: Offer[], now: Instant) {
  const sure = sureMatches({...item, basketChoice: null}, offers);
  const purchases = cheapestFirst(
    offers.flatMap(offer => purchaseOf(item, offer, now) ?? []),
  );
  const matches = purchases.filter(({offer}) => sure.includes(offer));
  return {
    matches,
    mentions: purchases.filter(purchase => !matches.includes(purchase)),
  };
}

export function whyMissing(item: ListItem, offers: Offer[], now: Instant) {
  const canBuy = (offer: Offer) => purchaseOf(item, offer, now) !== null;
  const suited = sureMatches(item, offers);
  if (item.basketChoice?.kind === 'leftOut') {
    return 'leftOut';
  }
  if (suited.length > 0) {
    return suited.some(canBuy) ? 'elsewhere' : 'short';
  }
  if (offers.some(canBuy)) {
    return 'unsure';
  }
  return offers.some(offer => packsFor(item, offer) === null)
    ? 'otherMeasure'
    : 'none';
}
