import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Role, User} from '../../../models/accounts/user';

interface Session {
  uid: string | null;
  user: User | null;
  /** Signed in, but the server has no profile yet. */
  unregistered: boolean;
  /** Stored, since the app may be stopped before the server answers. */
  deletion: 'asked' | 'done' | null;
  /** Which tabs to show. It grants nothing: the server keeps the roles. */
  role: Role | null;
}

export interface WithSession {
  session: Session;
}

const initialState: Session = {
  uid: null,
  user: null,
  unregistered: false,
  deletion: null,
  role: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountChanged: (_, {payload}: PayloadAction<string | null>) => ({
      ...initialState,
      uid: payload,
    }),
    userRead(state, {payload}: PayloadAction<User | null>) {
      state.user = payload;
      state.unregistered = payload === null;
    },
    deletionReached(state, {payload}: PayloadAction<Session['deletion']>) {
      state.deletion = payload;
    },
    roleChosen(state, {payload}: PayloadAction<Role>) {
      state.role = payload;
    },
  },
  selectors: {
    /** Someone with a business starts in it, until they switch. */
    selectRole: ({user, role}): Role =>
      user?.roles.includes('supplier') ? (role ?? 'supplier') : 'buyer',
  },
});

export const {accountChanged, userRead, deletionReached, roleChosen} =
  sessionSlice.actions;
export const {selectRole} = sessionSlice.selectors;
