import {useMemo} from 'react';
import type {ListItem} from '../../models/lists/list';
import {sentItemsOf} from '../../models/lists/review';
import {useRequestsOfItemsQuery} from '../features/lists/listsApi';
import {useEverSeen} from './useEverSeen';
import {useLoadable} from './useLoadable';

/** The requests made from one list's items, live, and stored for use with no signal. */
export function useRequestsOfItems(items: ListItem[]) {
  const linked = items.filter(item => item.link);
  return useLoadable(
    useRequestsOfItemsQuery(useEverSeen(linked.map(item => item.id))),
    linked[0] && `listRequests/${linked[0].listId}`,
  );
}

export function useSentItems(items: ListItem[]) {
  const requests = useRequestsOfItems(items);
  const data = useMemo(
    () => requests.data && sentItemsOf(requests.data),
    [requests.data],
  );
  return {...requests, data};
}
