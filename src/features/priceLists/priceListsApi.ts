import type {Import, SheetWords} from '../../../models/priceLists/schemas';
import {
  exportFile,
  importProducts,
  readPriceList,
  type Exportable,
} from '../../services/priceLists.service';
import {api} from '../api';
import {fromService} from '../endpoints';

export const {
  useReadPriceListMutation,
  useImportProductsMutation,
  useExportFileMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    readPriceList: build.mutation(
      fromService(({backend}, base64: string) =>
        readPriceList(backend, base64),
      ),
    ),
    importProducts: build.mutation(
      fromService(({backend}, input: Import) => importProducts(backend, input)),
    ),
    exportFile: build.mutation(
      fromService(
        ({backend}, {what, words}: {what: Exportable; words: SheetWords}) =>
          exportFile(backend, what, words),
      ),
    ),
  }),
});
