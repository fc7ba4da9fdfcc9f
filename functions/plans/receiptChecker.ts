import type {Store, Subscription} from '../../models/plans/subscription';
import type {Instant} from '../../models/time';

/** What a store says of a purchase. */
export interface Receipt extends Pick<
  Subscription,
  'plan' | 'status' | 'expiresAt' | 'nextPlan'
> {
  /** The same through every renewal. */
  purchaseId: string;
  /** The `purchaseId` that this purchase retires. */
  replaces: string | null;
  accountToken: string | null;
  isTest: boolean;
  /** Present while the store waits to hear that the plan was granted. */
  acknowledge?(): Promise<void>;
}

export interface ReceiptChecker {
  /** Null when the store knows no such purchase. Throws when it can't say. */
  check(storeToken: string, now: Instant): Promise<Receipt | null>;
  /** Those that it can ask. */
  stores: readonly Store[];
  /** The users whose test purchases count. */
  reviewerIds: string[];
}
