import {useIsFocused} from '@react-navigation/native';
import type {Period} from '../../../models/statistics/periods';
import type {Supplier} from '../../../models/suppliers/supplier';
import {useDashboardQuery} from '../../features/statistics/statisticsApi';
import {useLoadable} from '../../hooks/useLoadable';
import {useOnReturn} from '../../hooks/useOnReturn';
import {useRequests} from '../../hooks/useRequests';

/** Read only while it is on show: on arrival, and at each change to a request. */
export function useDashboard({plan, localCurrency}: Supplier, period: Period) {
  const focused = useIsFocused();
  const latest = useRequests('supplier', null);
  const key = `dashboard/${plan}/${localCurrency}/${period}`;
  const query = useDashboardQuery(
    {period, occasion: `${key} ${latest.data?.[0]?.updatedAt}`},
    {skip: !focused || !(latest.data ?? latest.failure)},
  );
  const dashboard = useLoadable(query, key);
  useOnReturn(dashboard.retry);
  return dashboard;
}
