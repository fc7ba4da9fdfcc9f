import AsyncStorage from '@react-native-async-storage/async-storage';
import {DAY} from '../../models/time';
import type {BillingService, Purchase} from '../../src/ports/billing';
import {
  expiryOf,
  LOCAL_PERIOD_MS,
  localTokenOf,
  readLocalToken,
  type LocalPurchase,
} from './localToken';

const STORAGE_KEY = 'localBilling';

const listeners = new Set<(purchase: Purchase) => void>();
let nextResult: 'granted' | 'cancelled' | 'failed' | 'expired' = 'granted';

/** Long enough ago for the server, whose clock may lag the phone's. */
const lapsed = () => ({paidUntil: Date.now() - DAY, renews: false});

const purchaseOf = (held: LocalPurchase): Purchase => ({
  plan: held.plan,
  storeToken: localTokenOf(held),
  expiresAt: expiryOf(held, Date.now()),
});

const readHeld = async () =>
  readLocalToken((await AsyncStorage.getItem(STORAGE_KEY)) ?? '');

async function hold(purchase: LocalPurchase) {
  await AsyncStorage.setItem(STORAGE_KEY, localTokenOf(purchase));
  return purchaseOf(purchase);
}

async function changeHeld(
  change: (held: LocalPurchase) => Partial<LocalPurchase>,
) {
  const held = await readHeld();
  if (held) {
    const purchase = await hold({...held, ...change(held)});
    listeners.forEach(listener => listener(purchase));
  }
  return held ? 'Done.' : 'No plan was bought on this device.';
}

const onNextPurchase = (result: typeof nextResult) => async () => {
  nextResult = result;
  return 'Now buy a plan.';
};

/** A store that charges nothing, and holds one subscription a device. */
export const localBilling: BillingService = {
  getPlans: async () => [
    {plan: 'gold', price: 'US$9.99', period: 'month'},
    {plan: 'diamond', price: 'US$24.99', period: 'month'},
  ],

  async purchase(plan, accountToken) {
    const result = nextResult;
    nextResult = 'granted';
    if (result === 'cancelled' || result === 'failed') {
      return {status: result};
    }
    const terms =
      result === 'expired'
        ? lapsed()
        : {paidUntil: Date.now() + LOCAL_PERIOD_MS, renews: true};
    return {
      status: 'purchased',
      purchase: await hold({accountToken, plan, ...terms}),
    };
  },

  async restore() {
    const held = await readHeld();
    return held ? [purchaseOf(held)] : [];
  },

  onUpdate(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  },
};

/** By label. Each resolves to a word on what happened. */
export const SIMULATIONS = {
  'Cancel the next purchase': onNextPurchase('cancelled'),
  'Fail the next purchase': onNextPurchase('failed'),
  'Expire the next purchase': onNextPurchase('expired'),
  'Stop the plan renewing': () =>
    changeHeld(held => ({
      paidUntil: expiryOf(held, Date.now()),
      renews: false,
    })),
  'Expire the plan now': () => changeHeld(lapsed),
};
