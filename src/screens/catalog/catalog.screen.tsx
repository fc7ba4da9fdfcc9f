import {useTranslation} from 'react-i18next';
import {AddButton} from '../../components/AddButton';
import {Screen} from '../../components/Screen';
import {useAppNavigation} from '../../hooks/useAppNavigation';

export function CatalogScreen() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <Screen title={t('common.tabs.Catalog')}>
      <AddButton
        label={t('products.add')}
        onPress={() => navigate('ProductEditor')}
      />
    </Screen>
  );
}
