import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {unique} from '../../../models/collections';

/** The tokens of purchases that are paid for, and that the server has yet to check. */
export const plansSlice = createSlice({
  name: 'plans',
  initialState: {unchecked: [] as string[]},
  reducers: {
    purchaseMade(state, {payload}: PayloadAction<string>) {
      state.unchecked = unique([...state.unchecked, payload]);
    },
    purchaseChecked(state, {payload}: PayloadAction<string>) {
      state.unchecked = state.unchecked.filter(token => token !== payload);
    },
  },
});

export interface WithPlans {
  plans: ReturnType<typeof plansSlice.reducer>;
}

export const {purchaseMade, purchaseChecked} = plansSlice.actions;
