import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** What was typed into a form and not yet saved, so that a restart keeps it. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {byForm: {} as Partial<Record<string, object>>},
  reducers: {
    draftKept(state, {payload}: PayloadAction<{key: string; fields: object}>) {
      if (Object.keys(payload.fields).length > 0) {
        state.byForm[payload.key] = payload.fields;
      } else {
        delete state.byForm[payload.key];
      }
    },
  },
});

export const {draftKept} = draftsSlice.actions;
