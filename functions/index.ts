import {connectServer} from './core/connect';
import {createFunctions} from './createFunctions';
import {liveStores} from './plans/stores/liveStores';
import {storeReceipts} from './plans/stores/storeReceipts';

export const caserito = createFunctions(() =>
  connectServer({
    rateFeedUrl: process.env.RATE_FEED_URL || null,
    receipts: storeReceipts(process.env, liveStores),
    media: null,
  }),
);
