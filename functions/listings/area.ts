import {touches, type Area} from '../core/area';
import {isProjected} from '../products/bulkWrite';
import {syncAllListings, syncListings} from './syncListings';

const COPIED_FROM_SUPPLIER = [
  'name',
  'lat',
  'lng',
  'country',
  'plan',
  'published',
];

export const listingsArea: Area = {
  actions: {},
  triggers: {
    productWritten: async (server, change) =>
      !isProjected(change) &&
      [change.before?.status, change.after?.status].includes('published') &&
      syncListings(server, [change.id]),
    supplierWritten: async (server, change) =>
      touches(change, COPIED_FROM_SUPPLIER) &&
      syncAllListings(server, change.id),
  },
  rebuild: syncAllListings,
};
