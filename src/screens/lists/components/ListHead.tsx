import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PriceMove} from '../../../../models/lists/prices';
import {Column} from '../../../components/layout';
import {SendButton} from '../../../components/SendButton';
import type {ListView} from '../../../features/lists/listViews';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {PriceNotice} from './PriceNotice';

/** Above the items: the two ways to buy them, and any news of their prices. */
export function ListHead({
  view: {list, items},
  moves,
}: {
  view: ListView;
  moves: PriceMove[];
}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const listId = list.id;
  const review = {
    label: t('lists.review.open'),
    onPress: () => navigate('ListReview', {listId}),
  };
  return (
    <Column style={styles.head}>
      <SendButton
        icon="sparkles"
        label={t('lists.bestBasket')}
        onPress={() => navigate('BestBasket', {listId})}
        second={items.some(item => item.link) ? review : undefined}
      />
      {moves.length > 0 && <PriceNotice list={list} moves={moves} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  head: {paddingBottom: 12},
});
