import {LIST_COLLECTIONS} from '../../models/lists/documents';
import {MINUTE, type Instant} from '../../models/time';
import type {ListServer} from '../services/lists.service';
import type {LedgerHolder} from './ledger';
import {withConfirmed} from './merge';

/** A write is stamped when it reaches the server, a moment before it can be read. */
const OVERLAP_MS = MINUTE;

/**
 * The SDK goes over all that its listeners hold at each read and write of the
 * app, so a backlog longer than this is let go of once it has been taken.
 */
const LONGEST_HELD_BACKLOG = 50;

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
  const pulledTo = startedAt - OVERLAP_MS;
  const behind = new Set(LIST_COLLECTIONS);
  let backlog = 0;
  let stops: (() => void)[] = [];
  const stop = () => stops.forEach(each => each());

  function listenFrom(since: Instant) {
    stop();
    stops = LIST_COLLECTIONS.map(name =>
      server.watch(name, since)(({changed, isCurrent}) => {
        backlog += changed.length;
        holder.update(ledger => withConfirmed(ledger, changed));
        if (isCurrent && behind.delete(name) && behind.size === 0) {
          finishCatchingUp();
        }
      }, onError),
    );
  }

  function finishCatchingUp() {
    if (backlog > LONGEST_HELD_BACKLOG) {
      listenFrom(pulledTo);
    }
    holder.update(ledger => ({...ledger, pulledTo}));
    onCaughtUp();
  }

  listenFrom(holder.get().pulledTo);
  return stop;
}
