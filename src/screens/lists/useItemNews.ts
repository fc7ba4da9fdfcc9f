import {useEffect, useMemo} from 'react';
import type {ListWithItems} from '../../../models/lists/list';
import {checkPrices} from '../../../models/lists/prices';
import {
  isOrdered,
  mismatchesOf,
  sentItemsOf,
} from '../../../models/lists/review';
import {stands, type OrderRequest} from '../../../models/requests/request';
import {useEverSeen} from '../../hooks/useEverSeen';
import {useListEdits} from '../../hooks/useLists';
import {useNow} from '../../hooks/useNow';
import {useOffers} from '../../hooks/useOffers';
import {useRequestsOfItems} from '../../hooks/useSentItems';

/** Today's offers for a list's linked items, in the list's currency. */
export const useListOffers = (
  {list, items}: ListWithItems,
  {polls = false} = {},
) =>
  useOffers(
    useEverSeen(items.flatMap(item => item.link?.productId ?? [])),
    list.currency,
    {polls},
  );

/** The list follows its requests however they arrive, since a reply can be lost. */
export function useFollowRequests(
  {list, items}: ListWithItems,
  requests: OrderRequest[] | undefined,
) {
  const {followRequest} = useListEdits();
  useEffect(() => {
    requests?.filter(stands).forEach(each => followRequest(list.id, each));
  }, [followRequest, list.id, items, requests]);
}

/** Which items were sent, and which of the others have a new price or can't be had. */
export function useItemNews(view: ListWithItems) {
  const {items} = view;
  const now = useNow();
  const offers = useListOffers(view, {polls: true}).data;
  const requests = useRequestsOfItems(items).data;
  useFollowRequests(view, requests);
  return useMemo(() => {
    const sent = sentItemsOf(requests ?? []);
    const open =
      offers && requests
        ? items.filter(item => !item.bought && !isOrdered(item, sent))
        : [];
    return {
      sent,
      mismatches: mismatchesOf(items, requests ?? []),
      ...checkPrices(open, offers ?? [], now),
    };
  }, [items, offers, requests, now]);
}
