import {weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {
  isDeleted,
  isList,
  itemOf,
  listOf,
  type Change,
} from '../../../models/lists/documents';
import type {ListWithItems, ShoppingList} from '../../../models/lists/list';
import {byPosition} from '../../../models/lists/order';
import {listTotals, type ListTotals} from '../../../models/lists/totals';
import {unsentCopies, type Folder} from '../../sync/ledger';
import type {WithLists} from './listsSlice';

export interface ListView extends ListWithItems {
  id: string;
  totals: ListTotals;
}

/** What shows the same stays the same object, so nothing is drawn again for a confirmation. */
function byValues<Shown>(shownOf: (whole: Change) => Shown) {
  const memoized = weakMapMemoize(
    (values: Change['values'], id: string, listId: string) =>
      shownOf({values, id, listId}),
  );
  return ({values, id, listId}: Change) => memoized(values, id, listId);
}

const shownItem = byValues(itemOf);
const shownList = byValues(listOf);
const lastViews = new WeakMap<ShoppingList, ListView>();

function listIn(folder: Folder, id: string) {
  const own = folder[id];
  return own && !isDeleted(own) ? shownList(own) : null;
}

const viewOf = weakMapMemoize((folder: Folder, id: string): ListView | null => {
  const list = listIn(folder, id);
  if (!list) {
    return null;
  }
  const items = Object.values(folder)
    .filter(copy => !isList(copy) && !isDeleted(copy))
    .map(shownItem)
    .sort(byPosition);
  const last = lastViews.get(list);
  const view =
    last && shallowEqual(last.items, items)
      ? last
      : {id, list, items, totals: listTotals(list.budget, items)};
  lastViews.set(list, view);
  return view;
});

export function selectList({lists}: WithLists, listId: string) {
  const folder = lists.ledger?.folders[listId];
  return folder ? viewOf(folder, listId) : null;
}

/** The newest first, without the work of their items. */
export const selectLists = ({lists}: WithLists) =>
  Object.entries(lists.ledger?.folders ?? {})
    .flatMap(([id, folder]) => listIn(folder, id) ?? [])
    .sort((a, b) => byPosition(b, a));

export const selectAllViews = (state: WithLists) =>
  selectLists(state).flatMap(({id}) => selectList(state, id) ?? []);

export const selectUnsentCount = ({lists}: WithLists) =>
  lists.ledger ? unsentCopies(lists.ledger).length : 0;
