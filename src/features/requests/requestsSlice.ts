import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Instant} from '../../../models/time';

/** The newest change that the buyer has seen, past which answers are news. */
export const requestsSlice = createSlice({
  name: 'requests',
  initialState: {seenUpTo: 0},
  reducers: {
    answersSeen(state, {payload}: PayloadAction<Instant>) {
      state.seenUpTo = Math.max(state.seenUpTo, payload);
    },
  },
});

export const {answersSeen} = requestsSlice.actions;
