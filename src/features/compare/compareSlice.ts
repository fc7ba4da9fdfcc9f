import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {COMPARE_RANGE} from '../../../models/compare/compare';
import type {Listing} from '../../../models/listings/listing';

/** Enough to draw the tray. Prices are always read anew. */
export type Compared = Pick<Listing, 'id' | 'name' | 'category' | 'photoKeys'>;

export const compareSlice = createSlice({
  name: 'compare',
  initialState: {products: [] as Compared[]},
  reducers: {
    addedToCompare(
      state,
      {payload: {id, name, category, photoKeys}}: PayloadAction<Compared>,
    ) {
      const others = state.products.filter(product => product.id !== id);
      state.products = [...others, {id, name, category, photoKeys}].slice(
        0,
        COMPARE_RANGE.max,
      );
    },
    removedFromCompare(state, {payload}: PayloadAction<string>) {
      state.products = state.products.filter(({id}) => id !== payload);
    },
    compareCleared(state) {
      state.products = [];
    },
  },
});

export const {addedToCompare, removedFromCompare, compareCleared} =
  compareSlice.actions;
