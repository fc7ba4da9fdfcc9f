import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Tile} from '../../../models/map/tiles';

/** About 9,000 pins. Android's storage can't read back a value of 2 MB. */
const MAX_CHARACTERS = 1_000_000;

const sizeOf = ({rows, supplierIds}: Tile) =>
  rows.length + supplierIds.join().length;

export const mapSlice = createSlice({
  name: 'map',
  initialState: {
    radiusKm: 5,
    asList: false,
    /** The tiles last seen, newest first, for use with no signal. */
    tiles: [] as Tile[],
  },
  reducers: {
    radiusChosen(state, {payload}: PayloadAction<number>) {
      state.radiusKm = payload;
    },
    listToggled(state) {
      state.asList = !state.asList;
    },
    tilesSeen(
      state,
      {payload}: PayloadAction<{cells: string[]; tiles: Tile[]}>,
    ) {
      const renewed = new Set(payload.cells);
      let room = MAX_CHARACTERS;
      state.tiles = [
        ...payload.tiles,
        ...state.tiles.filter(({cell}) => !renewed.has(cell)),
      ].filter(tile => (room -= sizeOf(tile)) >= 0);
    },
  },
});

export const {radiusChosen, listToggled, tilesSeen} = mapSlice.actions;
