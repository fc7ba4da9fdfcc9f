import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../../../models/regions/regions';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

interface Preferences {
  /** Null follows the account, or else the device. */
  language: Language | null;
  theme: (typeof THEME_CHOICES)[number];
}

const initialState: Preferences = {language: null, theme: 'system'};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred: (state, {payload}: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {preferred} = preferencesSlice.actions;
