import {useTranslation} from 'react-i18next';
import {confirmDeletionSchema} from '../../../models/privacy/deletion';
import {Notice} from '../../components/Notice';
import {PasswordField} from '../../components/PasswordField';
import {Screen, Scroll} from '../../components/Screen';
import {SendButton} from '../../components/SendButton';
import {Txt} from '../../components/Txt';
import {useAccount} from '../../context/accountContext';
import {useDeleteAccountMutation} from '../../features/privacy/privacyApi';
import {forgetDeletedAccount} from '../../features/session/followSession';
import {deletionReached} from '../../features/session/sessionSlice';
import {useForm} from '../../hooks/useForm';
import {useAppDispatch} from '../../store';

export function DeleteAccountScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {id} = useAccount();
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useForm({
    schema: confirmDeletionSchema,
    initial: {password: ''},
    async save({password}) {
      dispatch(deletionReached('asked'));
      await deleteAccount(password).unwrap();
      await dispatch(forgetDeletedAccount(id));
    },
  });
  return (
    <Screen
      title={t('accounts.profile.deleteAccount')}
      footer={
        <SendButton
          tone="danger"
          label={t('privacy.deletion.confirm')}
          {...form.sending}
        />
      }>
      <Scroll>
        <Txt kind="title">{t('privacy.deletion.lead')}</Txt>
        <Txt>{t('privacy.deletion.erased')}</Txt>
        <Txt>{t('privacy.deletion.requests')}</Txt>
        <Notice tone="warning" text={t('privacy.deletion.billing')} />
        <PasswordField
          {...form.field('password')}
          hint={t('privacy.deletion.passwordHint')}
          enterKeyHint="done"
        />
      </Scroll>
    </Screen>
  );
}
