import {useTranslation} from 'react-i18next';
import {PRODUCT_LIMIT} from '../../../models/plans/plan';
import {isPlanLimit} from '../../../models/products/planLimit';
import {reason, type Reason} from '../../../models/refusal';
import {useOverlays} from '../../components/overlays/overlayContext';
import {useFormat} from '../../context/localeContext';
import {useFilterCountsQuery} from '../../features/products/productsApi';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAttempt} from '../../hooks/useAttempt';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOwnBusiness} from '../../hooks/useSuppliers';
import {reasonOf} from '../../services/failure.service';

function useUpgradePrompt() {
  const {t} = useTranslation();
  const format = useFormat();
  const {ask} = useOverlays();
  const {navigate} = useAppNavigation();
  return async (why: Reason) => {
    const confirmed = await ask({
      title: t('products.upgrade.title'),
      body: format.reason(why),
      confirm: t('products.upgrade.confirm'),
    });
    if (confirmed) {
      navigate('Plans');
    }
  };
}

/** Like `useAttempt`, but the plan's limit leads to the plans. */
export function usePlanAttempt() {
  const attempt = useAttempt();
  const promptUpgrade = useUpgradePrompt();
  return async (work: Promise<unknown>, done?: string) => {
    const failure = await work.then(() => null, reasonOf);
    if (failure && isPlanLimit(failure)) {
      promptUpgrade(failure);
      return false;
    }
    return attempt(work, done);
  };
}

/** Opens the editor, unless the supplier would fill it in only to be refused. */
export function useAddProduct() {
  const {navigate} = useAppNavigation();
  const promptUpgrade = useUpgradePrompt();
  const online = useIsOnline();
  const plan = useOwnBusiness().data?.plan;
  const counts = useFilterCountsQuery();
  return async () => {
    const limit = plan && PRODUCT_LIMIT[plan];
    const {data} =
      limit && online && counts.isFetching ? await counts.refetch() : counts;
    if (limit && data && data.all >= limit) {
      await promptUpgrade(reason('products.refusals.catalogFull', {limit}));
    } else {
      navigate('ProductEditor');
    }
  };
}
