import {touches, type Area} from '../core/area';
import {products} from '../core/collections';
import {pagesOf} from '../core/pages';
import {isProjected} from '../products/bulkWrite';
import {recordPrice} from './recordPrice';

export const priceHistoryArea: Area = {
  actions: {},
  triggers: {
    productWritten: async (server, change) =>
      !isProjected(change) &&
      touches(change, ['price', 'currency', 'pack', 'status']) &&
      recordPrice(server, change.id),
  },
  // Past prices have no other source, so this only brings each up to date.
  async rebuild(server) {
    for await (const page of pagesOf(products(server).select())) {
      await Promise.all(page.map(({id}) => recordPrice(server, id)));
    }
  },
};
