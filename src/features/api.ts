import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {Reason} from '../../models/refusal';

/** With the half minute that rates are cached for, no price is over a minute old. */
export const FRESH_SECONDS = 30;

/** Each area injects its endpoints here. They fail with a `Reason`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Reason>(),
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: FRESH_SECONDS,
  keepUnusedDataFor: FRESH_SECONDS,
  endpoints: () => ({}),
});
