import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {offerOf, type Offer} from '../../models/listings/offer';
import {SEARCH_PAGE} from '../../models/listings/search';
import {MINUTE} from '../../models/time';
import type {Loadable} from '../components/Loaded';
import {useAccount} from '../context/accountContext';
import {offerOpened} from '../features/explore/exploreSlice';
import {useListingQuery, useOffersQuery} from '../features/offers/offersApi';
import {useAppDispatch, useAppSelector} from '../store';
import {bothLoaded, useLoadable} from './useLoadable';
import {useOnReturn} from './useOnReturn';
import {useMarketRates, useSupplier} from './useSuppliers';

interface Options {
  storeAs?: string;
  /** A page a minute while in front. Not for an order, whose buyer must confirm a new price. */
  polls?: boolean;
}

/** Today's offers for these products, read again on each return to the screen. */
export function useOffers(
  productIds: string[],
  currency: string,
  {storeAs, polls}: Options = {},
) {
  const pageCount = Math.ceil(productIds.length / SEARCH_PAGE);
  const offers = useLoadable(
    useOffersQuery(
      {productIds, currency},
      {
        refetchOnMountOrArgChange: true,
        pollingInterval: useIsFocused() && polls ? pageCount * MINUTE : 0,
      },
    ),
    storeAs && `${storeAs}/${currency}`,
  );
  useOnReturn(offers.retry);
  return offers;
}

/** One product, kept live with its rates. Null once it is off sale. */
export function useLiveOffer(productId: string): Loadable<Offer | null> {
  const dispatch = useAppDispatch();
  const {localCurrency} = useAccount();
  const tapped = useAppSelector(({explore: {opened}}) =>
    opened?.id === productId && opened.localCurrency === localCurrency
      ? opened
      : undefined,
  );
  const listing = useLoadable(
    useListingQuery(productId),
    `listing/${productId}`,
  );
  const supplier = useSupplier(listing.data?.supplierId ?? tapped?.supplierId);
  const rates = useMarketRates();
  const parts = bothLoaded(listing, bothLoaded(supplier, rates));
  const offer = useMemo(
    () =>
      listing.data &&
      supplier.data &&
      rates.data &&
      offerOf(listing.data, localCurrency, rates.data, supplier.data),
    [listing.data, supplier.data, rates.data, localCurrency],
  );
  const isLive = offer !== undefined && !parts.isStored;

  useEffect(() => {
    if (isLive && offer) {
      dispatch(offerOpened(offer));
    }
  }, [dispatch, isLive, offer]);

  return {
    ...parts,
    data: isLive ? offer : (tapped ?? offer),
    isStored: !isLive,
  };
}
