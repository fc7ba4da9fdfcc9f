import Big from 'big.js';
import {indexById} from '../collections';
import type {Offer} from '../listings/offer';
import type {Decimal} from '../money/decimal';
import {draftRequests, type RequestDraft} from '../requests/draft';
import {
  stands,
  type OrderRequest,
  type RequestStatus,
} from '../requests/request';
import type {Instant} from '../time';
import type {ItemEdit, ListItem} from './list';
import {packsToday, type Shortage} from './prices';

/** The request that each item was last sent in. */
type SentItems = Partial<
  Record<string, {requestId: string; status: RequestStatus}>
>;

export type WhyLeftOut =
  Shortage | 'bought' | 'notChosen' | 'notLinked' | 'ownBusiness';

export interface ListOrder {
  id: string;
  draft: RequestDraft;
  items: ListItem[];
}

export const sentItemsOf = (requests: OrderRequest[]): SentItems =>
  Object.fromEntries(
    [...requests]
      .sort((a, b) => a.createdAt - b.createdAt)
      .flatMap(({id, status, listItemIds = []}) =>
        listItemIds.map(itemId => [itemId, {requestId: id, status}]),
      ),
  );

export function isOrdered({id}: ListItem, sent: SentItems) {
  const request = sent[id];
  return !!request && stands(request);
}

interface Facts {
  offers: Offer[];
  sent: SentItems;
  buyerId: string;
  /** The items of a chosen basket, when only those are to be sent. */
  itemIds?: string[];
  now: Instant;
}

function whyLeftOut(
  item: ListItem,
  offer: Offer | undefined,
  {buyerId, itemIds}: Facts,
): WhyLeftOut | null {
  if (item.bought) {
    return 'bought';
  }
  if (itemIds && !itemIds.includes(item.id)) {
    return 'notChosen';
  }
  if (!offer) {
    return item.link ? 'gone' : 'notLinked';
  }
  if (offer.supplierId === buyerId) {
    return 'ownBusiness';
  }
  return offer.stock === 0 ? 'outOfStock' : null;
}

/** The requests that a list's unsent items make, and those that make none. */
export function reviewList(items: ListItem[], facts: Facts) {
  const {offers, sent, now} = facts;
  const offerById = indexById(offers);
  const judged = items
    .filter(item => !isOrdered(item, sent))
    .map(item => {
      const offer = item.link ? offerById[item.link.productId] : undefined;
      return {item, offer, why: whyLeftOut(item, offer, facts)};
    });
  const wanted = judged.flatMap(({item, offer, why}) => {
    if (!offer || why) {
      return [];
    }
    const quantity = packsToday(item, offer);
    return {item: {...item, quantity}, offer, quantity};
  });
  const orders = draftRequests(wanted, now).map((draft): ListOrder => {
    const productIds = draft.lines.map(line => line.productId);
    return {
      id: productIds.join(),
      draft,
      items: wanted
        .filter(({offer}) => productIds.includes(offer.id))
        .map(({item}) => item),
    };
  });
  return {
    orders,
    leftOut: judged.flatMap(({item, why}) => (why ? {item, why} : [])),
  };
}

const itemsOfLine = (items: ListItem[], {productId}: {productId: string}) =>
  items.filter(item => item.link?.productId === productId);

/** How many packs of a product the items ask for, before any rounding. */
export const listedPacks = (items: ListItem[], product: {productId: string}) =>
  itemsOfLine(items, product)
    .reduce((sum, item) => sum.plus(item.quantity), Big(0))
    .toFixed();

const linesWithItems = (items: ListItem[], request: OrderRequest) => {
  const sent = items.filter(({id}) => request.listItemIds?.includes(id));
  return request.lines.map(line => ({line, listed: itemsOfLine(sent, line)}));
};

/** Brings items to the prices and whole packs that were ordered, so the budget is true. */
export const editsAfterSending = (
  items: ListItem[],
  request: OrderRequest,
): ItemEdit[] =>
  linesWithItems(items, request).flatMap(({line, listed}) =>
    listed.map(item => {
      const packs = packsToday(item, line);
      const wasRounded =
        listed.length === 1 && Math.ceil(+packs) === line.quantity;
      return {
        id: item.id,
        link: item.link && {...item.link, pack: line.pack},
        ...(line.unitPriceLocal !== null && {estPrice: line.unitPriceLocal}),
        quantity: wasRounded ? String(line.quantity) : packs,
      };
    }),
  );

export interface Mismatch {
  /** The packs of the item's product that the supplier was asked for. */
  ordered: number;
  /** The packs that can leave the item, to be ordered as another. */
  rest: Decimal | null;
}

/** The sent items whose quantity is no longer what was ordered. */
export function mismatchesOf(items: ListItem[], requests: OrderRequest[]) {
  const mismatches: Partial<Record<string, Mismatch>> = {};
  const lines = requests
    .filter(stands)
    .flatMap(request => linesWithItems(items, request));
  for (const {line, listed} of lines) {
    const over = Big(listedPacks(listed, line)).minus(line.quantity);
    // Less than a pack under is only the rounding up to whole packs.
    for (const {id, quantity} of over.gt(0) || over.lte(-1) ? listed : []) {
      const rest = over.lt(quantity) ? over : Big(quantity).minus(1);
      mismatches[id] = {
        ordered: line.quantity,
        rest: rest.gt(0) ? rest.toFixed() : null,
      };
    }
  }
  return mismatches;
}
