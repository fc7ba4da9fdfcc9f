import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import type {AppServices} from '../services/appServices';

/** `State` names the slices that the thunk reads. */
export type Thunk<Result, State = unknown> = ThunkAction<
  Result,
  State,
  AppServices,
  UnknownAction
>;
