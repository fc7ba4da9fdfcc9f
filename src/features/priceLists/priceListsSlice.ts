import {createSlice} from '@reduxjs/toolkit';

export const priceListsSlice = createSlice({
  name: 'priceLists',
  initialState: {},
  reducers: {},
});
