import {query, where} from 'firebase/firestore';
import {chunked, indexById} from '../../models/collections';
import type {OrderRequest} from '../../models/requests/request';
import type {Backend} from './backend.service';
import {
  MAX_IN_VALUES,
  requests,
  watchAll,
  type Feed,
} from './documents.service';

/** Every request that was made from any of these items, on any phone. */
export const watchRequestsOfItems =
  (backend: Backend, uid: string, itemIds: string[]): Feed<OrderRequest[]> =>
  (onValue, onError) => {
    const chunks = chunked(itemIds, MAX_IN_VALUES);
    const answers = new Map<string[], OrderRequest[]>();

    function tellOnceComplete() {
      if (answers.size === chunks.length) {
        const found = Object.values(indexById([...answers.values()].flat()));
        onValue(found.filter(request => request !== undefined));
      }
    }

    const stops = chunks.map(ids =>
      watchAll(
        query(
          requests(backend),
          where('buyerId', '==', uid),
          where('listItemIds', 'array-contains-any', ids),
        ),
      )(found => {
        answers.set(ids, found);
        tellOnceComplete();
      }, onError),
    );
    tellOnceComplete();
    return () => stops.forEach(stop => stop());
  };
