import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {countSeen} from '../../../models/messages/inbox';
import type {Pair} from '../../../models/messages/message';
import {useAccount} from '../../context/accountContext';
import {
  useMarkReadMutation,
  useMessagesQuery,
  useReadMarkQuery,
  useThreadQuery,
} from '../../features/messages/messagesApi';
import {LIVE_PAGE} from '../../hooks/useLivePages';

function watchAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInBackground = () => AppState.currentState === 'background';

/** Keeps the read mark level with the thread while the user is looking at it. */
export function useMarkAsRead({buyerId, supplierId}: Pair) {
  const uid = useAccount().id;
  const isAway = useSyncExternalStore(watchAppState, isInBackground);
  const isLooking = useIsFocused() && !isAway;
  const threads = useThreadQuery({buyerId, supplierId}).currentData;
  const latest = useMessagesQuery({
    buyerId,
    supplierId,
    count: LIVE_PAGE,
  }).currentData;
  const mark = useReadMarkQuery({buyerId, supplierId}).currentData;
  const [markRead] = useMarkReadMutation();

  const readCount = threads && latest && countSeen(threads[0], latest, uid);
  const isDue =
    isLooking &&
    readCount !== undefined &&
    mark !== undefined &&
    readCount !== (mark?.readCount ?? 0);
  useEffect(() => {
    if (isDue) {
      markRead({buyerId, supplierId, readCount});
    }
  }, [markRead, isDue, buyerId, supplierId, readCount]);
}
