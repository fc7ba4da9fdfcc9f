import {useState} from 'react';
import {unique} from '../../models/collections';

/** Every id given so far, so that a query isn't read again when one goes or moves. */
export function useEverSeen(ids: string[]) {
  const [seen, setSeen] = useState(() => unique(ids).sort());
  const all = unique([...seen, ...ids]);
  if (all.length > seen.length) {
    setSeen(all.sort());
  }
  return seen;
}
