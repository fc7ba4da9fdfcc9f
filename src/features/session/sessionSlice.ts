import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Role, User} from '../../../models/accounts/user';

interface Session {
  uid: string | null;
  user: User | null;
  /** Signed in, but the server has no profile yet. */
  unregistered: boolean;
  /** Which tabs to show. It grants nothing: the server keeps the roles. */
  role: Role;
}

export interface WithSession {
  session: Session;
}

const initialState: Session = {
  uid: null,
  user: null,
  unregistered: false,
  role: 'buyer',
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
    roleChosen(state, {payload}: PayloadAction<Role>) {
      state.role = payload;
    },
  },
  selectors: {
    selectRole: ({user, role}) => (user?.roles.includes(role) ? role : 'buyer'),
  },
});

export const {accountChanged, userRead, roleChosen} = sessionSlice.actions;
export const {selectRole} = sessionSlice.selectors;
