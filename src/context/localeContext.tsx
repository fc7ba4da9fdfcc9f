import {useMemo, useState, type PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {deviceLanguage} from '../i18n/deviceLocale';
import {createFormatter, type Formatter} from '../i18n/formatter';
import {createTranslator} from '../i18n/i18n';
import {useAppSelector} from '../store';
import {createRequiredContext} from './requiredContext';

const [FormatContext, useFormat] =
  createRequiredContext<Formatter>('LocaleProvider');

export {useFormat};

export function LocaleProvider({children}: PropsWithChildren) {
  const [onDevice] = useState(deviceLanguage);
  const language = useAppSelector(
    ({preferences, session}) =>
      preferences.language ?? session.user?.language ?? onDevice,
  );
  const country = useAppSelector(state => state.session.user?.country ?? '');
  const translator = useMemo(() => createTranslator(language), [language]);
  const formatter = useMemo(
    () => createFormatter(translator.t, language, country),
    [translator, language, country],
  );
  return (
    <I18nextProvider i18n={translator}>
      <FormatContext value={formatter}>{children}</FormatContext>
    </I18nextProvider>
  );
}
