import {useTranslation} from 'react-i18next';
import {profileSchema} from '../../../models/accounts/user';
import {currencyOfCountry} from '../../../models/regions/regions';
import {SendButton} from '../../components/SendButton';
import {Toggle} from '../../components/Toggle';
import {useFormat} from '../../context/localeContext';
import {useRegisterMutation} from '../../features/accounts/accountsApi';
import {userRead} from '../../features/session/sessionSlice';
import {useForm} from '../../hooks/useForm';
import {deviceCountry} from '../../i18n/deviceLocale';
import {useAppDispatch} from '../../store';
import {OtherAccountButton} from './components/OtherAccountButton';
import {ProfileFields, type TypedProfile} from './components/ProfileFields';
import {Welcome} from './components/Welcome';

interface Props {
  sells: boolean;
  onSells(sells: boolean): void;
}

export function RegisterScreen({sells, onSells}: Props) {
  const {t} = useTranslation();
  const {language} = useFormat();
  const dispatch = useAppDispatch();
  const [register] = useRegisterMutation();
  const country = deviceCountry() ?? '';
  const initial: TypedProfile = {
    displayName: '',
    country,
    city: null,
    localCurrency: currencyOfCountry(country) ?? '',
    language,
  };
  const form = useForm({
    schema: profileSchema,
    initial,
    draftKey: 'register',
    save: async profile =>
      dispatch(userRead(await register({...profile, language}).unwrap())),
  });
  return (
    <Welcome
      title={t('accounts.register.title')}
      body={t('accounts.register.body')}>
      <ProfileFields form={form} />
      <Toggle
        label={t('accounts.register.sells')}
        hint={t('accounts.register.sellsHint')}
        value={sells}
        onChange={onSells}
      />
      <SendButton label={t('accounts.register.finish')} {...form.sending} />
      <OtherAccountButton />
    </Welcome>
  );
}
