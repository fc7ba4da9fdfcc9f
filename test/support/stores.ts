// Google Play, the App Store and Secret Manager on loopback, with the replies
// and errors that their documentation gives.
import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {jwtVerify, SignJWT} from 'jose';
import {LOOPBACK} from '../../dev/stack/settings';

export const STORE_SETTINGS = {
  GOLD_PRODUCT_ID: 'plan.gold',
  DIAMOND_PRODUCT_ID: 'plan.diamond',
  PLAY_PACKAGE_NAME: 'app.test',
  APP_STORE_BUNDLE_ID: 'app.test',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'KEY',
  APP_STORE_KEY_SECRET: 'projects/p/secrets/key/versions/latest',
};

const GOOGLE_TOKEN = 'service-account-token';
const PLAY = '/play/androidpublisher/v3/applications/app.test/purchases';
const PLAY_READ = new RegExp(`^${PLAY}/subscriptionsv2/tokens/([^/]+)$`);
const PLAY_ACKNOWLEDGE = new RegExp(
  `^${PLAY}/subscriptions/plan\\.\\w+/tokens/([^/]+):acknowledge$`,
);
const APPLE_READ = /^\/(Production|Sandbox)\/inApps\/v1\/subscriptions\/(\d+)$/;

const googleError = code => [code, {error: {code}}];

/** A test fills `play`, `Production` and `Sandbox` by token. A number is an HTTP error. */
export async function loopbackStores() {
  const keys = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const stores = {
    play: {},
    Production: {},
    Sandbox: {},
    released: true,
    acknowledges: true,
    paths: [],
  };
  const sign = claims =>
    new SignJWT(claims)
      .setProtectedHeader({alg: 'ES256'})
      .sign(keys.privateKey);

  async function isOurs(bearer) {
    const {payload, protectedHeader} = await jwtVerify(bearer, keys.publicKey, {
      issuer: 'issuer',
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
    });
    return (
      protectedHeader.kid === 'KEY' &&
      payload.bid === 'app.test' &&
      payload.exp - payload.iat <= 3600
    );
  }

  async function asApple(environment, id, bearer) {
    const isOpen = stores.released || environment === 'Sandbox';
    if (!isOpen || !(await isOurs(bearer).catch(() => false))) {
      return [401];
    }
    const held = stores[environment][id];
    if (!held || typeof held === 'number') {
      return held
        ? [held, {errorCode: held * 10_000}]
        : [404, {errorCode: 4040010}];
    }
    const {status = 1, originalTransactionId = id, renewal, ...bought} = held;
    const last = {
      status,
      originalTransactionId,
      signedTransactionInfo: await sign({bundleId: 'app.test', ...bought}),
      signedRenewalInfo: await sign({autoRenewStatus: 1, ...renewal}),
    };
    return [200, {environment, data: [{lastTransactions: [last]}]}];
  }

  async function asGoogle(request) {
    if (
      request.url ===
      `/secrets/v1/${STORE_SETTINGS.APP_STORE_KEY_SECRET}:access`
    ) {
      return [
        200,
        {
          payload: {
            data: btoa(keys.privateKey.export({type: 'pkcs8', format: 'pem'})),
          },
        },
      ];
    }
    const route = request.method === 'POST' ? PLAY_ACKNOWLEDGE : PLAY_READ;
    const held = stores.play[route.exec(request.url)?.[1]] ?? 404;
    if (typeof held === 'number') {
      return googleError(held);
    }
    if (route === PLAY_READ) {
      return [200, held];
    }
    if (!stores.acknowledges) {
      return googleError(503);
    }
    const {externalAccountIds} = await json(request);
    held.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    held.externalAccountIdentifiers ??= {
      obfuscatedExternalAccountId: externalAccountIds?.obfuscatedAccountId,
    };
    delete held.outOfAppPurchaseContext;
    return [204];
  }

  async function answer(request) {
    const bearer = request.headers.authorization?.replace('Bearer ', '');
    const [, environment, id] = APPLE_READ.exec(request.url) ?? [];
    if (environment) {
      return asApple(environment, id, bearer);
    }
    return bearer === GOOGLE_TOKEN ? asGoogle(request) : googleError(401);
  }

  const http = createServer(async (request, response) => {
    stores.paths.push(request.url);
    const [status, body] = await answer(request);
    response.writeHead(status, {Connection: 'close'}).end(JSON.stringify(body));
  });
  await once(http.listen(0, LOOPBACK), 'listening');
  const origin = `http://${LOOPBACK}:${http.address().port}`;

  return Object.assign(stores, {
    close: () => http.close(),
    access: {
      googleToken: async () => GOOGLE_TOKEN,
      addresses: {
        play: `${origin}/play`,
        appStore: `${origin}/Production`,
        appStoreSandbox: `${origin}/Sandbox`,
        secrets: `${origin}/secrets`,
      },
    },
  });
}
