import {touches, type Area} from '../core/area';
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
    productWritten: async (server, {id, before, after}) =>
      [before?.status, after?.status].includes('published') &&
      syncListings(server, [id]),
    supplierWritten: async (server, change) =>
      touches(change, COPIED_FROM_SUPPLIER) &&
      syncAllListings(server, change.id),
  },
  rebuild: syncAllListings,
};
