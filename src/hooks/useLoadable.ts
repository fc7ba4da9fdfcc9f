import {useEffect} from 'react';
import {isReason, reason} from '../../models/refusal';
import type {Loadable} from '../components/Loaded';
import {
  resultSeen,
  selectLastKnown,
} from '../features/lastKnown/lastKnownSlice';
import {useAppDispatch, useAppSelector} from '../store';

export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

/**
 * A query as `<Loaded>` takes it. With `storeAs`, its last answer is kept on
 * the device and stands in until the server gives a new one.
 */
export function useLoadable<Data>(
  query: QueryResult<Data>,
  storeAs?: string,
): Loadable<Data> {
  const dispatch = useAppDispatch();
  const {currentData: fresh, error} = query;
  const stored = useAppSelector(state =>
    storeAs && fresh === undefined
      ? (selectLastKnown(state, storeAs) as Data | undefined)
      : undefined,
  );

  useEffect(() => {
    if (storeAs && fresh !== undefined) {
      dispatch(resultSeen({key: storeAs, value: fresh}));
    }
  }, [dispatch, storeAs, fresh]);

  const failure = isReason(error)
    ? error
    : reason('common.refusals.unexpected');
  return {
    data: fresh === undefined ? stored : fresh,
    isStored: stored !== undefined,
    loading: query.isFetching,
    failure: error ? failure : undefined,
    retry: () => !query.isUninitialized && query.refetch(),
  };
}

/** Loaded once both are, for a screen that can't show one without the other. */
export function bothLoaded<First, Second>(
  first: Loadable<First>,
  second: Loadable<Second>,
): Loadable<[First, Second]> {
  return {
    data:
      first.data === undefined || second.data === undefined
        ? undefined
        : [first.data, second.data],
    isStored: first.isStored || second.isStored,
    loading: first.loading || second.loading,
    failure: first.failure ?? second.failure,
    retry() {
      first.retry();
      second.retry();
    },
  };
}
