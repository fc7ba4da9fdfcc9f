import type {OfferSearch} from '../../../models/listings/search';
import {
  readOffers,
  readPriceHistory,
  watchListing,
} from '../../services/offers.service';
import {
  FIRST_PAGE,
  searchOffers,
  type SearchCursor,
  type SearchPage,
} from '../../services/search.service';
import {api} from '../api';
import {fromFeed, fromService} from '../endpoints';

interface PageOfSearch {
  queryArg: OfferSearch;
  pageParam: SearchCursor;
}

export const {
  useSearchInfiniteQuery,
  useOffersQuery,
  useListingQuery,
  usePriceHistoryQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    search: build.infiniteQuery<SearchPage, OfferSearch, SearchCursor>({
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE,
        getNextPageParam: page => page.next,
      },
      ...fromService(({backend}, {queryArg, pageParam}: PageOfSearch) =>
        searchOffers(backend, queryArg, pageParam),
      ),
    }),
    offers: build.query({
      ...fromService(
        ({backend}, wanted: {productIds: string[]; currency: string}) =>
          readOffers(backend, wanted.productIds, wanted.currency),
      ),
      keepUnusedDataFor: 0,
    }),
    listing: build.query(
      fromFeed(({backend}, id: string) => watchListing(backend, id)),
    ),
    priceHistory: build.query(
      fromService(({backend}, id: string) => readPriceHistory(backend, id)),
    ),
  }),
});
