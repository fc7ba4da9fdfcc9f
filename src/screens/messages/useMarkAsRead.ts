import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {receivedIn} from '../../../models/messages/inbox';
import type {Pair} from '../../../models/messages/message';
import {useAccount} from '../../context/accountContext';
import {
  useMarkReadMutation,
  useReadMarkQuery,
  useThreadQuery,
} from '../../features/messages/messagesApi';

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
  const thread = useThreadQuery({buyerId, supplierId}).currentData?.[0];
  const mark = useReadMarkQuery({buyerId, supplierId}).currentData;
  const [markRead] = useMarkReadMutation();

  const readCount = thread ? receivedIn(thread, uid) : 0;
  const isDue =
    isLooking &&
    !!thread &&
    mark !== undefined &&
    readCount !== (mark?.readCount ?? 0);
  useEffect(() => {
    if (isDue) {
      markRead({buyerId, supplierId, readCount});
    }
  }, [markRead, isDue, buyerId, supplierId, readCount]);
}
