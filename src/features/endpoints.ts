// The two ways in which a service becomes an RTK Query endpoint.
import type {UnknownAction} from '@reduxjs/toolkit';
import {isReason, type Reason} from '../../models/refusal';
import type {AppServices} from '../services/appServices';
import type {Feed} from '../services/documents.service';
import {
  inTime,
  isFromCallable,
  isOffline,
  reasonOf,
} from '../services/failure.service';
import type {api} from './api';
import {serverFellSilent} from './connection/connectionSlice';
import type {WithSession} from './session/sessionSlice';

/** `uid` is empty only on the sign-in screens. */
export type Scope = AppServices & {uid: string};

interface StoreAccess {
  extra: unknown;
  getState(): unknown;
  dispatch(action: UnknownAction): unknown;
  /** A mutation has none. */
  queryCacheKey?: string;
}

interface CacheEntry<Value> extends StoreAccess {
  cacheDataLoaded: Promise<unknown>;
  cacheEntryRemoved: Promise<void>;
  updateCachedData(recipe: () => Value): unknown;
}

interface Endpoint<Result, Arg> {
  queryFn(
    arg: Arg,
    store: StoreAccess,
  ): Promise<{data: Result} | {error: Reason}>;
}

interface LiveEndpoint<Value, Arg> extends Endpoint<Value, Arg> {
  keepUnusedDataFor: number;
  onCacheEntryAdded(arg: Arg, entry: CacheEntry<Value>): Promise<void>;
}

const scopeOf = ({extra, getState}: StoreAccess): Scope => ({
  ...(extra as AppServices),
  uid: (getState() as WithSession).session.uid ?? '',
});

/**
 * Each return of the connection repeats the failed queries. A callable that fails
 * again means that only the functions are down, and must not end it once more.
 */
function wasUnanswered({getState, queryCacheKey = ''}: StoreAccess) {
  const {queries} = (getState() as {api: ReturnType<typeof api.reducer>}).api;
  const earlier = queries[queryCacheKey]?.error;
  return isReason(earlier) && isOffline(earlier);
}

export function fromService<Result, Arg = void>(
  run: (scope: Scope, arg: Arg) => Promise<Result>,
): NoInfer<Endpoint<Result, Arg>> {
  return {
    async queryFn(arg, store) {
      try {
        // RTK Query takes undefined data for a mistake.
        return {data: ((await run(scopeOf(store), arg)) ?? null) as Result};
      } catch (thrown) {
        const error = reasonOf(thrown);
        const isKnown = isFromCallable(thrown) && wasUnanswered(store);
        if (isOffline(error) && !isKnown) {
          store.dispatch(serverFellSilent());
        }
        return {error};
      }
    },
  };
}

function firstValueOf<Value>(feed: Feed<Value>) {
  let stop = () => {};
  return inTime(
    new Promise<Value>((resolve, reject) => {
      stop = feed(resolve, reject);
    }),
  ).finally(() => stop());
}

/**
 * A query that stays live while a screen shows it. Firestore serves the first
 * read and the lasting listener from one subscription, so nothing is read twice.
 */
export function fromFeed<Value, Arg = void>(
  open: (scope: Scope, arg: Arg) => Feed<Value>,
): NoInfer<LiveEndpoint<Value, Arg>> {
  return {
    ...fromService((scope, arg: Arg) => firstValueOf(open(scope, arg))),
    keepUnusedDataFor: 0,
    async onCacheEntryAdded(arg, entry) {
      // The first read is the one that reports a failure.
      const ignore = () => {};
      const stop = open(scopeOf(entry), arg)(value => {
        entry.cacheDataLoaded.then(
          () => entry.updateCachedData(() => value),
          ignore,
        );
      }, ignore);
      await entry.cacheEntryRemoved;
      stop();
    },
  };
}
