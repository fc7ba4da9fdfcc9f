import {groupBy} from '../collections';
import type {Instant} from '../time';
import {itemOfValues, valuesOfItem, type ItemValues} from './itemValues';
import type {ListItem, ListWithItems, ShoppingList} from './list';
import {byPosition} from './order';

/** The two collections under `users/{uid}`. */
export const LIST_COLLECTIONS = ['lists', 'listItems'] as const;

/** A list's `listId` is its own id. */
export interface Address {
  listId: string;
  id: string;
}

/** Some or all of the fields of a list or an item. */
export interface Change extends Address {
  values: Record<string, unknown>;
}

export interface Stamped extends Change {
  /** When each field was last edited, by the server's clock. */
  updatedAt: Record<string, Instant>;
}

interface Snapshot {
  id: string;
  data(): object | undefined;
}

export const isList = ({id, listId}: Address) => id === listId;
export const isDeleted = ({values}: Change) => values.deleted === true;

export const pathOf = (uid: string, address: Address) =>
  `users/${uid}/${isList(address) ? 'lists' : 'listItems'}/${address.id}`;

export const listCreation = ({id, ...fields}: ShoppingList): Change => ({
  id,
  listId: id,
  values: {...fields, deleted: false},
});

export const itemCreation = (item: ListItem): Change => ({
  id: item.id,
  listId: item.listId,
  values: {...valuesOfItem(item), deleted: false},
});

function shownValues({values}: Change) {
  const shown = {...values};
  delete shown.deleted;
  return shown;
}

export const listOf = (whole: Change) =>
  ({...shownValues(whole), id: whole.id}) as ShoppingList;

export const itemOf = (whole: Change): ListItem => ({
  ...itemOfValues(shownValues(whole) as ItemValues),
  id: whole.id,
  listId: whole.listId,
});

export const toDocument = <Time>(stamped: Stamped, syncedAt: Time) => ({
  ...stamped.values,
  ...(!isList(stamped) && {listId: stamped.listId}),
  updatedAt: stamped.updatedAt,
  syncedAt,
});

export function fromDocument(snapshot: Snapshot): Stamped {
  const {id} = snapshot;
  const data = snapshot.data() as Change['values'] &
    Pick<Stamped, 'updatedAt'> & {listId?: string};
  const {listId = id, updatedAt} = data;
  const values = Object.fromEntries(
    Object.keys(updatedAt).map(field => [field, data[field]]),
  );
  return {id, listId, values, updatedAt};
}

/** A list and its items as a phone would have written them at `now`. */
export const documentsOfList = (
  uid: string,
  {list, items}: ListWithItems,
  now: Instant,
) =>
  [listCreation(list), ...items.map(itemCreation)].map(change => {
    const updatedAt = Object.fromEntries(
      Object.keys(change.values).map(field => [field, now]),
    );
    return {
      path: pathOf(uid, change),
      data: toDocument({...change, updatedAt}, new Date(now)),
    };
  });

/** What the documents of both collections hold, without what was deleted. */
export function listsOfDocuments(snapshots: Snapshot[]): ListWithItems[] {
  const kept = snapshots.map(fromDocument).filter(each => !isDeleted(each));
  const items = groupBy(
    kept
      .filter(each => !isList(each))
      .map(itemOf)
      .sort(byPosition),
    item => item.listId,
  );
  return kept
    .filter(isList)
    .map(listOf)
    .sort((a, b) => byPosition(b, a))
    .map(list => ({list, items: items.get(list.id) ?? []}));
}
