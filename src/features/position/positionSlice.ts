import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Place} from '../../../models/accounts/user';
import type {Point} from '../../../models/geo/point';
import type {PositionOutcome, Precision} from '../../ports/location';
import type {Thunk} from '../thunk';

interface Position {
  status: 'unread' | 'reading' | PositionOutcome['status'];
  device: Point | null;
  /** An address that the buyer searched for, which wins over the device's. */
  chosen: Place | null;
}

const initialState: Position = {status: 'unread', device: null, chosen: null};

/** Where the buyer is. It is kept in memory only, and never on the server. */
export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    positionAsked(state) {
      state.status = 'reading';
    },
    positionRead(state, {payload}: PayloadAction<PositionOutcome>) {
      state.status = payload.status;
      if (payload.status === 'found') {
        state.device = payload.point;
      }
    },
    placeChosen(state, {payload}: PayloadAction<Place | null>) {
      state.chosen = payload;
    },
  },
});

const {positionAsked, positionRead} = positionSlice.actions;
export const {placeChosen} = positionSlice.actions;

/** Asks for permission if need be. */
export const readPosition =
  (precision: Precision): Thunk<Promise<PositionOutcome>> =>
  async (dispatch, _, {location}) => {
    dispatch(positionAsked());
    return dispatch(positionRead(await location.readPosition(precision)))
      .payload;
  };

/** The first call since the app opened reads; the rest do nothing. */
export const readPositionOnce =
  (): Thunk<Promise<void>, {position: Position}> =>
  async (dispatch, getState) => {
    if (getState().position.status === 'unread') {
      await dispatch(readPosition('rough'));
    }
  };

export const readPositionIfAllowed =
  (): Thunk<Promise<void>, {position: Position}> =>
  async (dispatch, _, {location}) => {
    if (await location.isAllowed()) {
      await dispatch(readPositionOnce());
    }
  };
