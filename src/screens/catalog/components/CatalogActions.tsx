import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {Selection} from '../useSelection';

export function CatalogActions({selection}: {selection: Selection}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return selection.ids ? (
    <IconButton
      icon="close"
      color="onFill"
      label={t('priceLists.bulk.end')}
      onPress={selection.end}
    />
  ) : (
    <>
      <IconButton
        icon="checkbox-outline"
        color="onFill"
        label={t('priceLists.bulk.start')}
        onPress={selection.start}
      />
      <IconButton
        icon="share-outline"
        color="onFill"
        label={t('priceLists.export.title')}
        onPress={() => navigate('Export')}
      />
    </>
  );
}
