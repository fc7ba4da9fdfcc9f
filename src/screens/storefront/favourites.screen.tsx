import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useSuppliersQuery} from '../../features/suppliers/suppliersApi';
import {useShowTab, type ScreenProps} from '../../hooks/useAppNavigation';
import {bothLoaded, useLoadable} from '../../hooks/useLoadable';
import {useOrigin} from '../../hooks/useOrigin';
import {useFavouriteIds} from '../../hooks/useSuppliers';
import {SupplierFacts} from './components/SupplierFacts';

export function FavouritesScreen({navigation}: ScreenProps<'Favourites'>) {
  const {t} = useTranslation();
  const showTab = useShowTab();
  const {point} = useOrigin();
  const ids = useFavouriteIds();
  const favourites = bothLoaded(
    ids,
    useLoadable(useSuppliersQuery(ids.data ?? skipToken), 'favouriteSuppliers'),
  );
  return (
    <Screen title={t('accounts.profile.favourites')}>
      <Loaded from={favourites}>
        {([, suppliers]) => (
          <CardList
            data={suppliers}
            renderItem={({item}) => (
              <Card
                onPress={() =>
                  navigation.navigate('Storefront', {supplierId: item.id})
                }>
                <SupplierFacts supplier={item} origin={point} />
              </Card>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="heart-outline"
                title={t('suppliers.favourite.empty')}
                body={t('suppliers.favourite.emptyBody')}
                action={{
                  label: t('suppliers.favourite.find'),
                  onPress: () => showTab('Map'),
                }}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
