import {useTranslation} from 'react-i18next';
import {LANGUAGES, type Language} from '../../../../models/regions/regions';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/layout';
import {Section} from '../../../components/Settings';
import {useFormat} from '../../../context/localeContext';
import {useUpdateProfileMutation} from '../../../features/accounts/accountsApi';
import {
  preferred,
  THEME_CHOICES,
} from '../../../features/preferences/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../../store';

export function Appearance() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const shownLanguage = useFormat().language;
  const shownTheme = useAppSelector(state => state.preferences.theme);
  const [updateProfile] = useUpdateProfileMutation();

  // The device keeps the choice; the profile's copy only starts off a new phone.
  function chooseLanguage(language: Language) {
    dispatch(preferred({language}));
    updateProfile({language});
  }

  return (
    <>
      <Section title={t('accounts.language')}>
        <Row wrap role="radiogroup" aria-label={t('accounts.language')}>
          {LANGUAGES.map(language => (
            <Chip
              key={language}
              role="radio"
              label={t(`accounts.languages.${language}`)}
              chosen={language === shownLanguage}
              onPress={() => chooseLanguage(language)}
            />
          ))}
        </Row>
      </Section>
      <Section title={t('accounts.theme')}>
        <Row wrap role="radiogroup" aria-label={t('accounts.theme')}>
          {THEME_CHOICES.map(theme => (
            <Chip
              key={theme}
              role="radio"
              label={t(`accounts.themes.${theme}`)}
              chosen={theme === shownTheme}
              onPress={() => dispatch(preferred({theme}))}
            />
          ))}
        </Row>
      </Section>
    </>
  );
}
