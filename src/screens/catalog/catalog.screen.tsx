import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CATALOG_FILTERS,
  type CatalogFilter,
} from '../../../models/products/catalogFilter';
import type {Product} from '../../../models/products/product';
import type {NamedAction} from '../../components/ActionMenu';
import {AddButton} from '../../components/AddButton';
import {CardList} from '../../components/CardList';
import {Chip, ChipStrip} from '../../components/Chip';
import {Column} from '../../components/layout';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {SearchBox} from '../../components/SearchBox';
import {useFormat} from '../../context/localeContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTabFilter} from '../../hooks/useTabFilter';
import {CatalogActions} from './components/CatalogActions';
import {CatalogRow} from './components/CatalogRow';
import {EmptyCatalog} from './components/EmptyCatalog';
import {PlanUsage} from './components/PlanUsage';
import {RestockSheet} from './components/RestockSheet';
import {SelectionBar} from './components/SelectionBar';
import {useCatalog} from './useCatalog';
import {useOwnQuotes} from './useOwnQuotes';
import {useSelection} from './useSelection';
import {useAddProduct} from './useUpgradePrompt';

export function CatalogScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const [text, setText] = useState('');
  const [filter, setFilter] = useTabFilter<CatalogFilter>('all', () =>
    setText(''),
  );
  const [restocked, setRestocked] = useState<Product | null>(null);
  const selection = useSelection();
  const quoteOf = useOwnQuotes();
  const {shown, all, counts, showMore} = useCatalog(
    filter,
    useDeferredValue(text),
    selection.ids !== null,
  );

  const add: NamedAction = {
    icon: 'cube-outline',
    label: t('products.add'),
    onPress: useAddProduct(),
  };
  const importList: NamedAction = {
    icon: 'document-attach-outline',
    label: t('priceLists.import.title'),
    onPress: () => navigate('ImportPriceList'),
  };

  const isNarrowed = text !== '' || filter !== 'all';
  function showAll() {
    setText('');
    setFilter('all');
  }

  return (
    <Screen
      title={t('common.tabs.Catalog')}
      actions={<CatalogActions selection={selection} />}
      footer={
        selection.ids && (
          <SelectionBar
            selection={selection}
            all={all}
            shown={shown.data ?? []}
          />
        )
      }
      search={
        <SearchBox
          label={t('priceLists.catalog.search')}
          value={text}
          onChange={setText}
        />
      }>
      {(isNarrowed || shown.data?.length !== 0) && (
        <ChipStrip first>
          {CATALOG_FILTERS.map(each => (
            <Chip
              key={each}
              role="radio"
              label={t(`priceLists.catalog.filters.${each}`)}
              count={counts && format.number(counts[each])}
              chosen={each === filter}
              onPress={() => setFilter(each)}
            />
          ))}
        </ChipStrip>
      )}
      <Column grow gap={0}>
        <Loaded from={shown}>
          {products => (
            <CardList
              key={filter}
              data={products}
              renderItem={({item}) => (
                <CatalogRow
                  product={item}
                  quoteOf={quoteOf}
                  ticked={selection.ids?.has(item.id)}
                  onTick={selection.tick}
                  onRestock={setRestocked}
                />
              )}
              ListHeaderComponent={<PlanUsage count={counts?.all} />}
              ListEmptyComponent={
                <EmptyCatalog
                  add={add}
                  importList={importList}
                  onShowAll={isNarrowed ? showAll : undefined}
                />
              }
              onEndReached={showMore}
            />
          )}
        </Loaded>
      </Column>
      {!selection.ids && (
        <AddButton
          label={t('priceLists.catalog.add')}
          actions={[importList, add]}
        />
      )}
      {restocked && (
        <RestockSheet product={restocked} onClose={() => setRestocked(null)} />
      )}
    </Screen>
  );
}
