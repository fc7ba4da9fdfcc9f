import {bindActionCreators} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import type {Loadable} from '../components/Loaded';
import {listEdits} from '../features/lists/listEdits';
import {listsRetried} from '../features/lists/listsSlice';
import {selectList, selectLists} from '../features/lists/listViews';
import {useAppDispatch, useAppSelector} from '../store';
import {useIsOnline} from './useIsOnline';

function useFromLedger<Data>(data: Data, isEmpty: boolean): Loadable<Data> {
  const dispatch = useAppDispatch();
  const online = useIsOnline();
  const caughtUp = useAppSelector(({lists}) => lists.caughtUp);
  const failure = useAppSelector(({lists}) => lists.failure) ?? undefined;
  // On a new phone, "nothing here" isn't known until the server has answered.
  const isKnown = useAppSelector(
    ({lists: {ledger}}) =>
      !!ledger && (!isEmpty || !online || ledger.pulledTo > 0),
  );
  return {
    data: isKnown ? data : undefined,
    isStored: !caughtUp,
    loading: !caughtUp && !failure,
    failure,
    retry: () => dispatch(listsRetried()),
  };
}

export function useLists() {
  const lists = useAppSelector(selectLists, shallowEqual);
  return useFromLedger(lists, lists.length === 0);
}

/** A list with its items in order and its totals. Null once it is deleted. */
export function useList(listId: string) {
  const list = useAppSelector(state => selectList(state, listId));
  return useFromLedger(list, list === null);
}

type BoundEdits = {
  [Name in keyof typeof listEdits]: (
    ...args: Parameters<(typeof listEdits)[Name]>
  ) => ReturnType<ReturnType<(typeof listEdits)[Name]>>;
};

export function useListEdits() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => bindActionCreators<typeof listEdits, BoundEdits>(listEdits, dispatch),
    [dispatch],
  );
}
