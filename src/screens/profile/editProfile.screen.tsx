import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {profileSchema, type Profile} from '../../../models/accounts/user';
import {useOverlays} from '../../components/overlays/overlayContext';
import {Screen, Scroll} from '../../components/Screen';
import {SendButton} from '../../components/SendButton';
import {useAccount} from '../../context/accountContext';
import {useUpdateProfileMutation} from '../../features/accounts/accountsApi';
import type {ScreenProps} from '../../hooks/useAppNavigation';
import {useChanges} from '../../hooks/useChanges';
import {useForm} from '../../hooks/useForm';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {
  ProfileFields,
  type TypedProfile,
} from '../accounts/components/ProfileFields';

export function EditProfileScreen({navigation}: ScreenProps<'EditProfile'>) {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const changesOf = useChanges<Profile>();
  const [updateProfile] = useUpdateProfileMutation();
  const {displayName, country, city, localCurrency, language} = useAccount();
  const [opened] = useState({
    displayName,
    country,
    city,
    localCurrency,
    language,
  });
  const form = useForm<TypedProfile, Profile>({
    schema: profileSchema,
    initial: opened,
    draftKey: 'profile',
    async save(profile) {
      await updateProfile(changesOf(opened, profile)).unwrap();
      toast({text: t('common.saved')});
      navigation.goBack();
    },
  });
  useLeaveGuard(form);
  return (
    <Screen
      title={t('accounts.profile.edit')}
      footer={<SendButton label={t('common.save')} {...form.sending} />}>
      <Scroll>
        <ProfileFields form={form} currencyHint={t('accounts.currencyHint')} />
      </Scroll>
    </Screen>
  );
}
