import {useTranslation} from 'react-i18next';
import {PLANS} from '../../../models/plans/plan';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Screen, Scroll} from '../../components/Screen';
import {useOwnBusiness} from '../../hooks/useSuppliers';
import {CurrentPlan} from './components/CurrentPlan';
import {PlanCard} from './components/PlanCard';
import {PlanChangeNotice} from './components/PlanChangeNotice';
import {StoreTerms} from './components/StoreTerms';
import {usePlanShop} from './usePlanShop';

export function PlansScreen() {
  const {t} = useTranslation();
  const business = useOwnBusiness();
  const shop = usePlanShop();
  return (
    <Screen
      title={t('plans.title')}
      footer={shop.obstacle && <Notice tone="warning" {...shop.obstacle} />}>
      <Loaded from={business}>
        {supplier => (
          <Scroll>
            <PlanChangeNotice plan={supplier.plan} />
            <CurrentPlan supplier={supplier} shop={shop} />
            {PLANS.map(plan => (
              <PlanCard
                key={plan}
                plan={plan}
                isCurrent={plan === supplier.plan}
                shop={shop}
              />
            ))}
            <StoreTerms shop={shop} />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
