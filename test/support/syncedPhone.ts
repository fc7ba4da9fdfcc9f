import {createAsyncStorage} from '@react-native-async-storage/async-storage/jest';
import {Refusal} from '../../models/refusal';
import {withEdits} from '../../src/sync/merge';
import {startSync} from '../../src/sync/session';
import {ledgerStorage} from '../../src/sync/storage';
import {swept} from '../../src/sync/sweep';
import {newId} from './samples';

export const SIGNALS = ['good', 'losesReplies', 'holdsWrites', 'holdsReplies'];

/** The app's storage and sync without its screens, over a signal that can fail. */
export async function syncedPhone(uid, server, now = Date.now) {
  const storage = createAsyncStorage(newId());
  const listeners = new Set();
  const held = [];
  let keep;
  let saving;
  let stop = () => {};

  const holder = {
    get: () => phone.ledger,
    update(change) {
      const next = change(phone.ledger);
      if (next !== phone.ledger) {
        phone.ledger = next;
        saving = keep(next);
        listeners.forEach(listener => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  const writeOver = signal => async fields => {
    const wait = when =>
      signal === when && new Promise(resolve => held.push(resolve));
    await wait('holdsWrites');
    const taken = await server.write(fields);
    await wait('holdsReplies');
    if (signal === 'losesReplies') {
      throw new Refusal('common.refusals.offline');
    }
    return taken;
  };

  const phone = {
    storage,
    ledger: null,
    errors: [],
    edit: changes => holder.update(ledger => withEdits(ledger, changes, now())),
    /** Resolves once the server's changes are pulled. */
    connect: (signal = 'good') =>
      new Promise(onCaughtUp => {
        stop();
        stop = startSync(
          holder,
          {...server, write: writeOver(signal)},
          {
            onCaughtUp,
            onError: error =>
              error.reason?.code === 'common.refusals.offline'
                ? stop()
                : phone.errors.push(error),
          },
        );
      }),
    disconnect: () => stop(),
    /** What was held up arrives, even if the phone has restarted since. */
    release: () => held.splice(0).forEach(resolve => resolve()),
    async restart() {
      stop();
      await saving;
      const opened = await ledgerStorage(storage).open(uid);
      keep = opened.keep;
      holder.update(() => swept(opened.ledger));
    },
  };
  await phone.restart();
  return phone;
}
