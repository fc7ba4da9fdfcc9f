import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {
  isDeleted,
  isList,
  itemOf,
  listOf,
} from '../../../models/lists/documents';
import type {ListWithItems} from '../../../models/lists/list';
import {byPosition} from '../../../models/lists/order';
import {listTotals, type ListTotals} from '../../../models/lists/totals';
import {unsentCopies, type Folder} from '../../sync/ledger';
import type {WithLists} from './listsSlice';

export interface ListView extends ListWithItems {
  id: string;
  totals: ListTotals;
}

// An item that didn't change stays the same object, so its row isn't drawn again.
const shownItem = weakMapMemoize(itemOf);
const shownList = weakMapMemoize(listOf);

const viewOf = weakMapMemoize((folder: Folder, id: string): ListView | null => {
  const own = folder[id];
  if (!own || isDeleted(own)) {
    return null;
  }
  const list = shownList(own);
  const items = Object.values(folder)
    .filter(copy => !isList(copy) && !isDeleted(copy))
    .map(copy => shownItem(copy))
    .sort(byPosition);
  return {id, list, items, totals: listTotals(list.budget, items)};
});

export function selectList({lists}: WithLists, listId: string) {
  const folder = lists.ledger?.folders[listId];
  return folder ? viewOf(folder, listId) : null;
}

/** The newest first. */
export const selectLists = createSelector(
  ({lists}: WithLists) => lists.ledger?.folders,
  folders =>
    Object.entries(folders ?? {})
      .flatMap(([id, folder]) => viewOf(folder, id) ?? [])
      .sort((a, b) => byPosition(b.list, a.list)),
);

export const selectUnsentCount = ({lists}: WithLists) =>
  lists.ledger ? unsentCopies(lists.ledger).length : 0;
