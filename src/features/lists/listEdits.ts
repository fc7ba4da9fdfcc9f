// Every way to change a list. Each takes effect at once, signal or not, or
// throws a Refusal and changes nothing.
import Big from 'big.js';
import {v4 as randomId} from 'uuid';
import {indexById} from '../../../models/collections';
import {
  itemCreation,
  itemOf,
  listCreation,
  type Change,
} from '../../../models/lists/documents';
import {valuesToChange} from '../../../models/lists/itemValues';
import {checkItems, checkRoom} from '../../../models/lists/limits';
import {
  BLANK_ITEM,
  type ItemEdit,
  type ListItem,
  type NewItem,
} from '../../../models/lists/list';
import {editsToMove, positionAfter} from '../../../models/lists/order';
import {editsAfterSending} from '../../../models/lists/review';
import type {ListDetails} from '../../../models/lists/schemas';
import type {Decimal} from '../../../models/money/decimal';
import {Refusal} from '../../../models/refusal';
import type {OrderRequest} from '../../../models/requests/request';
import {copyAt} from '../../sync/ledger';
import {withEdits} from '../../sync/merge';
import type {Thunk} from '../thunk';
import {itemsAdded, ledgerChanged, type WithLists} from './listsSlice';
import {selectAllViews, selectList} from './listViews';

type Edit<Result = void> = Thunk<Result, WithLists>;
type Undo = () => void;

const record =
  (changes: Change[]): Edit =>
  (dispatch, getState) => {
    const {ledger} = getState().lists;
    if (!ledger) {
      throw new Refusal('lists.refusals.unreadable');
    }
    const real = changes.filter(({values}) => Object.keys(values).length > 0);
    dispatch(ledgerChanged(withEdits(ledger, real, Date.now())));
  };

const recordWithUndo =
  (changes: Change[], reverse: Change[]): Edit<Undo> =>
  (dispatch, getState) => {
    dispatch(record(changes));
    return () => {
      // A toast's button can outlast the account that it was shown to.
      const {ledger} = getState().lists;
      if (ledger) {
        dispatch(record(reverse.filter(change => copyAt(ledger, change))));
      }
    };
  };

function existingList(state: WithLists, listId: string) {
  const view = selectList(state, listId);
  if (!view) {
    throw new Refusal('lists.refusals.listGone');
  }
  return view;
}

function creationsOf(listId: string, items: NewItem[], lastPosition = 0) {
  checkItems(items);
  let position = lastPosition;
  return items.map(item => {
    const id = randomId();
    position = positionAfter(position, id);
    return itemCreation({...BLANK_ITEM, ...item, id, listId, position});
  });
}

const markDeleted = (listId: string, ids: string[]) => {
  const marks = (deleted: boolean) =>
    ids.map(id => ({listId, id, values: {deleted}}));
  return recordWithUndo(marks(true), marks(false));
};

export const listEdits = {
  /** Returns the new list's id. */
  createList:
    (
      {name, budget, currency}: ListDetails,
      items: NewItem[] = [],
    ): Edit<string> =>
    (dispatch, getState) => {
      const lists = selectAllViews(getState());
      checkRoom(lists, null, items.length);
      const id = randomId();
      const position = positionAfter(lists[0]?.list.position ?? 0, id);
      dispatch(
        record([
          listCreation({id, name, budget, currency, position}),
          ...creationsOf(id, items),
        ]),
      );
      dispatch(itemsAdded(id));
      return id;
    },

  /** The same items, none of them bought or sent. */
  duplicateList:
    (id: string, details: Omit<ListDetails, 'currency'>): Edit<string> =>
    (dispatch, getState) => {
      const {list, items} = existingList(getState(), id);
      return dispatch(
        listEdits.createList(
          {...details, currency: list.currency},
          items.map(item => ({...item, bought: false})),
        ),
      );
    },

  editList:
    (id: string, values: Partial<Omit<ListDetails, 'currency'>>): Edit =>
    (dispatch, getState) => {
      existingList(getState(), id);
      dispatch(record([{id, listId: id, values}]));
    },

  deleteList: (id: string) => markDeleted(id, [id]),

  addItems:
    (listId: string, items: NewItem[]): Edit =>
    (dispatch, getState) => {
      const target = existingList(getState(), listId);
      checkRoom(selectAllViews(getState()), target, items.length);
      const last = target.items[target.items.length - 1];
      dispatch(record(creationsOf(listId, items, last?.position)));
      dispatch(itemsAdded(listId));
    },

  /** One edit for each item. Those for items deleted meanwhile are skipped. */
  editItems:
    (listId: string, edits: ItemEdit[]): Edit<Undo> =>
    (dispatch, getState) => {
      checkItems(edits);
      const items = indexById(existingList(getState(), listId).items);
      const changes: Change[] = [];
      const reverse: Change[] = [];
      for (const {id, ...fields} of edits) {
        const item = items[id];
        if (item) {
          changes.push({listId, id, values: valuesToChange(item, fields)});
          reverse.push({
            listId,
            id,
            values: valuesToChange({...item, ...fields}, item),
          });
        }
      }
      if (edits.length > 0 && changes.length === 0) {
        throw new Refusal('lists.refusals.itemGone');
      }
      return dispatch(recordWithUndo(changes, reverse));
    },

  /**
   * Brings a request's items to what was ordered, as an edit made when it was
   * sent. So it can be repeated, on any phone, and every later edit stands.
   */
  followRequest:
    (listId: string, request: OrderRequest): Edit =>
    (dispatch, getState) => {
      const {ledger} = getState().lists;
      const items = selectList(getState(), listId)?.items;
      if (!ledger || !items) {
        return;
      }
      const {createdAt} = request;
      const changes = editsAfterSending(items, request).flatMap(
        ({id, ...fields}) => {
          const copy = copyAt(ledger, {listId, id});
          const values = Object.entries(
            copy ? valuesToChange(itemOf(copy), fields) : {},
          ).filter(([field]) => (copy?.updatedAt[field] ?? 0) < createdAt);
          return values.length > 0
            ? {listId, id, values: Object.fromEntries(values)}
            : [];
        },
      );
      if (changes.length > 0) {
        const phoneTime = createdAt - (ledger.clock?.offset ?? 0);
        dispatch(ledgerChanged(withEdits(ledger, changes, phoneTime)));
      }
    },

  /** An item is sent once, so packs added since become another. Returns its id. */
  splitItem:
    (item: ListItem, rest: Decimal): Edit<string> =>
    (dispatch, getState) => {
      const {listId} = item;
      checkRoom(
        selectAllViews(getState()),
        existingList(getState(), listId),
        1,
      );
      const id = randomId();
      const quantity = Big(item.quantity).minus(rest).toFixed();
      dispatch(
        record([
          {listId, id: item.id, values: valuesToChange(item, {quantity})},
          itemCreation({...item, id, quantity: rest, wanted: null}),
        ]),
      );
      return id;
    },

  /** Down by so many places, or up if they are negative. */
  moveItem:
    (listId: string, id: string, places: number): Edit =>
    (dispatch, getState) => {
      const edits = editsToMove(
        selectList(getState(), listId)?.items ?? [],
        id,
        places,
      );
      if (edits.length > 0) {
        dispatch(listEdits.editItems(listId, edits));
      }
    },

  deleteItems: markDeleted,
};
