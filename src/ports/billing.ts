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
  storeToken: string;
  expiresAt: Instant;
}

export type PurchaseOutcome =
  {status: 'purchased'; purchase: Purchase} | {status: 'cancelled' | 'failed'};

/** The app store's billing. The publisher supplies one. */
export interface BillingService {
  getPlans(): Promise<StorePlan[]>;
  /** The purchase must carry `accountToken`, which ties it to one account. */
  purchase(plan: PaidPlan, accountToken: string): Promise<PurchaseOutcome>;
  restore(): Promise<Purchase[]>;
  /** Returns the function that stops listening. */
  onUpdate(listener: (purchase: Purchase) => void): () => void;
}
