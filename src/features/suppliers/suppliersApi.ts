import type {Business} from '../../../models/suppliers/business';
import type {RateChoice} from '../../../models/suppliers/customRate';
import {callAction} from '../../services/actions.service';
import {watchMarketRates} from '../../services/rates.service';
import {
  readSuppliers,
  saveRateChoice,
  setFavourite,
  updateBusiness,
  watchFavourites,
  watchSupplier,
  type BusinessChanges,
} from '../../services/suppliers.service';
import {api} from '../api';
import {fromFeed, fromService} from '../endpoints';

export const {
  useSupplierQuery,
  useSuppliersQuery,
  useMarketRatesQuery,
  useFavouritesQuery,
  useSetFavouriteMutation,
  useOpenBusinessMutation,
  useEditBusinessMutation,
  useSaveRateChoiceMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    supplier: build.query(
      fromFeed(({backend}, id: string) => watchSupplier(backend, id)),
    ),
    suppliers: build.query(
      fromService(({backend}, ids: string[]) => readSuppliers(backend, ids)),
    ),
    marketRates: build.query(
      fromFeed(({backend}) => watchMarketRates(backend)),
    ),
    favourites: build.query(
      fromFeed(({backend, uid}) => watchFavourites(backend, uid)),
    ),
    setFavourite: build.mutation(
      fromService(
        ({backend, uid}, mark: {supplierId: string; favourite: boolean}) =>
          setFavourite(backend, uid, mark.supplierId, mark.favourite),
      ),
    ),
    openBusiness: build.mutation(
      fromService(({backend}, business: Business) =>
        callAction(backend, 'openBusiness', business),
      ),
    ),
    editBusiness: build.mutation(
      fromService(({backend, uid}, changes: BusinessChanges) =>
        updateBusiness(backend, uid, changes),
      ),
    ),
    saveRateChoice: build.mutation(
      fromService(({backend, uid}, choice: RateChoice) =>
        saveRateChoice(backend, uid, choice),
      ),
    ),
  }),
});
