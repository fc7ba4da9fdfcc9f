import type {Point} from '../geo/point';
import type {RateSettings} from '../money/conversion';
import type {Plan} from '../plans/plan';
import type {Category} from '../products/category';
import type {Instant} from '../time';

/** An account has at most one business, so `id` equals `ownerId`. */
export interface Supplier extends Point, RateSettings {
  id: string;
  ownerId: string;
  name: string;
  category: Category;
  /** In E.164 form. */
  phone: string;
  address: string;
  hours: string;
  country: string;
  /** IANA name, which the server works out from the position. */
  timeZone: string;
  plan: Plan;
  planExpiresAt: Instant | null;
  published: boolean;
  createdAt: Instant;
}

export const MAX_FAVOURITES = 100;
