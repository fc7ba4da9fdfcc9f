import {bindActionCreators, configureStore} from '@reduxjs/toolkit';
import {
  itemOfValues,
  valuesOfItem,
  valuesToChange,
} from '../../models/lists/itemValues';
import {amountNeeded, stepped} from '../../models/lists/quantity';
import {mismatchesOf} from '../../models/lists/review';
import {listEdits} from '../../src/features/lists/listEdits';
import {ledgerChanged, listsSlice} from '../../src/features/lists/listsSlice';
import {
  selectList,
  selectUnsentCount,
} from '../../src/features/lists/listViews';
import {emptyLedger, unsentCopies} from '../../src/sync/ledger';
import {withConfirmed} from '../../src/sync/merge';
import {aList, itemFor} from '../support/lists';
import {aProduct, aSupplier} from '../support/samples';

const DETAILS = {name: 'Market', budget: '100.00', currency: 'PEN'};
const supplier = aSupplier();
const linked = itemFor(aProduct(supplier), supplier);
const kg = size => ({size, unit: 'kg'});

/** A store with one list, all of which the server has. */
function withList(labels = ['a', 'b', 'c']) {
  const store = configureStore({
    reducer: {lists: listsSlice.reducer},
    middleware: defaults =>
      defaults({immutableCheck: false, serializableCheck: false}),
  });
  store.dispatch(ledgerChanged(emptyLedger('ana')));
  const edits = bindActionCreators(listEdits, store.dispatch);
  const id = edits.createList(
    DETAILS,
    labels.map(label => ({label})),
  );
  const {ledger} = store.getState().lists;
  store.dispatch(ledgerChanged(withConfirmed(ledger, unsentCopies(ledger))));
  const items = (listId = id) => selectList(store.getState(), listId).items;
  return {
    store,
    edits,
    id,
    items,
    order: () =>
      items()
        .map(item => item.label)
        .join(''),
  };
}

test('moving an item rewrites that item alone', () => {
  const {store, edits, id, items, order} = withList();
  edits.moveItem(id, items()[2].id, -1);
  expect([order(), selectUnsentCount(store.getState())]).toEqual(['acb', 1]);
});

test('items can be moved into the same gap without end', () => {
  const {edits, id, items, order} = withList();
  for (let move = 0; move < 200; move++) {
    edits.moveItem(id, items()[2].id, -1);
    expect(order()).toBe(move % 2 ? 'abc' : 'acb');
  }
});

test('undo takes back its own edit and no later one', () => {
  const {edits, id, items} = withList();
  const [before] = items();
  const undo = edits.editItems(id, [{id: before.id, ...linked, quantity: '3'}]);
  edits.editItems(id, [{id: before.id, bought: true}]);
  undo();
  expect(items()[0]).toEqual({...before, bought: true});
});

test('an undo tapped under another account changes nothing', () => {
  const {store, edits, id} = withList();
  const undo = edits.deleteList(id);
  store.dispatch(ledgerChanged(emptyLedger('beto')));
  undo();
  expect(store.getState().lists.ledger).toEqual(emptyLedger('beto'));
});

test('a duplicate has new items in the same order, none bought', () => {
  const {edits, id, items} = withList();
  edits.editItems(id, [{id: items()[1].id, ...linked, bought: true}]);
  const copies = items(edits.duplicateList(id, DETAILS));
  expect(copies).toMatchObject([
    {label: 'a'},
    {...linked, bought: false},
    {label: 'c'},
  ]);
  expect(copies[1].id).not.toBe(items()[1].id);
  expect(items()[1].bought).toBe(true);
});

test('an edit that the server would refuse is refused at once, and whole', () => {
  const {store, edits, id, items} = withList();
  const [first, second] = items();
  expect(() =>
    edits.editItems(id, [
      {id: first.id, bought: true},
      {id: second.id, quantity: '10000'},
    ]),
  ).toThrow('outOfRange');
  expect(selectUnsentCount(store.getState())).toBe(0);
});

test('the limits are 500 items in a list, 4,000 in all, and 100 lists', () => {
  const {edits, id} = withList(Array(500).fill('a'));
  expect(() => edits.addItems(id, [{label: 'b'}])).toThrow(/tooManyItems$/);
  Array.from({length: 7}, () => edits.duplicateList(id, DETAILS));
  expect(() => edits.createList(DETAILS, [{label: 'b'}])).toThrow(
    'tooManyItemsInAll',
  );
  Array.from({length: 92}, () => edits.createList(DETAILS));
  expect(() => edits.createList(DETAILS)).toThrow('tooManyLists');
});

