import {doc} from 'firebase/firestore';
import type {MarketRates, RateTable} from '../../models/money/conversion';
import type {Supplier} from '../../models/suppliers/supplier';
import {SECOND} from '../../models/time';
import type {Backend} from './backend.service';
import {collectionOf, readOne, watchOne, type Feed} from './documents.service';
import {readSupplier} from './suppliers.service';

const CACHE_MS = 30 * SECOND;

interface Cache {
  since: number;
  market?: MarketRates;
  suppliers: Map<string, Supplier | null>;
}

const caches = new WeakMap<Backend, Cache>();

function cacheOf(backend: Backend) {
  const known = caches.get(backend);
  const cache: Cache =
    known && Math.abs(Date.now() - known.since) < CACHE_MS
      ? known
      : {since: Date.now(), suppliers: new Map()};
  caches.set(backend, cache);
  return cache;
}

export const forgetRates = (backend: Backend) => caches.delete(backend);

const currentRates = (backend: Backend) =>
  doc(collectionOf<RateTable>(backend, 'rates'), 'current');

export const watchMarketRates =
  (backend: Backend): Feed<MarketRates> =>
  (onValue, onError) =>
    watchOne(currentRates(backend))(
      table => onValue(table?.rates ?? {}),
      onError,
    );

export async function recentMarketRates(backend: Backend) {
  const cache = cacheOf(backend);
  cache.market ??= (await readOne(currentRates(backend)))?.rates ?? {};
  return cache.market;
}

/** A supplier for the sake of its rate. Null if it is hidden or gone. */
export async function recentSupplier(backend: Backend, id: string) {
  const {suppliers} = cacheOf(backend);
  if (!suppliers.has(id)) {
    suppliers.set(id, await readSupplier(backend, id));
  }
  return suppliers.get(id) ?? null;
}
