import {useEffect} from 'react';
import {deliverWaiting} from '../features/messages/outbox';
import {useAppDispatch} from '../store';
import {useIsOnline} from './useIsOnline';

/** Sends what a lost signal or a restart left waiting, whichever screen is open. */
export function useMessageDelivery() {
  const dispatch = useAppDispatch();
  const online = useIsOnline();
  useEffect(() => {
    if (online) {
      dispatch(deliverWaiting());
    }
  }, [dispatch, online]);
}
