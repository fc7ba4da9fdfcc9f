import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useSignOutMutation} from '../../../features/accounts/accountsApi';

export function OtherAccountButton() {
  const {t} = useTranslation();
  const [signOut] = useSignOutMutation();
  return (
    <Button
      small
      look="plain"
      label={t('accounts.register.otherAccount')}
      onPress={signOut}
    />
  );
}
