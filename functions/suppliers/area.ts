import type {SupplierActions} from '../../models/suppliers/actions';
import {businessSchema} from '../../models/suppliers/business';
import {touches, type Area} from '../core/area';
import {openBusiness} from './openBusiness';
import {syncTimeZone} from './timeZone';

export const suppliersArea: Area<keyof SupplierActions> = {
  actions: {
    openBusiness: {
      access: 'user',
      schema: businessSchema,
      perMinute: 10,
      run: openBusiness,
    },
  },
  triggers: {
    supplierWritten: async (server, change) =>
      change.before &&
      touches(change, ['lat', 'lng']) &&
      syncTimeZone(server, change.id),
  },
};
