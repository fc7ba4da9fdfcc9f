import {useEffect} from 'react';
import {useCountViewMutation} from '../features/statistics/statisticsApi';
import {useIsOnline} from './useIsOnline';

export function useCountView(productId: string) {
  const online = useIsOnline();
  const [countView] = useCountViewMutation({selectFromResult: () => ({})});
  useEffect(() => {
    if (online) {
      countView(productId);
    }
  }, [countView, online, productId]);
}
