import {useEffect, useState} from 'react';
import {MINUTE} from '../../models/time';
import {useAccount} from '../context/accountContext';
import {useServices} from '../context/servicesContext';
import {keepListsOnPhone, syncLists} from '../features/lists/followLists';
import {listsRetried} from '../features/lists/listsSlice';
import {useAppSelector, useAppStore} from '../store';
import {useIsOnline} from './useIsOnline';

/** Keeps the signed-in user's lists on the phone and in step with the server. */
export function useListSync() {
  const store = useAppStore();
  const {backend} = useServices();
  const uid = useAccount().id;
  const online = useIsOnline();
  const isOpen = useAppSelector(({lists}) => lists.ledger !== null);
  const failed = useAppSelector(({lists}) => lists.failure !== null);
  const retries = useAppSelector(({lists}) => lists.retries);

  // Storage is read again only if it couldn't be read before.
  const [reads, setReads] = useState(retries);
  if (!isOpen && reads < retries) {
    setReads(retries);
  }

  useEffect(() => keepListsOnPhone(store, uid), [store, uid, reads]);

  useEffect(
    () => (isOpen && online ? syncLists(store, backend, uid) : undefined),
    [store, backend, uid, isOpen, online, retries],
  );

  useEffect(() => {
    if (failed) {
      const timer = setTimeout(() => store.dispatch(listsRetried()), MINUTE);
      return () => clearTimeout(timer);
    }
  }, [store, failed]);
}
