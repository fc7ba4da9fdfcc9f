import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as randomId} from 'uuid';
import type {ListWithItems} from '../../../models/lists/list';
import {
  reviewList,
  sentItemsOf,
  type ListOrder,
} from '../../../models/lists/review';
import type {Reason} from '../../../models/refusal';
import type {OrderRequest} from '../../../models/requests/request';
import {quickOrderSchema} from '../../../models/requests/schemas';
import {useOverlays} from '../../components/overlays/overlayContext';
import {useAccount} from '../../context/accountContext';
import {NOT_SAVED, useForm} from '../../hooks/useForm';
import {useListEdits} from '../../hooks/useLists';
import {bothLoaded} from '../../hooks/useLoadable';
import {useNow} from '../../hooks/useNow';
import {useSendRequest} from '../../hooks/useSendRequest';
import {useRequestsOfItems} from '../../hooks/useSentItems';
import {isOffline, reasonOf} from '../../services/failure.service';
import {useFollowRequests, useListOffers} from './useItemNews';

const noteSchema = quickOrderSchema.pick(['note']);

export function useListReview(view: ListWithItems, itemIds?: string[]) {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const buyerId = useAccount().id;
  const now = useNow();
  const send = useSendRequest();
  const {followRequest} = useListEdits();
  const today = useListOffers(view);
  const loaded = bothLoaded(today, useRequestsOfItems(view.items));
  const [justSent, setJustSent] = useState<OrderRequest[]>([]);
  const [failures, setFailures] = useState<Partial<Record<string, Reason>>>({});
  const [sendingId, setSendingId] = useState<string | null>(null);

  useFollowRequests(view, loaded.data?.[1]);
  const [offers = [], known = []] = loaded.data ?? [];
  const requests = [
    ...known,
    ...justSent.filter(({id}) => !known.some(each => each.id === id)),
  ];
  const review = reviewList(view.items, {
    offers,
    sent: sentItemsOf(requests),
    buyerId,
    itemIds,
    now,
  });

  // A new id is safe on a retry, since the server refuses items that it has.
  async function sendOne({draft, items}: ListOrder, note: string) {
    const listItemIds = items.map(item => item.id);
    const request = await send(draft, {id: randomId(), note, listItemIds});
    if (request) {
      setJustSent(others => [...others, request]);
      followRequest(view.list.id, request);
    }
    return request !== null;
  }

  const form = useForm({
    schema: noteSchema,
    initial: {note: ''},
    draftKey: `listReview/${view.list.id}`,
    async save({note}, orders: ListOrder[]) {
      let count = 0;
      for (const order of orders) {
        let failure: Reason | undefined;
        setSendingId(order.id);
        try {
          count += Number(await sendOne(order, note));
        } catch (error) {
          failure = reasonOf(error);
        }
        setFailures(others => ({...others, [order.id]: failure}));
        if (isOffline(failure)) {
          break;
        }
      }
      setSendingId(null);
      if (count > 0) {
        toast({text: t('lists.review.done', {count})});
      }
      if (count < orders.length) {
        today.retry();
      }
      // The note is kept for as long as any request is left to send.
      return count < review.orders.length ? NOT_SAVED : undefined;
    },
  });

  return {...review, loaded, offers, requests, failures, sendingId, form};
}
