import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Notice} from '../../components/Notice';
import {useLook} from '../../context/lookContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {OtherAccountButton} from './components/OtherAccountButton';
import {Welcome} from './components/Welcome';

/** Between signing in and the server saying whether there is a profile. */
export function OpeningScreen() {
  const {t} = useTranslation();
  const {colors} = useLook();
  const online = useIsOnline();
  return (
    <Welcome title={t('accounts.opening')}>
      <ActivityIndicator
        size="large"
        aria-label={t('common.loading')}
        color={colors.primary}
      />
      {!online && (
        <>
          <Notice tone="warning" text={t('accounts.openingOffline')} />
          <OtherAccountButton />
        </>
      )}
    </Welcome>
  );
}
