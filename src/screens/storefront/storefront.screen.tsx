import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {queryKeysOf} from '../../../models/search/keys';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {SearchBox} from '../../components/SearchBox';
import {useAccount} from '../../context/accountContext';
import {useShowTab, type ScreenProps} from '../../hooks/useAppNavigation';
import {useDebounced} from '../../hooks/useDebounced';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOfferSearch} from '../../hooks/useOfferSearch';
import {useOrigin} from '../../hooks/useOrigin';
import {useFavourite, useSupplier} from '../../hooks/useSuppliers';
import {OfferGrid} from '../explore/components/OfferGrid';
import {ContactButtons} from './components/ContactButtons';
import {SupplierFacts} from './components/SupplierFacts';

export function StorefrontScreen({route}: ScreenProps<'Storefront'>) {
  const {t} = useTranslation();
  const {supplierId} = route.params;
  const showTab = useShowTab();
  const online = useIsOnline();
  const account = useAccount();
  const {point} = useOrigin();
  const supplier = useSupplier(supplierId).data;
  const {isFavourite, toggle} = useFavourite(supplierId);
  const [text, setText] = useState('');
  const keys = queryKeysOf(useDebounced(text));
  const searching = keys.length > 0;
  const results = useOfferSearch({
    within: {supplierId},
    keys,
    category: null,
    promotionsOnly: false,
    cheapestFirst: false,
    currency: account.localCurrency,
  });

  if (supplier === null) {
    return (
      <Screen title={t('suppliers.storefront')}>
        <EmptyState
          icon="storefront-outline"
          title={t('suppliers.gone')}
          action={{
            label: t('suppliers.findOthers'),
            onPress: () => showTab('Map'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={supplier?.name ?? t('suppliers.storefront')}
      search={
        <SearchBox
          label={t('suppliers.searchCatalog')}
          value={text}
          onChange={setText}
        />
      }
      actions={
        <IconButton
          icon={isFavourite ? 'heart' : 'heart-outline'}
          color="onFill"
          label={t(
            isFavourite
              ? 'suppliers.favourite.remove'
              : 'suppliers.favourite.add',
          )}
          disabled={!online || supplierId === account.id}
          onPress={toggle}
        />
      }>
      <OfferGrid
        results={results}
        origin={null}
        header={
          supplier && !searching ? (
            <Card>
              <SupplierFacts supplier={supplier} origin={point} />
              <ContactButtons supplier={supplier} />
            </Card>
          ) : null
        }
        empty={
          <EmptyState
            icon="pricetags-outline"
            title={t(
              searching ? 'suppliers.noMatch' : 'suppliers.emptyCatalog',
            )}
            body={t(
              searching
                ? 'suppliers.noMatchBody'
                : 'suppliers.emptyCatalogBody',
            )}
          />
        }
      />
    </Screen>
  );
}
