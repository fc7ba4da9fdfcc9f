import type {Stamped} from '../../models/lists/documents';
import type {ListServer} from '../services/lists.service';
import {withClock} from './clock';
import {copyAt, type Copy, type LedgerHolder} from './ledger';
import {withConfirmed} from './merge';

function unsentPartOf({id, listId, values, updatedAt, outbox}: Copy): Stamped {
  const unsent = <Value>(fields: Record<string, Value>) =>
    Object.fromEntries(
      Object.entries(fields).filter(([name]) => name in outbox),
    );
  return {id, listId, values: unsent(values), updatedAt: unsent(updatedAt)};
}

/**
 * Sends each copy's unsent fields in a write of its own, since one stale write
 * would sink a batch. Returns the copies that were refused for no cause that
 * the phone can mend.
 */
export async function push(
  holder: LedgerHolder,
  server: ListServer,
  copies: Copy[],
) {
  const confirm = (stamped: Stamped) =>
    holder.update(ledger => withConfirmed(ledger, [stamped]));
  const taken = new Set<string>();
  const stuck = () =>
    copies.filter(
      copy => !taken.has(copy.id) && copy === copyAt(holder.get(), copy),
    );

  async function send(stamped: Stamped) {
    if (await server.write(stamped)) {
      taken.add(stamped.id);
      confirm(stamped);
    }
  }

  await Promise.all(copies.map(copy => send(unsentPartOf(copy))));

  // The rules refuse a stamp from the future, and one older than the server's.
  if (stuck().length > 0) {
    const reading = await server.readTime();
    holder.update(ledger => withClock(ledger, reading));
  }
  await Promise.all(
    stuck().map(async copy => {
      const remote = await server.read(copy);
      return remote ? confirm(remote) : send(copy);
    }),
  );
  return stuck();
}
