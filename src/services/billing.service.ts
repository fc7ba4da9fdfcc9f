import {Platform} from 'react-native';
import {splitToken, type Subscription} from '../../models/plans/subscription';
import {Refusal} from '../../models/refusal';
import type {BillingService} from '../ports/billing';

const CANCEL_LINKS = {
  play: 'https://play.google.com/store/account/subscriptions',
  appStore: 'https://apps.apple.com/account/subscriptions',
};

export const thisStore = () => (Platform.OS === 'ios' ? 'appStore' : 'play');

function storeOf(subscription: Subscription | null | undefined) {
  const {store} = splitToken(subscription?.storeToken ?? '');
  return store === 'play' || store === 'appStore' ? store : thisStore();
}

export const cancelLinkOf = (subscription: Subscription | null | undefined) =>
  CANCEL_LINKS[storeOf(subscription)];

/** This phone's store can't replace it, so a purchase here would be charged beside it. */
export const renewsInOtherStore = (
  subscription: Subscription | null | undefined,
) => subscription?.status === 'active' && storeOf(subscription) !== thisStore();

/** Whatever the publisher's billing throws becomes something the user can read. */
export async function askStore<Answer>(
  billing: BillingService | null,
  ask: (store: BillingService) => Promise<Answer>,
) {
  if (!billing) {
    throw new Refusal('plans.refusals.purchasesUnavailable');
  }
  return ask(billing).catch(() => {
    throw new Refusal('plans.refusals.storeUnreachable');
  });
}
