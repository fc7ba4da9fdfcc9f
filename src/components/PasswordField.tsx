import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {TextField, type TextFieldProps} from './TextField';

export function PasswordField(props: Omit<TextFieldProps, 'label'>) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label={t('accounts.password')}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      enterKeyHint="go"
      after={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'accounts.hidePassword' : 'accounts.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
