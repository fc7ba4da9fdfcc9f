import type {Period} from '../../../models/statistics/periods';
import {callAction} from '../../services/actions.service';
import {api} from '../api';
import {fromService} from '../endpoints';

export const {useDashboardQuery, useCountViewMutation} = api.injectEndpoints({
  endpoints: build => ({
    // The figures can't be listened to, so they are read again at each `occasion`.
    dashboard: build.query({
      ...fromService(
        ({backend}, {period}: {period: Period; occasion: string}) =>
          callAction(backend, 'readDashboard', {period}),
      ),
      keepUnusedDataFor: 0,
    }),
    // A view that goes uncounted is nothing to trouble the buyer with.
    countView: build.mutation(
      fromService(({backend}, productId: string) =>
        callAction(backend, 'countView', {productId}).catch(() => null),
      ),
    ),
  }),
});
