import {LIST_COLLECTIONS} from '../../models/lists/documents';
import {MINUTE, type Instant} from '../../models/time';
import type {ListServer} from '../services/lists.service';
import type {LedgerHolder} from './ledger';
import {withConfirmed} from './merge';

/** A write is stamped when it reaches the server, a moment before it can be read. */
const OVERLAP_MS = MINUTE;

export interface SyncListener {
  onCaughtUp(): void;
  onError(error: unknown): void;
}

/**
 * Takes what changed since the last pull, and then each change as it comes.
 * The next pull starts from `startedAt` and not from the newest document seen,
 * since a phone hears of its own writes ahead of older ones by other phones.
 */
export function pull(
  holder: LedgerHolder,
  server: ListServer,
  startedAt: Instant,
  {onCaughtUp, onError}: SyncListener,
) {
  const since = holder.get().pulledTo;
  const behind = new Set(LIST_COLLECTIONS);
  const stops = LIST_COLLECTIONS.map(name =>
    server.watch(name, since)(({changed, isCurrent}) => {
      holder.update(ledger => withConfirmed(ledger, changed));
      if (isCurrent && behind.delete(name) && behind.size === 0) {
        holder.update(ledger => ({
          ...ledger,
          pulledTo: startedAt - OVERLAP_MS,
        }));
        onCaughtUp();
      }
    }, onError),
  );
  return () => stops.forEach(stop => stop());
}
