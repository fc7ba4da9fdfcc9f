import {skipToken} from '@reduxjs/toolkit/query';
import {isPastExpiry} from '../../models/plans/subscription';
import {usePlanStandingQuery} from '../features/plans/plansApi';
import {useLoadable} from './useLoadable';
import {useNow} from './useNow';
import {useOwnBusiness} from './useSuppliers';

/** Asking for it makes the server renew or end a plan that is past its expiry. */
export function usePlanStanding(when: 'always' | 'pastExpiry' = 'always') {
  const supplier = useOwnBusiness().data;
  const now = useNow();
  const pastExpiry = !!supplier && isPastExpiry(supplier, now);
  return useLoadable(
    usePlanStandingQuery(
      supplier && (pastExpiry || when === 'always')
        ? {
            plan: supplier.plan,
            planExpiresAt: supplier.planExpiresAt,
            pastExpiry,
          }
        : skipToken,
    ),
  );
}
