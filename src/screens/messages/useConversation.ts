import {useMemo} from 'react';
import {threadIdOf, type Pair} from '../../../models/messages/message';
import {withOutgoing} from '../../../models/messages/outbox';
import {useMessagesQuery} from '../../features/messages/messagesApi';
import {selectOutbox} from '../../features/messages/outbox';
import {useLivePages} from '../../hooks/useLivePages';
import {useAppSelector} from '../../store';

/** A thread's messages, live and newest first, behind those still on their way. */
export function useConversation({buyerId, supplierId}: Pair) {
  const threadId = threadIdOf({buyerId, supplierId});
  const outbox = useAppSelector(selectOutbox);
  const {data: stored, ...pages} = useLivePages(
    `messages/${threadId}`,
    function usePage(count) {
      return useMessagesQuery({buyerId, supplierId, count});
    },
  );
  const data = useMemo(() => {
    const outgoing = outbox.filter(message => threadIdOf(message) === threadId);
    return outgoing.length > 0 ? withOutgoing(stored ?? [], outgoing) : stored;
  }, [stored, outbox, threadId]);
  return {...pages, data};
}
