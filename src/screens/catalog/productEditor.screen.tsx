import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {LoadedScreen} from '../../components/LoadedScreen';
import {Screen} from '../../components/Screen';
import {useProductQuery} from '../../features/products/productsApi';
import type {ScreenProps} from '../../hooks/useAppNavigation';
import {bothLoaded, useLoadable} from '../../hooks/useLoadable';
import {useOwnBusiness} from '../../hooks/useSuppliers';
import {ProductForm} from './components/ProductForm';

export function ProductEditorScreen({
  navigation,
  route,
}: ScreenProps<'ProductEditor'>) {
  const {t} = useTranslation();
  const productId = route.params?.productId;
  const known = useLoadable(useProductQuery(productId ?? skipToken));
  const editable = bothLoaded(
    productId ? known : {...known, data: null},
    useOwnBusiness(),
  );
  const title = t(productId ? 'products.editTitle' : 'products.newTitle');

  // The form goes first, or it would ask about its unsaved edits.
  const [deleted, setDeleted] = useState(false);
  useEffect(
    () => (deleted ? navigation.goBack() : undefined),
    [deleted, navigation],
  );

  return (
    <LoadedScreen title={title} from={editable}>
      {([product, supplier]) =>
        deleted || (productId && !product) ? (
          <Screen title={title}>
            <EmptyState
              icon="trash-outline"
              title={t('products.gone')}
              action={{label: t('common.close'), onPress: navigation.goBack}}
            />
          </Screen>
        ) : (
          <ProductForm
            title={title}
            product={product}
            supplier={supplier}
            onDeleted={() => setDeleted(true)}
          />
        )
      }
    </LoadedScreen>
  );
}
