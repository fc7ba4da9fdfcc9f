import type {Role} from '../accounts/user';
import type {Conversion} from '../money/conversion';
import type {Decimal} from '../money/decimal';
import type {Amount} from '../products/pack';
import type {Instant} from '../time';

export const REQUEST_STATUSES = [
  'pending',
  'accepted',
  'fulfilled',
  'rejected',
  'cancelled',
] as const;

export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const MAX_REQUEST_LINES = 50;
export const PACKS_RANGE = {min: 1, max: 9999};

/** Stands for a party whose account is gone. Their name is then empty. */
export const DELETED_PARTY = 'deleted';

export interface OrderLine {
  productId: string;
  name: string;
  pack: Amount | null;
  /** Whole packs. */
  quantity: number;
  discountPct: number;
  /** For one pack, after the discount, in the request's currency. */
  unitPrice: Decimal;
  /** The same in the buyer's currency; null when there was no rate. */
  unitPriceLocal: Decimal | null;
  /** The same in the supplier's local currency; null when there was no rate. */
  unitPriceSupplier: Decimal | null;
}

/** Prices, rate and totals are frozen by the server when it is sent. */
export interface OrderRequest {
  id: string;
  buyerId: string;
  buyerName: string;
  supplierId: string;
  supplierName: string;
  status: RequestStatus;
  note: string;
  /** Why the supplier rejected it. */
  reason: string | null;
  lines: OrderLine[];
  /** The items of the buyer's list that it was made from, if any. */
  listItemIds?: string[];
  currency: string;
  totalOriginal: Decimal;
  localCurrency: string;
  totalLocal: Decimal | null;
  /** The rate used, from `currency` to `localCurrency`. */
  conversion: Conversion;
  supplierCurrency: string;
  totalSupplier: Decimal | null;
  createdAt: Instant;
  /** When the status last changed. */
  updatedAt: Instant;
}

/** A rejected or cancelled request frees its list items to be sent again. */
export const stands = ({status}: Pick<OrderRequest, 'status'>) =>
  status !== 'rejected' && status !== 'cancelled';

/** Short enough to read out over the phone. */
export const requestNumber = (id: string) => `#${id.slice(0, 6).toUpperCase()}`;

/** The other side of a request, from one role's view. */
export const otherParty = (request: OrderRequest, role: Role) =>
  role === 'buyer'
    ? {id: request.supplierId, name: request.supplierName}
    : {id: request.buyerId, name: request.buyerName};
