import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Offer} from '../../../models/listings/offer';
import {foldText} from '../../../models/text';

const MAX_RECENT = 8;

export const exploreSlice = createSlice({
  name: 'explore',
  initialState: {
    recent: [] as string[],
    /** The product last opened, which its screen shows until the server answers. */
    opened: null as Offer | null,
  },
  reducers: {
    searched(state, {payload}: PayloadAction<string>) {
      const text = payload.trim();
      if (text) {
        const others = state.recent.filter(
          each => foldText(each) !== foldText(text),
        );
        state.recent = [text, ...others].slice(0, MAX_RECENT);
      }
    },
    offerOpened(state, {payload}: PayloadAction<Offer>) {
      state.opened = payload;
    },
    recentCleared(state) {
      state.recent = [];
    },
  },
});

export const {searched, offerOpened, recentCleared} = exploreSlice.actions;
