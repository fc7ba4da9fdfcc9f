import {skipToken} from '@reduxjs/toolkit/query';
import type {Role} from '../../models/accounts/user';
import {
  type RequestStatus,
  REQUEST_STATUSES,
  type OrderRequest,
} from '../../models/requests/request';
import {selectLastKnown} from '../features/lastKnown/lastKnownSlice';
import {
  useRequestCountsQuery,
  useRequestQuery,
  useRequestsQuery,
} from '../features/requests/requestsApi';
import {selectRole} from '../features/session/sessionSlice';
import {useAppSelector} from '../store';
import {useLivePages} from './useLivePages';
import {useLoadable} from './useLoadable';

const keyOf = (role: Role, status: RequestStatus | null) =>
  `requests/${role}/${status ?? 'all'}`;

/** Live, the latest change first. A null status is all of them. */
export const useRequests = (role: Role, status: RequestStatus | null) =>
  useLivePages(keyOf(role, status), function usePage(count) {
    return useRequestsQuery({role, status, count});
  });

export function useRequestCounts(role: Role) {
  const latest = useRequests(role, null);
  const counts = useRequestCountsQuery(
    latest.data && !latest.isStored
      ? {role, lastChange: latest.data[0]?.updatedAt ?? 0}
      : skipToken,
  );
  return useLoadable(counts, `requestCounts/${role}`).data;
}

/** Live. Until the server answers, it is the copy in a stored list. */
export function useRequest(id: string) {
  const request = useLoadable(useRequestQuery(id));
  const listed = useAppSelector(state =>
    [null, ...REQUEST_STATUSES]
      .flatMap(
        status =>
          (selectLastKnown(state, keyOf(selectRole(state), status)) ??
            []) as OrderRequest[],
      )
      .find(each => each.id === id),
  );
  return request.data === undefined && listed
    ? {...request, data: listed, isStored: true}
    : request;
}
