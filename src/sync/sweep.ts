// The server keeps every deletion mark. A phone needs one only for undo.
import {isDeleted, isList} from '../../models/lists/documents';
import {DAY} from '../../models/time';
import type {ListServer} from '../services/lists.service';
import {
  draftAt,
  isUnsent,
  withCopies,
  type Copy,
  type Ledger,
  type LedgerHolder,
} from './ledger';
import {withConfirmed} from './merge';

/** Drops items deleted over a day ago, alone or with their list. */
export function swept(ledger: Ledger): Ledger {
  const isLongGone = (copy: Copy) =>
    isDeleted(copy) &&
    !isUnsent(copy) &&
    (copy.updatedAt.deleted ?? 0) < ledger.pulledTo - DAY;

  const kept = Object.entries(ledger.folders).flatMap(([listId, folder]) => {
    const list = folder[listId];
    const copies = Object.values(folder);
    return list && isLongGone(list)
      ? [
          list.emptied ? list : {...list, emptied: true},
          ...copies.filter(isUnsent),
        ]
      : copies.filter(copy => isList(copy) || !isLongGone(copy));
  });
  return withCopies({...ledger, folders: {}}, kept);
}

/** A swept list that is back, since an undo on another phone arrived late. */
export const listToRefill = ({folders}: Ledger) =>
  Object.keys(folders).find(listId => {
    const list = folders[listId]?.[listId];
    return list?.emptied && !isDeleted(list);
  });

export async function refill(
  holder: LedgerHolder,
  server: ListServer,
  listId: string,
) {
  const items = await server.readItems(listId);
  holder.update(ledger =>
    withCopies(withConfirmed(ledger, items), [
      {...draftAt(ledger, {listId, id: listId}), emptied: false},
    ]),
  );
}
