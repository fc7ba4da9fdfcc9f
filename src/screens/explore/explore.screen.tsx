import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {cellOf} from '../../../models/geo/cells';
import {MOST_SORTED} from '../../../models/listings/search';
import {countryName} from '../../../models/regions/regions';
import {queryKeysOf} from '../../../models/search/keys';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {SearchBox} from '../../components/SearchBox';
import {Section} from '../../components/Settings';
import {useAccount} from '../../context/accountContext';
import {useFormat} from '../../context/localeContext';
import {searched} from '../../features/explore/exploreSlice';
import {readPositionIfAllowed} from '../../features/position/positionSlice';
import {useShowTab} from '../../hooks/useAppNavigation';
import {useDebounced} from '../../hooks/useDebounced';
import {useOfferSearch} from '../../hooks/useOfferSearch';
import {useOrigin} from '../../hooks/useOrigin';
import {useAppDispatch} from '../../store';
import {OfferGrid} from './components/OfferGrid';
import {SearchFilters, type Filters} from './components/SearchFilters';

const NO_FILTERS: Filters = {
  category: null,
  promotionsOnly: false,
  cheapestFirst: false,
  wholeCountry: false,
};

export function ExploreScreen() {
  const {t} = useTranslation();
  const {language} = useFormat();
  const dispatch = useAppDispatch();
  const showTab = useShowTab();
  const {country, localCurrency} = useAccount();
  const {point, placeName} = useOrigin();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const sought = useDebounced(text);

  useEffect(() => {
    dispatch(readPositionIfAllowed());
  }, [dispatch]);

  const {wholeCountry, ...narrowing} = filters;
  const results = useOfferSearch({
    ...narrowing,
    within: wholeCountry ? {country} : {cell: cellOf(point)},
    keys: queryKeysOf(sought),
    currency: localCurrency,
  });
  const change = (changes: Partial<Filters>) =>
    setFilters({...filters, ...changes});
  const remember = useCallback(
    () => dispatch(searched(sought)),
    [dispatch, sought],
  );
  const nearby = placeName
    ? t('explore.nearPlace', {place: placeName})
    : t('explore.nearby');

  return (
    <Screen
      title={t('common.tabs.Explore')}
      search={
        <SearchBox
          label={t('explore.search')}
          value={text}
          onChange={setText}
          onSubmitEditing={() => dispatch(searched(text))}
        />
      }>
      <SearchFilters
        filters={filters}
        onChange={change}
        onRecent={text ? undefined : setText}
      />
      <Column grow gap={0}>
        <OfferGrid
          results={results}
          origin={point}
          onOpen={remember}
          header={
            <Section
              title={wholeCountry ? countryName(country, language) : nearby}>
              {results.isCut && (
                <Notice text={t('explore.cut', {max: MOST_SORTED})} />
              )}
            </Section>
          }
          empty={
            <EmptyState
              icon="search"
              title={t('explore.empty')}
              action={{
                label: t('explore.openMap'),
                icon: 'map',
                onPress: () => showTab('Map'),
              }}>
              {!wholeCountry && (
                <Button
                  look="plain"
                  label={t('explore.searchCountry')}
                  onPress={() => change({wholeCountry: true})}
                />
              )}
            </EmptyState>
          }
        />
      </Column>
    </Screen>
  );
}
