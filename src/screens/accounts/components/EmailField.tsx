import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from '../../../components/TextField';

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('accounts.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
