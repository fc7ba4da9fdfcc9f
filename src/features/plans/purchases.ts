import {unique} from '../../../models/collections';
import type {PaidPlan} from '../../../models/plans/plan';
import {leadingOf, type Subscription} from '../../../models/plans/subscription';
import {Refusal, type RefusalCode} from '../../../models/refusal';
import {askStore} from '../../services/billing.service';
import {inTime, reasonOf} from '../../services/failure.service';
import type {api} from '../api';
import type {Thunk} from '../thunk';
import {plansApi} from './plansApi';
import {purchaseChecked, purchaseMade, type WithPlans} from './plansSlice';

type State = WithPlans & {api: ReturnType<typeof api.reducer>};

/** Asking again would get the same answer. */
const FINAL: RefusalCode[] = [
  'plans.refusals.unknownPurchase',
  'plans.refusals.otherAccount',
  'plans.refusals.testPurchase',
];

export const claimPurchase =
  (storeToken: string): Thunk<Promise<Subscription>, State> =>
  async dispatch => {
    const claim = dispatch(
      plansApi.endpoints.claimPurchase.initiate(storeToken, {track: false}),
    );
    const {error} = await claim;
    if (!error || FINAL.includes(reasonOf(error).code)) {
      dispatch(purchaseChecked(storeToken));
    }
    return claim.unwrap();
  };

/** Null when the user backs out. */
export const buyPlan =
  (
    plan: PaidPlan,
    accountToken: string,
  ): Thunk<Promise<Subscription | null>, State> =>
  async (dispatch, _, {billing}) => {
    const outcome = await askStore(billing, store =>
      store.purchase(plan, accountToken),
    );
    switch (outcome.status) {
      case 'cancelled':
        return null;
      case 'failed':
        throw new Refusal('plans.refusals.purchaseFailed');
      case 'pending':
        throw new Refusal('plans.refusals.purchasePending');
      case 'purchased':
        dispatch(purchaseMade(outcome.purchase.storeToken));
        return dispatch(claimPurchase(outcome.purchase.storeToken));
    }
  };

/** Has the server check every purchase on this phone, and returns the one in force. */
export const restorePurchases =
  (): Thunk<Promise<Subscription | null>, State> =>
  async (dispatch, getState, {billing}) => {
    const claimed: Subscription[] = [];
    const failures: unknown[] = [];
    const note = (failure: unknown) => {
      failures.push(failure);
      return [];
    };
    const held = await askStore(billing, store =>
      inTime(store.restore()),
    ).catch(note);
    const tokens = [
      ...getState().plans.unchecked,
      ...held.map(each => each.storeToken),
    ];
    for (const token of unique(tokens)) {
      await dispatch(claimPurchase(token)).then(
        each => claimed.push(each),
        note,
      );
    }
    const inForce = leadingOf(claimed, Date.now());
    if (!inForce && failures.length > 0) {
      throw failures[0];
    }
    return inForce ?? null;
  };
