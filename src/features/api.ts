import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {Reason} from '../../models/refusal';

/** A price or a supplier's rate is read again once it is this old. */
export const FRESH_SECONDS = 60;

/** Each area injects its endpoints here. They fail with a `Reason`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Reason>(),
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: FRESH_SECONDS,
  keepUnusedDataFor: FRESH_SECONDS,
  endpoints: () => ({}),
});
