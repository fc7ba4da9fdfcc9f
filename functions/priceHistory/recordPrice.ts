import {
  withPrice,
  type PriceHistory,
} from '../../models/priceHistory/priceHistory';
import {collectionOf, products} from '../core/collections';
import type {Server} from '../core/server';

export const priceHistories = (server: Server) =>
  collectionOf<PriceHistory>(server, 'priceHistories');

/** A draft's price is private, so it is not recorded. */
export const recordPrice = (server: Server, productId: string) =>
  server.db.runTransaction(async transaction => {
    const reference = priceHistories(server).doc(productId);
    const product = (
      await transaction.get(products(server).doc(productId))
    ).data();
    if (!product) {
      transaction.delete(reference);
    } else if (product.status === 'published') {
      const known = (await transaction.get(reference)).data();
      const history = withPrice(known, product, server.now());
      if (history) {
        transaction.set(reference, history);
      }
    }
  });
