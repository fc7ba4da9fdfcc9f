import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Reason} from '../../../models/refusal';
import type {Ledger} from '../../sync/ledger';

interface ListsState {
  /** Null until it is read from the phone's storage. */
  ledger: Ledger | null;
  /** The server's changes have been pulled since the app started. */
  caughtUp: boolean;
  /** Why storage or sync failed, other than for want of a signal. */
  failure: Reason | null;
  retries: number;
  /** The list that "Add to list" offers first. */
  lastAddedTo: string | null;
}

export interface WithLists {
  lists: ListsState;
}

const initialState: ListsState = {
  ledger: null,
  caughtUp: false,
  failure: null,
  retries: 0,
  lastAddedTo: null,
};

export const listsSlice = createSlice({
  name: 'lists',
  initialState,
  reducers: {
    ledgerChanged(state, {payload}: PayloadAction<Ledger | null>) {
      state.ledger = payload;
    },
    itemsAdded(state, {payload}: PayloadAction<string>) {
      state.lastAddedTo = payload;
    },
    listsCaughtUp(state) {
      state.caughtUp = true;
    },
    listsFailed(state, {payload}: PayloadAction<Reason>) {
      state.failure = payload;
    },
    listsRetried(state) {
      state.failure = null;
      state.retries++;
    },
  },
});

export const {
  ledgerChanged,
  itemsAdded,
  listsCaughtUp,
  listsFailed,
  listsRetried,
} = listsSlice.actions;
