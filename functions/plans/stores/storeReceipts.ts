import {splitToken, STORES} from '../../../models/plans/subscription';
import {Refusal} from '../../../models/refusal';
import type {ReceiptChecker} from '../receiptChecker';
import {appStore} from './appStore';
import {googlePlay} from './googlePlay';
import {
  callApi,
  succeeded,
  type PlanByProduct,
  type StoreCheck,
} from './storeApi';

export interface StoreAccess {
  addresses: Record<
    'play' | 'appStore' | 'appStoreSandbox' | 'secrets',
    string
  >;
  /** An OAuth token of the functions' own service account. */
  googleToken(): Promise<string>;
}

// A secret that a function declares must exist before it can deploy. Reading
// it on use lets a project deploy before it has an App Store key.
async function readSecret({addresses, googleToken}: StoreAccess, name: string) {
  const reply = await callApi(
    `${addresses.secrets}/v1/${name}:access`,
    await googleToken(),
  );
  const {payload}: {payload: {data: string}} = await succeeded(reply).json();
  return Buffer.from(payload.data, 'base64').toString();
}

/** Checks with the stores that `settings` configures; null if there is none. */
export function storeReceipts(
  settings: Partial<Record<string, string>>,
  access: StoreAccess,
): ReceiptChecker | null {
  const {
    PLAY_PACKAGE_NAME: packageName,
    APP_STORE_BUNDLE_ID: bundleId,
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_KEY_ID: keyId,
    APP_STORE_KEY_SECRET: keySecret,
  } = settings;
  const plans: PlanByProduct = new Map([
    [settings.GOLD_PRODUCT_ID || 'gold', 'gold'],
    [settings.DIAMOND_PRODUCT_ID || 'diamond', 'diamond'],
  ]);

  const stores = new Map<string, StoreCheck>();
  if (packageName) {
    const {addresses, googleToken: accessToken} = access;
    stores.set(
      'play',
      googlePlay({address: addresses.play, packageName, plans, accessToken}),
    );
  }
  if (bundleId && issuerId && keyId && keySecret) {
    stores.set(
      'appStore',
      appStore({
        address: access.addresses.appStore,
        sandboxAddress: access.addresses.appStoreSandbox,
        privateKey: () => readSecret(access, keySecret),
        bundleId,
        issuerId,
        keyId,
        plans,
      }),
    );
  }
  if (stores.size === 0) {
    return null;
  }

  return {
    stores: STORES.filter(store => stores.has(store)),
    reviewerIds: settings.REVIEW_ACCOUNT_IDS?.match(/[^\s,]+/g) ?? [],
    async check(storeToken, now) {
      const {store, reference} = splitToken(storeToken);
      const check = stores.get(store);
      if (!check) {
        throw new Refusal('plans.refusals.purchasesUnavailable');
      }
      return check(reference, now);
    },
  };
}
