import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {indexById} from '../../models/collections';
import type {Offer} from '../../models/listings/offer';
import {
  sortCheapestFirst,
  type OfferSearch,
} from '../../models/listings/search';
import {MINUTE, SECOND} from '../../models/time';
import {useServices} from '../context/servicesContext';
import {FRESH_SECONDS} from '../features/api';
import {useSearchInfiniteQuery} from '../features/offers/offersApi';
import {forgetRates} from '../services/rates.service';
import {useAppStore} from '../store';
import {useLoadable} from './useLoadable';
import {useNow} from './useNow';
import {useOnReturn} from './useOnReturn';

/** Each search has its own cache entry, so a slow reply can't replace a newer one. */
export function useOfferSearch(search: OfferSearch) {
  const {backend} = useServices();
  const store = useAppStore();
  const now = useNow();
  // A search left in front is read again, at the cost of one page a minute.
  const [pageCount, setPageCount] = useState(1);
  const query = useSearchInfiniteQuery(search, {
    pollingInterval: useIsFocused() ? pageCount * MINUTE : 0,
  });
  if (query.currentData && query.currentData.pages.length !== pageCount) {
    setPageCount(query.currentData.pages.length);
  }
  const key = `search/${JSON.stringify(search)}`;
  const pages = useLoadable(
    {...query, currentData: query.currentData?.pages},
    key,
  );

  const offers = useMemo(() => {
    // A product whose supplier changed plan between two pages comes twice.
    const found = pages.data && [
      ...new Map(
        pages.data.flatMap(page => page.offers).map(offer => [offer.id, offer]),
      ).values(),
    ];
    return found && search.cheapestFirst
      ? sortCheapestFirst(found, now)
      : found;
  }, [pages.data, search.cheapestFirst, now]);

  function refresh() {
    forgetRates(backend);
    return query.refetch();
  }

  useOnReturn(() => {
    const {opened} = store.getState().explore;
    const listed = opened && indexById(offers ?? [])[opened.id];
    const age = Date.now() - (query.fulfilledTimeStamp ?? 0);
    if (
      age > FRESH_SECONDS * SECOND ||
      (opened && listed && termsOf(opened) !== termsOf(listed))
    ) {
      refresh();
    }
  });

  const hasMore = !!pages.data?.[pages.data.length - 1]?.next;
  return {
    ...pages,
    key,
    data: offers,
    loading: query.isFetching && !query.isFetchingNextPage,
    now,
    refresh,
    /** "Cheapest first" left some matches out. */
    isCut: search.cheapestFirst && hasMore,
    loadingMore: query.isFetchingNextPage,
    showMore() {
      if (query.hasNextPage && !search.cheapestFirst && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}

const termsOf = ({price, currency, stock, promotion, conversion}: Offer) =>
  JSON.stringify([price, currency, stock, promotion?.discountPct, conversion]);

export type OfferResults = ReturnType<typeof useOfferSearch>;
