import {MINUTE, type Instant} from '../../models/time';
import type {TimeReading} from '../services/lists.service';
import {draftAt, unsentCopies, withCopies, type Ledger} from './ledger';

/** More than a slow round trip can put a reading out by. */
const SLACK_MS = MINUTE;

/**
 * Takes in the server's time. An unsent edit stamped at a time when it can't
 * have been made had a wrong clock, and is moved by the error now found.
 */
export function withClock(
  ledger: Ledger,
  {serverTime, phoneTime}: TimeReading,
): Ledger {
  const {clock} = ledger;
  const offset = serverTime - phoneTime;
  const error = offset - (clock?.offset ?? 0);
  const isPossible = (time: Instant) =>
    clock && time >= clock.earliest - SLACK_MS && time <= serverTime + SLACK_MS;

  let earliest = serverTime;
  const corrected = unsentCopies(ledger).map(original => {
    let copy = original;
    for (const [field, entry] of Object.entries(original.outbox)) {
      let {madeAt} = entry;
      if (!isPossible(madeAt) || !isPossible(copy.updatedAt[field] ?? 0)) {
        madeAt = isPossible(madeAt)
          ? madeAt
          : Math.min(madeAt + error, serverTime);
        copy = copy === original ? draftAt(ledger, original) : copy;
        copy.outbox[field] = {...entry, madeAt};
        copy.updatedAt[field] = Math.max(madeAt, entry.replaces + 1);
      }
      earliest = Math.min(earliest, madeAt);
    }
    return copy;
  });
  return {...withCopies(ledger, corrected), clock: {offset, earliest}};
}
