import {useTranslation} from 'react-i18next';
import {SettingsGroup, SettingsRow} from '../../../components/Settings';
import {useFormat} from '../../../context/localeContext';
import {useShowTab} from '../../../hooks/useAppNavigation';
import {useWaitingRequests} from '../../../hooks/useRequestBadge';

export function WaitingRequests() {
  const {t} = useTranslation();
  const format = useFormat();
  const showTab = useShowTab();
  const count = useWaitingRequests();
  return (
    count > 0 && (
      <SettingsGroup>
        <SettingsRow
          icon="notifications"
          tone="warning"
          label={t('dashboard.waiting', {count, total: format.number(count)})}
          hint={t('dashboard.waitingHint')}
          onPress={() => showTab('Requests', {filter: 'pending'})}
        />
      </SettingsGroup>
    )
  );
}