test.each([
  [{quantity: '1.5'}, -1, {quantity: '0.5'}],
  [{quantity: '1'}, -1, null],
  [{quantity: '9999'}, 1, null],
  [
    {...linked, wanted: kg('2.5'), quantity: '3'},
    1,
    {quantity: '4', wanted: null},
  ],
  [
    {wanted: kg('2'), estPrice: '8.40'},
    1,
    {wanted: kg('3'), estPrice: '12.60'},
  ],
  [
    {wanted: {size: '500', unit: 'g'}},
    -1,
    {wanted: {size: '400', unit: 'g'}, estPrice: null},
  ],
])('stepping %# changes what the buyer means', (fields, way, expected) => {
  expect(stepped(aList({}, [fields]).items[0], way)).toEqual(expected);
});

test('three 5 kg bags stay 15 kg when their link is undone, removed or beaten by another phone', () => {
  const {edits, id, items} = withList([]);
  edits.addItems(id, [{label: 'arroz', quantity: '3', wanted: kg('5')}]);
  const [item] = items();
  const link = {...linked, id: item.id, quantity: '15', wanted: kg('15')};
  edits.editItems(id, [link])();
  const [undone] = items();
  edits.editItems(id, [link]);
  const [applied] = items();
  edits.editItems(id, [{id: item.id, link: null}]);
  const beaten = itemOfValues({
    ...valuesOfItem(applied),
    ...valuesToChange(item, {estPrice: '20.00'}),
  });
  expect([undone, applied, items()[0], beaten].map(amountNeeded)).toEqual(
    Array(4).fill(kg('15')),
  );
});

describe('2.5 at 10.00, ordered as 3 at 12.00 with the reply lost', () => {
  afterEach(() => jest.restoreAllMocks());

  function withOrder() {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(1000);
    const {edits, id, items} = withList([]);
    edits.addItems(id, [{...linked, quantity: '2.5', estPrice: '10.00'}]);
    const request = {
      status: 'pending',
      createdAt: 2000,
      listItemIds: [items()[0].id],
      lines: [{...linked.link, quantity: 3, unitPriceLocal: '12.00'}],
    };
    clock.mockReturnValue(3000);
    return {
      edits,
      items,
      edit: fields => edits.editItems(id, [{id: items()[0].id, ...fields}]),
      follow: () => edits.followRequest(id, request),
      mismatches: () => Object.values(mismatchesOf(items(), [request])),
    };
  }

  test.each([
    [{}, '3', '12.00', []],
    [{estPrice: '11.00'}, '3', '11.00', []],
    [{quantity: '2'}, '2', '12.00', [{ordered: 3, rest: null}]],
    [{quantity: '5'}, '5', '12.00', [{ordered: 3, rest: '2'}]],
  ])(
    'and then edited by %j is %s at %s',
    (fields, quantity, estPrice, expected) => {
      const {items, edit, follow, mismatches} = withOrder();
      edit(fields);
      follow();
      const followed = items();
      follow();
      expect(items()).toBe(followed);
      expect(followed).toMatchObject([{quantity, estPrice}]);
      expect(mismatches()).toEqual(expected);
    },
  );

  test('gives the packs added since to a new item', () => {
    const {edits, items, edit, mismatches} = withOrder();
    edit({quantity: '5'});
    edits.splitItem(items()[0], '2');
    expect(
      items()
        .map(item => item.quantity)
        .sort(),
    ).toEqual(['2', '3']);
    expect(mismatches()).toEqual([]);
  });
});

test('a confirmation leaves the list’s view as it is, so nothing is drawn again', () => {
  const {store, edits, id, items} = withList();
  edits.editItems(id, [{id: items()[0].id, bought: true}]);
  const edited = selectList(store.getState(), id);
  expect(edited.totals.boughtCount).toBe(1);

  const {ledger} = store.getState().lists;
  store.dispatch(ledgerChanged(withConfirmed(ledger, unsentCopies(ledger))));
  expect(selectUnsentCount(store.getState())).toBe(0);
  expect(selectList(store.getState(), id)).toBe(edited);
});
