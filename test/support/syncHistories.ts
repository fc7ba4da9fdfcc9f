// Random histories of three phones on one account. What must come of each is
// worked out from the true order of its edits, which no phone knows.
import fc from 'fast-check';
import {
  isDeleted,
  isList,
  itemCreation,
  itemOf,
  listCreation,
} from '../../models/lists/documents';
import {valuesToChange} from '../../models/lists/itemValues';
import {BLANK_ITEM} from '../../models/lists/list';
import {byPosition, editsToMove} from '../../models/lists/order';
import {DAY, MINUTE, SECOND} from '../../models/time';
import {copyAt, unsentCopies} from '../../src/sync/ledger';
import {SIGNALS, syncedPhone} from './syncedPhone';

const weighted = weights =>
  fc.constantFrom(
    ...weights.flatMap(([value, weight]) => Array(weight).fill(value)),
  );

const step = fc.record({
  phone: fc.nat(2),
  act: weighted(
    Object.entries({
      create: 1,
      add: 3,
      edit: 7,
      rename: 1,
      move: 2,
      remove: 2,
      undo: 1,
      connect: 5,
      disconnect: 2,
      release: 2,
      restart: 2,
    }),
  ),
  pick: fc.nat(11),
  value: fc.nat(11),
  pause: weighted([
    [SECOND, 10],
    [2 * MINUTE, 10],
    [2 * DAY, 1],
  ]),
});

export const histories = fc.noBias(
  fc.record({
    skews: fc.array(fc.constantFrom(0, DAY, -DAY), {
      minLength: 3,
      maxLength: 3,
    }),
    steps: fc.array(step, {minLength: 30, maxLength: 60}),
  }),
);

const copiesOn = ({ledger}) =>
  Object.values(ledger.folders).flatMap(Object.values);

function shown(copies) {
  const live = copies.filter(copy => !isDeleted(copy));
  return live.filter(({listId}) => live.some(({id}) => id === listId));
}

const valuesById = copies =>
  Object.fromEntries(copies.map(({id, values}) => [id, values]));

/** What the user of a phone changes in one step, going by what that phone shows. */
function changesOf({act, pick, value}, phone, newId) {
  const one = all => all[pick % all.length];
  const copies = shown(copiesOn(phone));
  const list = one(copies.filter(isList));
  if (act === 'undo') {
    const last = phone.deletions.pop();
    return last && copyAt(phone.ledger, last)
      ? [{...last, values: {deleted: false}}]
      : [];
  }
  if (act === 'create' || !list) {
    return [
      listCreation({
        id: newId,
        name: newId,
        budget: null,
        currency: 'PEN',
        position: 1,
      }),
    ];
  }
  const listId = list.id;
  const items = copies
    .filter(copy => copy.listId === listId && !isList(copy))
    .map(itemOf)
    .sort(byPosition);
  const item = one(items);
  if (act === 'rename') {
    return [{id: listId, listId, values: {name: newId}}];
  }
  if (act === 'add' || !item) {
    return [
      itemCreation({
        ...BLANK_ITEM,
        id: newId,
        listId,
        label: newId,
        position: items.length,
      }),
    ];
  }
  if (act === 'remove') {
    phone.deletions.push({listId, id: value % 4 === 0 ? listId : item.id});
    return [{...phone.deletions.at(-1), values: {deleted: true}}];
  }
  if (act === 'move') {
    return editsToMove(items, item.id, (value % 5) - 2).map(
      ({id, ...values}) => ({id, listId, values}),
    );
  }
  const fields = [
    {bought: !item.bought},
    {quantity: `${value + 1}`},
    {estPrice: `${value}.50`},
    {label: newId},
  ];
  return [
    {id: item.id, listId, values: valuesToChange(item, fields[value % 4])},
  ];
}

export async function checkHistory(world, {skews, steps}) {
  const phones = await Promise.all(
    skews.map((skew, index) =>
      syncedPhone(
        world.uid,
        world.serverFor(() => skew, index),
        () => world.now() + skew,
      ),
    ),
  );
  phones.forEach(phone => (phone.deletions = []));
  const truth = new Map();

  try {
    for (const [index, each] of steps.entries()) {
      const phone = phones[each.phone];
      if (each.act === 'connect') {
        phone.connect(SIGNALS[each.value % 6] ?? 'good');
      } else if (['disconnect', 'release', 'restart'].includes(each.act)) {
        await phone[each.act]();
      } else {
        const changes = changesOf(each, phone, `n${index}`);
        phone.edit(changes);
        for (const change of changes) {
          truth.set(change.id, {
            ...change,
            values: {...truth.get(change.id)?.values, ...change.values},
          });
        }
      }
      await world.pass(each.pause);
    }

    for (const phone of phones) {
      phone.connect();
      phone.release();
    }
    await world.eventually(async () => {
      await world.afterSilence?.(phones);
      for (const phone of phones) {
        expect({
          errors: phone.errors,
          unsent: unsentCopies(phone.ledger),
          shown: valuesById(shown(copiesOn(phone))),
        }).toEqual({
          errors: [],
          unsent: [],
          shown: valuesById(shown([...truth.values()])),
        });
      }
      expect(valuesById(await world.stored())).toEqual(
        valuesById([...truth.values()]),
      );
    });
  } finally {
    phones.forEach(phone => phone.disconnect());
  }
}
