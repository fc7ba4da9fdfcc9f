import type {PriceListActions} from '../../models/priceLists/actions';
import {
  exportSchema,
  fileSchema,
  importSchema,
  requestsExportSchema,
} from '../../models/priceLists/schemas';
import type {Area} from '../core/area';
import {importProducts} from './importProducts';

const bySupplier = {access: 'supplier', perMinute: 20} as const;

/** The file libraries load on first use, so that other actions start fast. */
const onFirstUse =
  <Call extends unknown[], Result>(
    load: () => Promise<(...call: Call) => Promise<Result>>,
  ) =>
  async (...call: Call) =>
    (await load())(...call);

export const priceListsArea: Area<keyof PriceListActions> = {
  actions: {
    readPriceList: {
      ...bySupplier,
      schema: fileSchema,
      run: onFirstUse(async () => (await import('./readFile')).readPriceList),
    },
    importProducts: {...bySupplier, schema: importSchema, run: importProducts},
    exportTemplate: {
      ...bySupplier,
      schema: exportSchema,
      run: onFirstUse(
        async () => (await import('./exportCatalog')).exportTemplate,
      ),
    },
    exportCatalog: {
      ...bySupplier,
      schema: exportSchema,
      run: onFirstUse(
        async () => (await import('./exportCatalog')).exportCatalog,
      ),
    },
    exportRequests: {
      ...bySupplier,
      schema: requestsExportSchema,
      run: onFirstUse(
        async () => (await import('./exportRequests')).exportRequests,
      ),
    },
  },
};
