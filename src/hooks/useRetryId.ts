import {v4 as randomId, v5 as derivedId} from 'uuid';
import {HOUR, type Instant} from '../../models/time';
import {draftKept} from '../features/drafts/draftsSlice';
import {useAppStore} from '../store';

/** After this long, sending the same thing again is meant as a new one. */
const RETRY_WINDOW_MS = 6 * HOUR;

interface Seed {
  seed: string;
  since: Instant;
}

/**
 * Ids for things that the server creates. The same content gets the same id
 * until `settle`, across a restart too, so a retry never makes a second one.
 */
export function useRetryId(name: string) {
  const store = useAppStore();
  const key = `retry/${name}`;
  return {
    idFor(content: unknown) {
      const known = store.getState().drafts.byForm[key] as Seed | undefined;
      const fields =
        known && Date.now() - known.since < RETRY_WINDOW_MS
          ? known
          : {seed: randomId(), since: Date.now()};
      store.dispatch(draftKept({key, fields}));
      return derivedId(JSON.stringify(content), fields.seed);
    },
    settle: () => store.dispatch(draftKept({key, fields: {}})),
  };
}
