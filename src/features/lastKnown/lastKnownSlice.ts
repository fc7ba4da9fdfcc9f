import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Android's storage can't read back a value of 2 MB. */
const MAX_CHARACTERS = 700_000;
const MAX_RESULTS = 80;

interface Result {
  key: string;
  value: unknown;
  size: number;
}

/** The last answer that each screen got, newest first, for use with no signal. */
export const lastKnownSlice = createSlice({
  name: 'lastKnown',
  initialState: {results: [] as Result[]},
  reducers: {
    resultSeen(state, {payload}: PayloadAction<Omit<Result, 'size'>>) {
      const size = JSON.stringify(payload.value).length;
      const others = state.results.filter(({key}) => key !== payload.key);
      let room = MAX_CHARACTERS;
      state.results = [{...payload, size}, ...others]
        .slice(0, MAX_RESULTS)
        .filter(result => {
          const fits = result.size <= room;
          room -= fits ? result.size : 0;
          return fits;
        });
    },
    resultsForgotten(state) {
      state.results = [];
    },
  },
  selectors: {
    selectLastKnown: (state, key: string) =>
      state.results.find(result => result.key === key)?.value,
  },
});

export const {resultSeen, resultsForgotten} = lastKnownSlice.actions;
export const {selectLastKnown} = lastKnownSlice.selectors;
