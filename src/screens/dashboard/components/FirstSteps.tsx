import {useTranslation} from 'react-i18next';
import {
  Section,
  SettingsGroup,
  SettingsRow,
} from '../../../components/Settings';
import {useShowTab} from '../../../hooks/useAppNavigation';
import {useCatalogSize} from '../../../hooks/useCatalogSize';

export function FirstSteps({
  isVisible,
  hasAccepted,
}: {
  isVisible: boolean;
  hasAccepted: boolean;
}) {
  const {t} = useTranslation();
  const showTab = useShowTab();
  const catalog = useCatalogSize();
  if (!catalog) {
    return null;
  }
  const steps = [
    {
      name: 'visible',
      icon: 'storefront-outline',
      tab: 'Business',
      done: isVisible,
    },
    {
      name: 'publish',
      icon: 'cube-outline',
      tab: 'Catalog',
      done: catalog.published > 0,
    },
    {
      name: 'accept',
      icon: 'receipt-outline',
      tab: 'Requests',
      done: hasAccepted,
    },
    {name: 'fulfil', icon: 'bag-check-outline', tab: 'Requests', done: false},
  ] as const;
  return (
    <Section title={t('dashboard.steps.title')}>
      <SettingsGroup>
        {steps.map(({name, icon, tab, done}) => (
          <SettingsRow
            key={name}
            icon={done ? 'checkmark' : icon}
            tone={done ? 'success' : 'primary'}
            label={t(`dashboard.steps.${name}`)}
            hint={t(
              done ? 'dashboard.steps.done' : `dashboard.steps.${name}Hint`,
            )}
            onPress={() => showTab(tab)}
          />
        ))}
      </SettingsGroup>
    </Section>
  );
}
