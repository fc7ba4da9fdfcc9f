import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {OfferSearch} from '../../../../models/listings/search';
import {CATEGORIES} from '../../../../models/products/category';
import {Chip, ChipStrip} from '../../../components/Chip';
import type {IconName} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {recentCleared} from '../../../features/explore/exploreSlice';
import {useAppDispatch, useAppSelector} from '../../../store';

export type Filters = Pick<
  OfferSearch,
  'category' | 'promotionsOnly' | 'cheapestFirst'
> & {wholeCountry: boolean};

interface Props {
  filters: Filters;
  onChange(changes: Partial<Filters>): void;
  /** Given while the search box is empty, which shows the recent searches. */
  onRecent?(text: string): void;
}

export function SearchFilters({filters, onChange, onRecent}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const recent = useAppSelector(state => state.explore.recent);

  const switchFor = (
    name: Exclude<keyof Filters, 'category'>,
    icon: IconName,
    label: string,
  ) => (
    <Chip
      role="checkbox"
      icon={icon}
      label={label}
      chosen={filters[name]}
      onPress={() => onChange({[name]: !filters[name]})}
    />
  );

  return (
    <View style={styles.filters}>
      {onRecent && recent.length > 0 && (
        <ChipStrip>
          {recent.map(text => (
            <Chip
              key={text}
              icon="time-outline"
              label={text}
              onPress={() => onRecent(text)}
            />
          ))}
          <IconButton
            icon="close"
            label={t('explore.clearRecent')}
            onPress={() => dispatch(recentCleared())}
          />
        </ChipStrip>
      )}
      <ChipStrip>
        {[null, ...CATEGORIES].map(category => (
          <Chip
            key={category}
            role="radio"
            label={t(category ? `common.categories.${category}` : 'common.all')}
            chosen={filters.category === category}
            onPress={() => onChange({category})}
          />
        ))}
      </ChipStrip>
      <ChipStrip>
        {switchFor(
          'cheapestFirst',
          'trending-down',
          t('explore.cheapestFirst'),
        )}
        {switchFor('promotionsOnly', 'pricetag-outline', t('explore.offers'))}
        {switchFor('wholeCountry', 'earth', t('explore.wholeCountry'))}
      </ChipStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {paddingTop: 8},
});
