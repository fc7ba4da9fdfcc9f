// One value for each list and each item, its outbox included: an edit is
// stored in one small write, and a damaged value takes nothing else with it.
import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {chunked} from '../../models/collections';
import {isList, type Address} from '../../models/lists/documents';
import {
  copyAt,
  emptyLedger,
  isUnsent,
  withCopies,
  type Copy,
  type Ledger,
} from './ledger';

/** Raise it with any change to a stored shape, and carry the old keys over in `load`. */
const VERSION = 1;

/** Android asks SQLite for all keys in one query, which older versions cap at 999. */
const KEYS_AT_ONCE = 250;

type Progress = Pick<Ledger, 'pulledTo' | 'clock'>;

const accountPrefix = (uid: string) => `lists/${uid}/`;
const prefixOf = (uid: string) => `${accountPrefix(uid)}v${VERSION}/`;
const progressKey = (uid: string) => `${prefixOf(uid)}progress`;
const copyKey = (uid: string, {id}: Address) => prefixOf(uid) + id;

/** Null if the text is damaged. `isWhole` may throw on a wrong shape. */
function parsed<Value>(
  text: string | null | undefined,
  isWhole: (value: Value) => boolean,
) {
  try {
    const value = JSON.parse(text ?? '') as Value;
    return isWhole(value) ? value : null;
  } catch {
    return null;
  }
}

const isWholeCopy = ({id, listId, values, updatedAt, outbox}: Copy) =>
  [id, listId].every(each => typeof each === 'string') &&
  ['deleted', ...[values, updatedAt, outbox].flatMap(Object.keys)].every(
    field => field in values && Number.isInteger(updatedAt[field]),
  );

const isWholeProgress = ({pulledTo, clock}: Progress) =>
  [pulledTo, ...(clock === null ? [] : [clock.offset, clock.earliest])].every(
    Number.isInteger,
  );

/** The copies in `ledger` that `other` lacks or has in another state. */
const differing = (ledger: Ledger, other: Ledger) =>
  Object.entries(ledger.folders)
    .filter(([listId, folder]) => folder !== other.folders[listId])
    .flatMap(([, folder]) => Object.values(folder))
    .filter(copy => copy !== copyAt(other, copy));

export function ledgerStorage(storage: AsyncStorage) {
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(job: () => Promise<Result>) {
    const result = queue.then(job);
    queue = result.catch(() => {});
    return result;
  }

  const keysUnder = async (prefix: string) =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  const remove = (keys: string[]) =>
    Promise.all(
      chunked(keys, KEYS_AT_ONCE).map(some => storage.removeMany(some)),
    );

  const writeProgress = ({uid, pulledTo, clock}: Ledger) =>
    storage.setItem(progressKey(uid), JSON.stringify({pulledTo, clock}));

  async function load(uid: string): Promise<Ledger> {
    const found = await Promise.all(
      chunked(await keysUnder(prefixOf(uid)), KEYS_AT_ONCE).map(keys =>
        storage.getMany(keys),
      ),
    );
    const {[progressKey(uid)]: progressText, ...texts} = Object.fromEntries(
      found.flatMap(each => Object.entries(each)),
    );
    const progress = parsed(progressText, isWholeProgress);
    const copies = Object.values(texts).map(text => parsed(text, isWholeCopy));
    const damaged = Object.keys(texts).filter((_, index) => !copies[index]);
    const ledger = {...emptyLedger(uid), ...progress};
    if (damaged.length > 0) {
      // Pulling from the start brings back what the server has of them.
      ledger.pulledTo = 0;
      await writeProgress(ledger)
        .then(() => remove(damaged))
        .catch(() => {});
    }
    return withCopies(
      ledger,
      copies.filter(copy => copy !== null),
    );
  }

  async function save(stored: Ledger, next: Ledger) {
    const {uid, pulledTo, clock} = next;
    const write = async (copies: Copy[]) =>
      copies.length > 0 &&
      storage.setMany(
        Object.fromEntries(
          copies.map(copy => [copyKey(uid, copy), JSON.stringify(copy)]),
        ),
      );
    const changed = differing(next, stored);
    const confirmed = changed.filter(copy => !isUnsent(copy));

    await remove(
      differing(stored, next)
        .filter(copy => !copyAt(next, copy))
        .map(copy => copyKey(uid, copy)),
    );
    // First what exists nowhere else, and last what claims that the rest is here.
    await write(changed.filter(isUnsent));
    await write(confirmed.filter(copy => !isList(copy)));
    await write(confirmed.filter(isList));
    if (pulledTo !== stored.pulledTo || clock !== stored.clock) {
      await writeProgress(next);
    }
  }

  return {
    /** The stored ledger, and the function that stores each later state of it. */
    async open(uid: string) {
      let stored = await inTurn(() => load(uid));
      let latest = stored;
      return {
        ledger: stored,
        /** If it fails, the next call writes what this one couldn't. */
        keep(ledger: Ledger) {
          latest = ledger;
          return inTurn(async () => {
            const next = latest;
            await save(stored, next);
            stored = next;
          });
        },
      };
    },

    erase: (uid: string) =>
      inTurn(async () => {
        await remove(await keysUnder(accountPrefix(uid)));
      }),
  };
}
