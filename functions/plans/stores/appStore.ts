import {decodeJwt, importPKCS8, SignJWT} from 'jose';
import {leadingOf} from '../../../models/plans/subscription';
import type {Receipt} from '../receiptChecker';
import {
  callApi,
  succeeded,
  type PlanByProduct,
  type StoreCheck,
} from './storeApi';

interface Settings {
  address: string;
  sandboxAddress: string;
  bundleId: string;
  issuerId: string;
  keyId: string;
  plans: PlanByProduct;
  privateKey(): Promise<string>;
}

/** What is used of the App Store Server API's StatusResponse. */
interface Statuses {
  environment: string;
  data: {lastTransactions: LastTransaction[]}[];
}

interface LastTransaction {
  status: number;
  originalTransactionId: string;
  signedTransactionInfo: string;
  signedRenewalInfo: string;
}

interface TransactionInfo {
  bundleId: string;
  productId: string;
  expiresDate: number;
  appAccountToken?: string;
}

interface RenewalInfo {
  autoRenewStatus: 0 | 1;
  autoRenewProductId: string;
  gracePeriodExpiresDate?: number;
}

const TRANSACTION_ID = /^\d+$/;
const NO_SUCH_PURCHASE = [400, 404];
/** Production's answers to a sandbox purchase; 401 until the app is released. */
const MAYBE_SANDBOX = [401, 404];
const ACTIVE = 1;
const BILLING_GRACE = 4;

const signIn = async ({bundleId, issuerId, keyId, privateKey}: Settings) =>
  new SignJWT({bid: bundleId})
    .setProtectedHeader({alg: 'ES256', kid: keyId, typ: 'JWT'})
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(await importPKCS8(await privateKey(), 'ES256'));

async function readStatuses(
  settings: Settings,
  transactionId: string,
): Promise<Statuses | null> {
  const bearer = await signIn(settings);
  const ask = (address: string) =>
    callApi(`${address}/inApps/v1/subscriptions/${transactionId}`, bearer);
  let reply = await ask(settings.address);
  if (MAYBE_SANDBOX.includes(reply.status)) {
    const sandbox = await ask(settings.sandboxAddress);
    reply = sandbox.status === 404 ? reply : sandbox;
  }
  return NO_SUCH_PURCHASE.includes(reply.status)
    ? null
    : succeeded(reply).json();
}

// The signed parts come straight from Apple over TLS, never by way of the app.
function receiptOf(
  last: LastTransaction,
  environment: string,
  {plans, bundleId}: Settings,
): Receipt | null {
  const bought = decodeJwt<TransactionInfo>(last.signedTransactionInfo);
  const renewal = decodeJwt<RenewalInfo>(last.signedRenewalInfo);
  const plan = plans.get(bought.productId);
  if (!plan || bought.bundleId !== bundleId) {
    return null;
  }
  const inGrace = last.status === BILLING_GRACE;
  const granted = renewal.autoRenewStatus === 1 ? 'active' : 'cancelled';
  return {
    purchaseId: last.originalTransactionId,
    replaces: null,
    plan,
    nextPlan: plans.get(renewal.autoRenewProductId) ?? null,
    status: last.status === ACTIVE || inGrace ? granted : 'expired',
    expiresAt:
      (inGrace && renewal.gracePeriodExpiresDate) || bought.expiresDate,
    accountToken: bought.appAccountToken ?? null,
    isTest: environment !== 'Production',
  };
}

export const appStore =
  (settings: Settings): StoreCheck =>
  async (transactionId, now) => {
    const statuses =
      TRANSACTION_ID.test(transactionId) &&
      (await readStatuses(settings, transactionId));
    if (!statuses) {
      return null;
    }
    const receipts = statuses.data
      .flatMap(group => group.lastTransactions)
      .flatMap(last => receiptOf(last, statuses.environment, settings) ?? []);
    return leadingOf(receipts, now) ?? receipts[0] ?? null;
  };
