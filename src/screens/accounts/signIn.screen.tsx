import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import type {AuthRoutes} from '../../../models/routes';
import {Button} from '../../components/Button';
import {useSignInMutation} from '../../features/accounts/accountsApi';
import {CredentialsForm} from './components/CredentialsForm';

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<AuthRoutes, 'SignIn'>) {
  const {t} = useTranslation();
  const [signIn] = useSignInMutation();
  return (
    <CredentialsForm
      purpose="signIn"
      onSubmit={credentials => signIn(credentials).unwrap()}>
      {email => (
        <>
          <Button
            look="tinted"
            label={t('accounts.toSignUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            small
            look="plain"
            label={t('accounts.forgot')}
            onPress={() => navigation.navigate('ResetPassword', {email})}
          />
        </>
      )}
    </CredentialsForm>
  );
}
