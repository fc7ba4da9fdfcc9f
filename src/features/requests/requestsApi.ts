import type {Role} from '../../../models/accounts/user';
import type {RequestStatus} from '../../../models/requests/request';
import type {Order} from '../../../models/requests/schemas';
import type {Instant} from '../../../models/time';
import {callAction} from '../../services/actions.service';
import {
  countRequests,
  moveRequest,
  watchRequest,
  watchRequests,
  type RequestMove,
} from '../../services/requests.service';
import {api} from '../api';
import {fromFeed, fromService} from '../endpoints';

interface RequestPage {
  role: Role;
  status: RequestStatus | null;
  count: number;
}

export const {
  useRequestsQuery,
  useRequestQuery,
  useRequestCountsQuery,
  useSendOrderMutation,
  useMoveRequestMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    requests: build.query(
      fromFeed(({backend, uid}, {role, status, count}: RequestPage) =>
        watchRequests(backend, {uid, role}, status, count),
      ),
    ),
    request: build.query(
      fromFeed(({backend}, id: string) => watchRequest(backend, id)),
    ),
    // Counts can't be listened to, so they are read again at each `lastChange`.
    requestCounts: build.query(
      fromService(({backend, uid}, {role}: {role: Role; lastChange: Instant}) =>
        countRequests(backend, {uid, role}),
      ),
    ),
    sendOrder: build.mutation(
      fromService(({backend}, order: Order) =>
        callAction(backend, 'sendRequest', order),
      ),
    ),
    moveRequest: build.mutation(
      fromService(({backend}, move: RequestMove) => moveRequest(backend, move)),
    ),
  }),
});
