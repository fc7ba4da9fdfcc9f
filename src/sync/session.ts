import {Refusal} from '../../models/refusal';
import type {ListServer} from '../services/lists.service';
import {withClock} from './clock';
import {unsentCopies, type Copy, type LedgerHolder} from './ledger';
import {pull, type SyncListener} from './pull';
import {push} from './push';
import {listToRefill, refill} from './sweep';

/** As many as the SDK sends without waiting, so none times out in its queue. */
const WRITES_AT_ONCE = 10;

/**
 * Keeps a ledger in step with the server for one spell of connection. Returns
 * the function that ends it, after which no late reply changes anything.
 */
export function startSync(
  shared: LedgerHolder,
  server: ListServer,
  listener: SyncListener,
) {
  let stopped = false;
  let busy = false;
  const stops: (() => void)[] = [];
  const refused = new WeakSet<Copy>();
  const holder: LedgerHolder = {
    ...shared,
    update: change => stopped || shared.update(change),
  };
  const onError = (error: unknown) => stopped || listener.onError(error);

  async function pushSome(copies: Copy[]) {
    // A refused edit stays in the outbox, and holds up no other.
    for (const copy of await push(holder, server, copies)) {
      refused.add(copy);
      onError(new Refusal('common.refusals.notAllowed'));
    }
  }

  function nextJob() {
    const due = unsentCopies(holder.get()).filter(copy => !refused.has(copy));
    if (due.length > 0) {
      return pushSome(due.slice(0, WRITES_AT_ONCE));
    }
    const listId = listToRefill(holder.get());
    return listId ? refill(holder, server, listId) : null;
  }

  function work() {
    const job = !busy && !stopped && nextJob();
    if (job) {
      busy = true;
      job.then(() => {
        busy = false;
        work();
      }, onError);
    }
  }

  server
    .readTime()
    .then(reading => {
      holder.update(ledger => withClock(ledger, reading));
      if (!stopped) {
        stops.push(
          pull(holder, server, reading.serverTime, {...listener, onError}),
          holder.subscribe(work),
        );
        work();
      }
    })
    .catch(onError);

  return () => {
    stopped = true;
    stops.forEach(stop => stop());
  };
}
