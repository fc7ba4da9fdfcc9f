import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DecimalSign} from '../../../models/money/format';
import type {Columns} from '../../../models/priceLists/columns';
import type {Answers} from '../../../models/priceLists/schemas';
import type {SentRepricing} from '../../../models/products/repricing';

const LAYOUTS_KEPT = 10;

/** What the supplier chose for files with one set of headers. */
interface Choices {
  layout: string;
  columns: Columns;
  decimalSign?: DecimalSign;
  answers: Answers;
}

interface PriceListsState {
  choices: Choices[];
  unconfirmedRepricing: SentRepricing | null;
}

const initialState: PriceListsState = {choices: [], unconfirmedRepricing: null};

export const priceListsSlice = createSlice({
  name: 'priceLists',
  initialState,
  reducers: {
    choicesMade(state, {payload}: PayloadAction<Choices>) {
      const others = state.choices.filter(
        ({layout}) => layout !== payload.layout,
      );
      state.choices = [payload, ...others].slice(0, LAYOUTS_KEPT);
    },
    repricingSent(state, {payload}: PayloadAction<SentRepricing>) {
      state.unconfirmedRepricing = payload;
    },
    repricingConfirmed(state, {payload: ids}: PayloadAction<string[]>) {
      ids.forEach(id => delete state.unconfirmedRepricing?.prices[id]);
    },
  },
});

export const {choicesMade, repricingSent, repricingConfirmed} =
  priceListsSlice.actions;
