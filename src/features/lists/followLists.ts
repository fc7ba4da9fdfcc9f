import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Store} from '@reduxjs/toolkit';
import {reason} from '../../../models/refusal';
import type {Backend} from '../../services/backend.service';
import {isOffline, reasonOf} from '../../services/failure.service';
import {listServer} from '../../services/lists.service';
import {emptyLedger, type LedgerHolder} from '../../sync/ledger';
import {startSync} from '../../sync/session';
import {ledgerStorage} from '../../sync/storage';
import {swept} from '../../sync/sweep';
import {serverFellSilent, storageFailed} from '../connection/connectionSlice';
import type {WithSession} from '../session/sessionSlice';
import type {Thunk} from '../thunk';
import {
  ledgerChanged,
  listsCaughtUp,
  listsFailed,
  type WithLists,
} from './listsSlice';

type ListsStore = Store<WithLists & WithSession>;

const onPhone = ledgerStorage(AsyncStorage);

/** Deaf and mute once the store holds another account's ledger, or none. */
function holderIn(store: ListsStore, uid: string): LedgerHolder {
  function current() {
    const {ledger} = store.getState().lists;
    return ledger?.uid === uid ? ledger : null;
  }
  return {
    get: () => current() ?? emptyLedger(uid),
    update(change) {
      const ledger = current();
      const next = ledger && change(ledger);
      if (next !== ledger) {
        store.dispatch(ledgerChanged(next));
      }
    },
    subscribe(listener) {
      let seen = current();
      return store.subscribe(() => {
        const ledger = current();
        if (ledger && ledger !== seen) {
          seen = ledger;
          listener();
        }
      });
    },
  };
}

/** Reads an account's lists from the phone, and stores each change to them. */
export function keepListsOnPhone(store: ListsStore, uid: string) {
  let stopped = false;
  let unsubscribe = () => {};
  const isWanted = () => !stopped && store.getState().session.uid === uid;

  onPhone.open(uid).then(
    ({ledger, keep}) => {
      if (isWanted()) {
        const holder = holderIn(store, uid);
        unsubscribe = holder.subscribe(() =>
          keep(holder.get()).catch(() => store.dispatch(storageFailed())),
        );
        store.dispatch(ledgerChanged(swept(ledger)));
      }
    },
    // Starting empty would overwrite the unsent edits that couldn't be read.
    () =>
      isWanted() &&
      store.dispatch(listsFailed(reason('lists.refusals.unreadable'))),
  );

  return () => {
    stopped = true;
    unsubscribe();
  };
}

export const syncLists = (store: ListsStore, backend: Backend, uid: string) =>
  startSync(holderIn(store, uid), listServer(backend, uid), {
    onCaughtUp: () => store.dispatch(listsCaughtUp()),
    onError(error) {
      const failure = reasonOf(error);
      store.dispatch(
        isOffline(failure) ? serverFellSilent() : listsFailed(failure),
      );
    },
  });

/** Erases an account's lists from this phone, unsent edits included. */
export const eraseListsFromPhone =
  (uid: string): Thunk<Promise<void>, WithLists> =>
  (dispatch, getState) => {
    if (getState().lists.ledger?.uid === uid) {
      dispatch(ledgerChanged(null));
    }
    return onPhone.erase(uid);
  };
