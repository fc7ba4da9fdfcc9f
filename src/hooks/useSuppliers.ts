import {skipToken} from '@reduxjs/toolkit/query';
import {Refusal} from '../../models/refusal';
import {MAX_FAVOURITES, type Supplier} from '../../models/suppliers/supplier';
import type {Loadable} from '../components/Loaded';
import {useAccount} from '../context/accountContext';
import {
  useFavouritesQuery,
  useMarketRatesQuery,
  useSetFavouriteMutation,
  useSupplierQuery,
} from '../features/suppliers/suppliersApi';
import {useAttempt} from './useAttempt';
import {useLoadable} from './useLoadable';

/** Live. Null when the business is hidden or gone. */
export const useSupplier = (id: string | undefined) =>
  useLoadable(useSupplierQuery(id ?? skipToken), id && `supplier/${id}`);

/** The signed-in user's business. It never loads for someone who has none. */
export function useOwnBusiness(): Loadable<Supplier> {
  const {id, roles} = useAccount();
  const business = useSupplier(roles.includes('supplier') ? id : undefined);
  return {...business, data: business.data ?? undefined};
}

export const useMarketRates = () => useLoadable(useMarketRatesQuery(), 'rates');

export const useFavouriteIds = () =>
  useLoadable(useFavouritesQuery(), 'favourites');

export function useFavourite(supplierId: string) {
  const attempt = useAttempt();
  const [setFavourite] = useSetFavouriteMutation();
  const ids = useFavouriteIds().data ?? [];
  const isFavourite = ids.includes(supplierId);

  async function toggle() {
    if (!isFavourite && ids.length >= MAX_FAVOURITES) {
      throw new Refusal('common.refusals.tooMany', {max: MAX_FAVOURITES});
    }
    await setFavourite({supplierId, favourite: !isFavourite}).unwrap();
  }

  return {isFavourite, toggle: () => attempt(toggle())};
}
