import {object} from 'yup';
import {choiceField, textField} from '../fields';
import type {NewPromotion} from '../promotions/schemas';
import {
  STORES,
  type PlanChange,
  type Store,
  type Subscription,
} from './subscription';

const MAX_STORE_TOKEN = 2000;

export const purchaseSchema = object({storeToken: textField(MAX_STORE_TOKEN)});

export const phoneStoreSchema = object({store: choiceField(STORES)});

export interface PlanStanding {
  /** The UUID that this account's purchases must carry. */
  accountToken: string;
  /** False while the server can't ask this phone's store, so that nobody pays for nothing. */
  takesPurchases: boolean;
  /** The one that sets the plan. */
  subscription: Subscription | null;
  /** Kept until the supplier dismisses it. */
  change: PlanChange | null;
}

export interface PlanActions {
  readPlan: {input: {store: Store}; result: PlanStanding};
  claimPurchase: {input: {storeToken: string}; result: Subscription};
  dismissPlanChange: {input: Record<never, never>; result: null};
  createPromotion: {input: NewPromotion; result: null};
  endPromotion: {input: {id: string}; result: null};
}

export type PlanRefusal =
  | 'needsPaidPlan'
  | 'purchasesUnavailable'
  | 'purchaseFailed'
  | 'purchasePending'
  | 'storeUnreachable'
  | 'unknownPurchase'
  | 'otherAccount'
  | 'testPurchase'
  | 'alreadyPromoted'
  | 'endsBeforeStart'
  | 'endsInThePast'
  | 'endsTooLate'
  | 'discountedToNothing';
