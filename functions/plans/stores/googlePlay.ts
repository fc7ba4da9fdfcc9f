import {Refusal} from '../../../models/refusal';
import {
  callApi,
  succeeded,
  type PlanByProduct,
  type StoreCheck,
} from './storeApi';

interface Settings {
  address: string;
  packageName: string;
  plans: PlanByProduct;
  accessToken(): Promise<string>;
}

interface AccountIdentifiers {
  obfuscatedExternalAccountId?: string;
}

/** What is used of the Android Publisher API's SubscriptionPurchaseV2. */
interface PlayPurchase {
  subscriptionState: string;
  acknowledgementState: string;
  lineItems: {
    productId: string;
    /** Absent from a plan that starts when the present one ends. */
    expiryTime?: string;
    autoRenewingPlan?: {autoRenewEnabled?: boolean};
  }[];
  linkedPurchaseToken?: string;
  testPurchase?: object;
  externalAccountIdentifiers?: AccountIdentifiers;
  /** A lapsed subscription that was bought again in the Play Store itself. */
  outOfAppPurchaseContext?: {
    expiredExternalAccountIdentifiers?: AccountIdentifiers;
  };
}

const PURCHASE_TOKEN = /^[\w-][\w.-]*$/;
const NO_SUCH_PURCHASE = [400, 404, 410];
const GRANTING = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];

function statusOf(state: string, {lineItems}: PlayPurchase) {
  if (!GRANTING.includes(state)) {
    return 'expired';
  }
  const renews = lineItems.some(
    item => item.autoRenewingPlan?.autoRenewEnabled,
  );
  return renews && state !== 'CANCELED' ? 'active' : 'cancelled';
}

export const googlePlay =
  ({address, packageName, plans, accessToken}: Settings): StoreCheck =>
  async token => {
    if (!PURCHASE_TOKEN.test(token)) {
      return null;
    }
    const purchases = `${address}/androidpublisher/v3/applications/${packageName}/purchases`;
    const bearer = await accessToken();
    const reply = await callApi(
      `${purchases}/subscriptionsv2/tokens/${token}`,
      bearer,
    );
    if (NO_SUCH_PURCHASE.includes(reply.status)) {
      return null;
    }
    const purchase: PlayPurchase = await succeeded(reply).json();
    const state = purchase.subscriptionState.replace('SUBSCRIPTION_STATE_', '');
    if (state === 'PENDING') {
      throw new Refusal('plans.refusals.purchasePending');
    }
    const [latest] = purchase.lineItems
      .flatMap(({productId, expiryTime}) => {
        const plan = plans.get(productId);
        return plan && expiryTime
          ? {productId, plan, expiresAt: Date.parse(expiryTime)}
          : [];
      })
      .sort((a, b) => b.expiresAt - a.expiresAt);
    // A change that was never paid for must not retire the plan that it names.
    if (!latest || state === 'PENDING_PURCHASE_CANCELED') {
      return null;
    }

    const {productId, ...term} = latest;
    const {linkedPurchaseToken} = purchase;
    const next = purchase.lineItems.find(item => !item.expiryTime);
    const status = statusOf(state, purchase);
    const identifiers =
      purchase.externalAccountIdentifiers ??
      purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    const accountToken = identifiers?.obfuscatedExternalAccountId ?? null;
    const awaitsWord =
      status !== 'expired' &&
      purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    async function acknowledge() {
      const url = `${purchases}/subscriptions/${productId}/tokens/${token}:acknowledge`;
      // Bought outside the app, it is told here whose it is from now on.
      const externalAccountIds = purchase.outOfAppPurchaseContext && {
        obfuscatedAccountId: accountToken,
      };
      succeeded(await callApi(url, bearer, {externalAccountIds}));
    }
    return {
      ...term,
      nextPlan: (next && plans.get(next.productId)) ?? null,
      status,
      purchaseId: token,
      replaces: linkedPurchaseToken ?? null,
      accountToken,
      isTest: !!purchase.testPurchase,
      acknowledge: awaitsWord ? acknowledge : undefined,
    };
  };
