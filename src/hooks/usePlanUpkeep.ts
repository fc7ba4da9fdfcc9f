import {useEffect} from 'react';
import {useAccount} from '../context/accountContext';
import {useServices} from '../context/servicesContext';
import {claimPurchase, restorePurchases} from '../features/plans/purchases';
import {useAppDispatch} from '../store';
import {useIsOnline} from './useIsOnline';
import {usePlanStanding} from './usePlanStanding';

/** Each start and each return of the connection tries again. */
const leaveForLater = () => {};

/** Settles an expired plan, and takes the store's purchases to the server. */
export function usePlanUpkeep() {
  const dispatch = useAppDispatch();
  const {billing} = useServices();
  const online = useIsOnline();
  const isSupplier = useAccount().roles.includes('supplier');
  usePlanStanding('pastExpiry');

  useEffect(() => {
    if (billing && online && isSupplier) {
      dispatch(restorePurchases()).catch(leaveForLater);
      return billing.onUpdate(({storeToken}) =>
        dispatch(claimPurchase(storeToken)).catch(leaveForLater),
      );
    }
  }, [dispatch, billing, online, isSupplier]);
}
