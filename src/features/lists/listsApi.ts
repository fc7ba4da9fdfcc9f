import {watchRequestsOfItems} from '../../services/listRequests.service';
import {api} from '../api';
import {fromFeed} from '../endpoints';

export const {useRequestsOfItemsQuery} = api.injectEndpoints({
  endpoints: build => ({
    requestsOfItems: build.query(
      fromFeed(({backend, uid}, itemIds: string[]) =>
        watchRequestsOfItems(backend, uid, itemIds),
      ),
    ),
  }),
});
