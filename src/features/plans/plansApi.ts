import type {Supplier} from '../../../models/suppliers/supplier';
import {callAction} from '../../services/actions.service';
import {askStore, thisStore} from '../../services/billing.service';
import {inTime} from '../../services/failure.service';
import {api} from '../api';
import {fromService} from '../endpoints';

/** The standing is read again whenever one of these changes. */
type Occasion = Pick<Supplier, 'plan' | 'planExpiresAt'> & {
  pastExpiry: boolean;
};

export const plansApi = api
  .enhanceEndpoints({addTagTypes: ['PlanStanding']})
  .injectEndpoints({
    endpoints: build => ({
      planStanding: build.query({
        ...fromService(({backend}, _: Occasion) =>
          callAction(backend, 'readPlan', {store: thisStore()}),
        ),
        providesTags: ['PlanStanding'],
        keepUnusedDataFor: 0,
      }),
      storePlans: build.query(
        fromService(({billing}) =>
          askStore(billing, store => inTime(store.getPlans())),
        ),
      ),
      claimPurchase: build.mutation({
        ...fromService(({backend}, storeToken: string) =>
          callAction(backend, 'claimPurchase', {storeToken}),
        ),
        invalidatesTags: ['PlanStanding'],
      }),
      dismissPlanChange: build.mutation({
        ...fromService(({backend}) =>
          callAction(backend, 'dismissPlanChange', {}),
        ),
        invalidatesTags: ['PlanStanding'],
      }),
    }),
  });

export const {
  usePlanStandingQuery,
  useStorePlansQuery,
  useDismissPlanChangeMutation,
} = plansApi;
