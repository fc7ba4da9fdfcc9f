import {useTranslation} from 'react-i18next';
import {PRODUCT_LIMIT, type PaidPlan} from '../../../models/plans/plan';
import {useOverlays} from '../../components/overlays/overlayContext';
import {useFormat} from '../../context/localeContext';
import {useServices} from '../../context/servicesContext';
import {useStorePlansQuery} from '../../features/plans/plansApi';
import {useCatalogSize} from '../../hooks/useCatalogSize';
import {useIsOnline} from '../../hooks/useIsOnline';
import {bothLoaded, useLoadable} from '../../hooks/useLoadable';
import {useOnReturn} from '../../hooks/useOnReturn';
import {usePlanStanding} from '../../hooks/usePlanStanding';
import {renewsInOtherStore} from '../../services/billing.service';
import {useAppSelector} from '../../store';
import {usePurchases} from './usePurchases';

export function usePlanShop() {
  const {t} = useTranslation();
  const format = useFormat();
  const {ask} = useOverlays();
  const {billing} = useServices();
  const online = useIsOnline();
  const standing = usePlanStanding();
  useOnReturn(standing.retry);
  const prices = useLoadable(useStorePlansQuery(undefined, {skip: !billing}));
  const size = useCatalogSize();
  const purchases = usePurchases();
  const unchecked = useAppSelector(state => state.plans.unchecked.length > 0);
  const loaded = bothLoaded(standing, prices);
  const subscription = standing.data?.subscription;
  const isOpen = !!billing && standing.data?.takesPurchases !== false;
  const retrying = (onPress: () => void) => ({
    label: t('common.retry'),
    onPress,
  });

  /** Why nothing can be bought just now. */
  function findObstacle() {
    if (!isOpen) {
      return {text: t('plans.refusals.purchasesUnavailable')};
    }
    if (unchecked && !purchases.busy) {
      return {
        text: t('plans.unchecked'),
        action: online ? retrying(purchases.restore) : undefined,
      };
    }
    if (!online) {
      return {text: t('plans.offline')};
    }
    if (loaded.failure && !loaded.loading) {
      return {
        text: format.reason(loaded.failure),
        action: retrying(loaded.retry),
      };
    }
    return renewsInOtherStore(subscription)
      ? {text: t('plans.otherStore')}
      : null;
  }

  async function acceptsLimitOf(plan: PaidPlan) {
    const limit = PRODUCT_LIMIT[plan];
    const excess = limit && size ? size.published - limit : 0;
    return (
      excess <= 0 ||
      ask({
        title: t('plans.stepDown.title', {plan: t(`common.plans.${plan}`)}),
        body: t('plans.stepDown.body', {
          count: excess,
          products: format.number(excess),
        }),
        confirm: t('plans.stepDown.confirm'),
      })
    );
  }

  const obstacle = findObstacle();
  return {
    ...purchases,
    isOpen,
    obstacle,
    subscription,
    prices,
    productCount: size?.all,
    canBuy: !obstacle && !!loaded.data && !purchases.busy,
    async buy(plan: PaidPlan) {
      if (standing.data && (await acceptsLimitOf(plan))) {
        await purchases.buy(plan, standing.data.accountToken);
      }
    },
  };
}

export type PlanShop = ReturnType<typeof usePlanShop>;
