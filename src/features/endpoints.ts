// The two ways in which a service becomes an RTK Query endpoint.
import type {UnknownAction} from '@reduxjs/toolkit';
import type {Reason} from '../../models/refusal';
import type {AppServices} from '../services/appServices';
import type {Feed} from '../services/documents.service';
import {
  inTime,
  isFromCallable,
  isOffline,
  reasonOf,
} from '../services/failure.service';
import {serverFellSilent} from './connection/connectionSlice';
import type {WithSession} from './session/sessionSlice';

/** `uid` is empty only on the sign-in screens. */
export type Scope = AppServices & {uid: string};

interface StoreAccess {
  extra: unknown;
  getState(): unknown;
  dispatch(action: UnknownAction): unknown;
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

export function fromService<Result, Arg = void>(
  run: (scope: Scope, arg: Arg) => Promise<Result>,
): NoInfer<Endpoint<Result, Arg>> {
  let wasUnanswered = false;
  return {
    async queryFn(arg, store) {
      try {
        const data = await run(scopeOf(store), arg);
        wasUnanswered = false;
        // RTK Query takes undefined data for a mistake.
        return {data: (data ?? null) as Result};
      } catch (thrown) {
        const error = reasonOf(thrown);
        // Each return of the connection repeats what failed. With only the
        // functions down, that would end the connection over and over.
        const isRepeat = wasUnanswered && isFromCallable(thrown);
        wasUnanswered = isOffline(error);
        if (wasUnanswered && !isRepeat) {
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
