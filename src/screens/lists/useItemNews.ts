import {useMemo} from 'react';
import type {ListWithItems} from '../../../models/lists/list';
import {checkPrices} from '../../../models/lists/prices';
import {isOrdered} from '../../../models/lists/review';
import {useEverSeen} from '../../hooks/useEverSeen';
import {useNow} from '../../hooks/useNow';
import {useOffers} from '../../hooks/useOffers';
import {useSentItems} from '../../hooks/useSentItems';

/** Today's offers for a list's linked items, in the list's currency. */
export const useListOffers = ({list, items}: ListWithItems) =>
  useOffers(
    useEverSeen(items.flatMap(item => item.link?.productId ?? [])),
    list.currency,
  );

/** Which items were sent, and which of the others have a new price or can't be had. */
export function useItemNews(view: ListWithItems) {
  const {items} = view;
  const now = useNow();
  const offers = useListOffers(view).data;
  const sent = useSentItems(items).data;
  return useMemo(() => {
    const open =
      offers && sent
        ? items.filter(item => !item.bought && !isOrdered(item, sent))
        : [];
    return {sent: sent ?? {}, ...checkPrices(open, offers ?? [], now)};
  }, [items, offers, sent, now]);
}
