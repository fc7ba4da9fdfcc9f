import {useTranslation} from 'react-i18next';
import {SettingsRow} from '../../../components/Settings';
import {useAccount} from '../../../context/accountContext';
import {roleChosen, selectRole} from '../../../features/session/sessionSlice';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../../store';

export function RoleSwitch() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const role = useAppSelector(selectRole);
  const hasBusiness = useAccount().roles.includes('supplier');
  return role === 'supplier' ? (
    <SettingsRow
      icon="basket-outline"
      label={t('accounts.profile.toBuyer')}
      hint={t('accounts.profile.toBuyerHint')}
      onPress={() => dispatch(roleChosen('buyer'))}
    />
  ) : (
    <SettingsRow
      icon="storefront-outline"
      label={t('accounts.profile.toSupplier')}
      hint={t(
        hasBusiness
          ? 'accounts.profile.toSupplierHint'
          : 'accounts.profile.openBusinessHint',
      )}
      onPress={() =>
        hasBusiness
          ? dispatch(roleChosen('supplier'))
          : navigation.navigate('BusinessSetup')
      }
    />
  );
}
