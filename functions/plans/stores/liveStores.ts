import {GoogleAuth} from 'google-auth-library';
import type {StoreAccess} from './storeReceipts';

const serviceAccount = new GoogleAuth({
  scopes: [
    'https://www.googleapis.com/auth/androidpublisher',
    'https://www.googleapis.com/auth/cloud-platform',
  ],
});

export const liveStores: StoreAccess = {
  addresses: {
    play: 'https://androidpublisher.googleapis.com',
    appStore: 'https://api.storekit.apple.com',
    appStoreSandbox: 'https://api.storekit-sandbox.apple.com',
    secrets: 'https://secretmanager.googleapis.com',
  },
  googleToken: async () => (await serviceAccount.getAccessToken()) ?? '',
};
