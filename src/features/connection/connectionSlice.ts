import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type Connection = 'online' | 'noNetwork' | 'noServer';

const initialState = {
  hasNetwork: true,
  serverAnswers: true,
  storageFull: false,
};

/** Whether the app can reach the two places it saves to: server and storage. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, {payload}: PayloadAction<boolean>) {
      state.hasNetwork = payload;
      state.serverAnswers &&= payload;
    },
    serverFellSilent(state) {
      state.serverAnswers = false;
    },
    serverAnswered(state) {
      state.hasNetwork = true;
      state.serverAnswers = true;
    },
    storageFailed(state) {
      state.storageFull = true;
    },
    storageWarningCleared(state) {
      state.storageFull = false;
    },
  },
  selectors: {
    selectIsOnline: state => state.serverAnswers,
    selectConnection({hasNetwork, serverAnswers}): Connection {
      if (serverAnswers) {
        return 'online';
      }
      return hasNetwork ? 'noServer' : 'noNetwork';
    },
  },
});

export const {
  networkChanged,
  serverFellSilent,
  serverAnswered,
  storageFailed,
  storageWarningCleared,
} = connectionSlice.actions;
export const {selectIsOnline, selectConnection} = connectionSlice.selectors;
