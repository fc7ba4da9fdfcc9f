// The last edit wins, field by field.
import type {Change, Stamped} from '../../models/lists/documents';
import type {Instant} from '../../models/time';
import {copyAt, draftAt, withCopies, type Ledger} from './ledger';

/** Edits made on this phone. Each outranks the value that the user saw. */
export function withEdits(
  ledger: Ledger,
  changes: Change[],
  phoneTime: Instant,
) {
  const madeAt = phoneTime + (ledger.clock?.offset ?? 0);
  return withCopies(
    ledger,
    changes.map(change => {
      const copy = draftAt(ledger, change);
      for (const [field, value] of Object.entries(change.values)) {
        const seen = copy.updatedAt[field] ?? 0;
        const replaces = copy.outbox[field]?.replaces ?? seen;
        copy.values[field] = value;
        copy.updatedAt[field] = Math.max(madeAt, seen + 1);
        copy.outbox[field] = {madeAt, replaces};
      }
      return copy;
    }),
  );
}

function merged(ledger: Ledger, remote: Stamped) {
  const known = copyAt(ledger, remote);
  const news = Object.entries(remote.updatedAt).filter(([field, stamp]) => {
    const own = known?.updatedAt[field] ?? -1;
    return stamp > own || (stamp === own && known?.outbox[field]);
  });
  if (known && news.length === 0) {
    return known;
  }
  const copy = draftAt(ledger, remote);
  for (const [field, stamp] of news) {
    copy.values[field] = remote.values[field];
    copy.updatedAt[field] = stamp;
    delete copy.outbox[field];
  }
  return known &&
    news.every(([field]) => known.values[field] === copy.values[field])
    ? {...copy, values: known.values}
    : copy;
}

/**
 * What the server is known to hold, from a pull or from a write that it took.
 * An edit made since has a later stamp, and so stays in the outbox.
 */
export const withConfirmed = (ledger: Ledger, confirmed: Stamped[]) =>
  withCopies(
    ledger,
    confirmed.map(remote => merged(ledger, remote)),
  );
