import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
} from 'redux-persist';
import {accountChanged} from './session/sessionSlice';

/** Raise it with any change to a stored shape, and migrate the slices concerned. */
export const STATE_VERSION = 1;

const MIGRATIONS: Partial<Record<string, MigrationManifest>> = {};

interface Slice<State> {
  name: string;
  reducer: Reducer<State>;
}

/** Starts afresh whenever someone signs in or out. */
export const forOneAccount = <State>({
  name,
  reducer,
}: Slice<State>): Slice<State> => ({
  name,
  reducer: (state, action) =>
    reducer(accountChanged.match(action) ? undefined : state, action),
});

export const createKeeper =
  (onWriteFailed: () => void) =>
  <State>({name, reducer}: Slice<State>) =>
    persistReducer(
      {
        key: name,
        storage: AsyncStorage,
        version: STATE_VERSION,
        migrate: createMigrate(MIGRATIONS[name] ?? {}),
        writeFailHandler: onWriteFailed,
        // The default gives up on slow storage and then overwrites it.
        timeout: 0,
      },
      reducer,
    );
