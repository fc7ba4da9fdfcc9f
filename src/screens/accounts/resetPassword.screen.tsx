import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {passwordResetSchema} from '../../../models/accounts/credentials';
import type {AuthRoutes} from '../../../models/routes';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useFormat} from '../../context/localeContext';
import {useResetPasswordMutation} from '../../features/accounts/accountsApi';
import {useForm} from '../../hooks/useForm';
import {EmailField} from './components/EmailField';
import {Welcome} from './components/Welcome';

export function ResetPasswordScreen({
  navigation,
  route,
}: NativeStackScreenProps<AuthRoutes, 'ResetPassword'>) {
  const {t} = useTranslation();
  const {language} = useFormat();
  const [reset, {isSuccess, originalArgs}] = useResetPasswordMutation();
  const form = useForm({
    schema: passwordResetSchema,
    initial: {email: route.params.email},
    save: ({email}) => reset({email, language}).unwrap(),
  });
  return (
    <Welcome title={t('accounts.reset.title')} body={t('accounts.reset.body')}>
      <EmailField
        {...form.field('email')}
        enterKeyHint="send"
        onSubmitEditing={() => form.submit()}
      />
      {form.failure && <Notice tone="danger" text={form.failure} />}
      {isSuccess && (
        <Notice
          tone="success"
          text={t('accounts.reset.sent', {email: originalArgs?.email})}
        />
      )}
      <Button
        label={t('accounts.reset.send')}
        busy={form.saving}
        onPress={form.submit}
      />
      <Button
        small
        look="plain"
        label={t('accounts.toSignIn')}
        onPress={navigation.goBack}
      />
    </Welcome>
  );
}
