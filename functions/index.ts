import {createFunctions} from './createFunctions';

export const caserito = createFunctions(() => ({
  rateFeedUrl: process.env.RATE_FEED_URL || null,
  receipts: null,
  media: null,
}));
