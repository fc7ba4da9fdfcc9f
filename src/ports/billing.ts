import type {PaidPlan} from '../../models/plans/plan';
import type {Instant} from '../../models/time';

export interface StorePlan {
  plan: PaidPlan;
  /** As the store words it, in the store's currency. */
  price: string;
  period: 'month' | 'year';
}

export interface Purchase {
  plan: PaidPlan;
  /** `play:` and the purchase token, or `appStore:` and the transaction id. */
  storeToken: string;
  expiresAt: Instant;
}

/** A pending purchase, such as one paid in cash, arrives later by `onUpdate`. */
export type PurchaseOutcome =
  | {status: 'purchased'; purchase: Purchase}
  | {status: 'pending' | 'cancelled' | 'failed'};

/** The app store's billing. The publisher supplies one. */
export interface BillingService {
  getPlans(): Promise<StorePlan[]>;
  /**
   * The purchase must carry `accountToken`, which ties it to one account, and
   * replace any plan that is already paid for.
   */
  purchase(plan: PaidPlan, accountToken: string): Promise<PurchaseOutcome>;
  /** The store account's purchases. It runs at each start, so it never prompts. */
  restore(): Promise<Purchase[]>;
  /** Tells of changes made outside `purchase`. Returns the function that stops listening. */
  onUpdate(listener: (purchase: Purchase) => void): () => void;
}
