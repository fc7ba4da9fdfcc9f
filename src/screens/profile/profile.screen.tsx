import {useTranslation} from 'react-i18next';
import {countryName} from '../../../models/regions/regions';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/Icon';
import {Column, Row} from '../../components/layout';
import {useOverlays} from '../../components/overlays/overlayContext';
import {Screen, Scroll} from '../../components/Screen';
import {Section, SettingsGroup, SettingsRow} from '../../components/Settings';
import {Txt} from '../../components/Txt';
import {useAccount} from '../../context/accountContext';
import {useFormat} from '../../context/localeContext';
import {useSignOutMutation} from '../../features/accounts/accountsApi';
import {selectRole} from '../../features/session/sessionSlice';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../store';
import {Appearance} from './components/Appearance';
import {RoleSwitch} from './components/RoleSwitch';

export function ProfileScreen() {
  const {t} = useTranslation();
  const {language} = useFormat();
  const {navigate} = useAppNavigation();
  const {ask} = useOverlays();
  const user = useAccount();
  const role = useAppSelector(selectRole);
  const [signOut] = useSignOutMutation();

  async function confirmSignOut() {
    const confirmed = await ask({
      title: t('accounts.profile.signOutTitle'),
      body: t('accounts.profile.signOutBody'),
      confirm: t('accounts.profile.signOut'),
    });
    if (confirmed) {
      signOut();
    }
  }

  return (
    <Screen title={t('common.tabs.Profile')}>
      <Scroll>
        <Card>
          <Row gap={12}>
            <IconTile name="person" size={56} />
            <Column gap={2} grow>
              <Txt kind="heading">{user.displayName}</Txt>
              <Txt kind="caption" color="muted">
                {user.email}
              </Txt>
              <Txt kind="caption" color="muted">
                {`${user.city.name}, ${countryName(user.country, language)} · ${user.localCurrency}`}
              </Txt>
            </Column>
          </Row>
        </Card>
        <SettingsGroup>
          <RoleSwitch />
          <SettingsRow
            icon="create-outline"
            label={t('accounts.profile.edit')}
            onPress={() => navigate('EditProfile')}
          />
          {role === 'buyer' && (
            <SettingsRow
              icon="heart-outline"
              label={t('accounts.profile.favourites')}
              onPress={() => navigate('Favourites')}
            />
          )}
        </SettingsGroup>
        <Appearance />
        <Section title={t('accounts.profile.account')}>
          <SettingsGroup>
            <SettingsRow
              icon="shield-checkmark-outline"
              label={t('accounts.profile.privacy')}
              onPress={() => navigate('Privacy')}
            />
            <SettingsRow
              icon="log-out-outline"
              label={t('accounts.profile.signOut')}
              onPress={confirmSignOut}
            />
            <SettingsRow
              icon="trash-outline"
              tone="danger"
              label={t('accounts.profile.deleteAccount')}
              onPress={() => navigate('DeleteAccount')}
            />
          </SettingsGroup>
        </Section>
      </Scroll>
    </Screen>
  );
}
