import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MIN_PASSWORD,
  signInSchema,
  signUpSchema,
  type Credentials,
} from '../../../../models/accounts/credentials';
import type {InputHandle} from '../../../components/BareInput';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {PasswordField} from '../../../components/PasswordField';
import {useForm} from '../../../hooks/useForm';
import {useAppSelector} from '../../../store';
import {EmailField} from './EmailField';
import {Welcome} from './Welcome';

interface Props {
  purpose: 'signIn' | 'signUp';
  onSubmit(credentials: Credentials): Promise<unknown>;
  children(typedEmail: string): ReactNode;
}

export function CredentialsForm({purpose, onSubmit, children}: Props) {
  const {t} = useTranslation();
  const password = useRef<InputHandle>(null);
  const isNew = purpose === 'signUp';
  const wasDeleted = useAppSelector(
    state => !isNew && state.session.deletion === 'done',
  );
  const form = useForm({
    schema: isNew ? signUpSchema : signInSchema,
    initial: {email: '', password: ''},
    save: onSubmit,
  });
  return (
    <Welcome title={t(`accounts.${purpose}`)}>
      {wasDeleted && (
        <Notice tone="success" text={t('privacy.deletion.done')} />
      )}
      <EmailField
        {...form.field('email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField
        {...form.field('password')}
        ref={password}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        hint={
          isNew ? t('accounts.passwordHint', {min: MIN_PASSWORD}) : undefined
        }
        onSubmitEditing={() => form.submit()}
      />
      {form.failure && <Notice tone="danger" text={form.failure} />}
      <Button
        label={t(`accounts.${purpose}`)}
        busy={form.saving}
        onPress={form.submit}
      />
      {children(form.values.email)}
    </Welcome>
  );
}
