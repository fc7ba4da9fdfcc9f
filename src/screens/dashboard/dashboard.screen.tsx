import {useTranslation} from 'react-i18next';
import {Loaded} from '../../components/Loaded';
import {Screen, Scroll} from '../../components/Screen';
import {useRequestCounts} from '../../hooks/useRequests';
import {useOwnBusiness} from '../../hooks/useSuppliers';
import {PlanChangeNotice} from '../plans/components/PlanChangeNotice';
import {FirstSteps} from './components/FirstSteps';
import {OwnRate} from './components/OwnRate';
import {Performance} from './components/Performance';
import {ShortStock} from './components/ShortStock';
import {WaitingRequests} from './components/WaitingRequests';

export function DashboardScreen() {
  const {t} = useTranslation();
  const business = useOwnBusiness();
  const requests = useRequestCounts('supplier');
  return (
    <Screen title={t('common.tabs.Dashboard')}>
      <Loaded from={business}>
        {supplier => (
          <Scroll>
            <PlanChangeNotice plan={supplier.plan} />
            <WaitingRequests />
            <ShortStock />
            <OwnRate supplier={supplier} />
            {requests?.fulfilled === 0 && (
              <FirstSteps
                isVisible={supplier.published}
                hasAccepted={requests.accepted > 0}
              />
            )}
            <Performance supplier={supplier} />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
