import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import type {AuthRoutes} from '../../../models/routes';
import {Button} from '../../components/Button';
import {useSignUpMutation} from '../../features/accounts/accountsApi';
import {CredentialsForm} from './components/CredentialsForm';

export function SignUpScreen({
  navigation,
}: NativeStackScreenProps<AuthRoutes, 'SignUp'>) {
  const {t} = useTranslation();
  const [signUp] = useSignUpMutation();
  return (
    <CredentialsForm
      purpose="signUp"
      onSubmit={credentials => signUp(credentials).unwrap()}>
      {() => (
        <Button
          small
          look="plain"
          label={t('accounts.toSignIn')}
          onPress={navigation.goBack}
        />
      )}
    </CredentialsForm>
  );
}
