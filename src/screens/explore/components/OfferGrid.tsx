import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import type {Point} from '../../../../models/geo/point';
import type {Offer} from '../../../../models/listings/offer';
import {CardList} from '../../../components/CardList';
import {Column} from '../../../components/layout';
import {Loaded} from '../../../components/Loaded';
import {OldRateNote} from '../../../components/OldRateNote';
import {useLook} from '../../../context/lookContext';
import {offerOpened} from '../../../features/explore/exploreSlice';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {OfferResults} from '../../../hooks/useOfferSearch';
import {useAppDispatch} from '../../../store';
import {FLOATING_CLEARANCE, MAX_CONTENT_WIDTH} from '../../../theme/theme';
import {CompareTray} from '../../compare/components/CompareTray';
import {GridSkeleton} from '../skeleton';
import {OfferCard} from './OfferCard';

/** Two fit the narrowest phone, and one once its text is enlarged. */
const NARROWEST_CARD = 150;

interface Props {
  results: OfferResults;
  origin: Point | null;
  header: ReactElement | null;
  empty: ReactElement;
  onOpen?(): void;
}

export function OfferGrid({results, origin, header, empty, onOpen}: Props) {
  const {t} = useTranslation();
  const {colors} = useLook();
  const dispatch = useAppDispatch();
  const {push} = useAppNavigation();
  const {width, fontScale} = useWindowDimensions();
  const [refreshing, setRefreshing] = useState(false);
  const fitting = Math.floor(
    Math.min(width, MAX_CONTENT_WIDTH) / (NARROWEST_CARD * fontScale),
  );

  const open = useCallback(
    (offer: Offer) => {
      onOpen?.();
      dispatch(offerOpened(offer));
      push('ProductDetail', {productId: offer.id});
    },
    [onOpen, dispatch, push],
  );

  async function refresh() {
    setRefreshing(true);
    await results.refresh();
    setRefreshing(false);
  }

  const grid = (
    <Loaded from={results} skeleton={<GridSkeleton />}>
      {offers => (
        <CardList
          key={results.key}
          data={offers}
          numColumns={Math.max(1, fitting)}
          renderItem={({item}) => (
            <OfferCard
              offer={item}
              now={results.now}
              origin={origin}
              onOpen={open}
            />
          )}
          ItemSeparatorComponent={null}
          ListHeaderComponent={
            <Column gap={8}>
              {header}
              <OldRateNote offers={offers} now={results.now} />
            </Column>
          }
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={empty}
          ListFooterComponent={
            results.loadingMore ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.primary}
              />
            ) : null
          }
          onEndReached={results.showMore}
          refreshing={refreshing}
          onRefresh={refresh}
          contentContainerStyle={styles.grid}
        />
      )}
    </Loaded>
  );
  return (
    <>
      {results.data ? (
        grid
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.unloaded}>
          <Column style={styles.loneHeader}>{header}</Column>
          {grid}
        </ScrollView>
      )}
      <CompareTray />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {paddingHorizontal: 10, paddingBottom: FLOATING_CLEARANCE},
  header: {padding: 6, paddingTop: 10},
  unloaded: {paddingBottom: FLOATING_CLEARANCE},
  loneHeader: {paddingHorizontal: 16, paddingTop: 10},
});
