import {setImmediate as nextTurn} from 'node:timers/promises';
import {isList} from '../../models/lists/documents';
import {MINUTE} from '../../models/time';

/** The lists' side of Firestore and its rules, in memory and on a clock that tests move. */
export function memoryWorld() {
  const documents = new Map();
  const watchers = new Set();
  const where = test => [...documents.values()].filter(test);
  let time = Date.UTC(2027, 0, 8);

  const isLastEdit = (before, {values, updatedAt}) =>
    Object.entries(updatedAt).every(([field, stamp]) =>
      stamp === before?.updatedAt[field]
        ? JSON.stringify(values[field]) === JSON.stringify(before.values[field])
        : stamp > (before?.updatedAt[field] ?? -1) &&
          stamp <= time + 5 * MINUTE,
    );

  const serverFor = skew => ({
    readTime: async () => ({serverTime: time, phoneTime: time + skew()}),
    read: async ({id}) => documents.get(id) ?? null,
    readItems: async listId =>
      where(each => each.listId === listId && !isList(each)),
    async write(fields) {
      const {id, listId} = fields;
      const before = documents.get(id);
      const isWhole =
        before || ('deleted' in fields.values && 'position' in fields.values);
      if (!isWhole || !isLastEdit(before, fields)) {
        return false;
      }
      documents.set(id, {
        id,
        listId,
        values: {...before?.values, ...fields.values},
        updatedAt: {...before?.updatedAt, ...fields.updatedAt},
        syncedAt: time,
      });
      watchers.forEach(tell => tell([documents.get(id)]));
      return true;
    },
    watch: (name, since) => onValue => {
      async function tell(all) {
        const changed = all.filter(each => isList(each) === (name === 'lists'));
        // Later than the reply to a write, and after the next step of a history.
        await nextTurn();
        await nextTurn();
        if (watchers.has(tell)) {
          onValue({changed, isCurrent: true});
        }
      }
      watchers.add(tell);
      tell(where(each => each.syncedAt > since));
      return () => watchers.delete(tell);
    },
  });

  return {
    uid: 'owner',
    documents,
    serverFor,
    now: () => time,
    stored: async () => [...documents.values()],
    async pass(ms) {
      await nextTurn();
      time += ms;
    },
    async eventually(check) {
      for (let turn = 0; turn < 8; turn++) {
        await nextTurn();
      }
      await check();
    },
  };
}
