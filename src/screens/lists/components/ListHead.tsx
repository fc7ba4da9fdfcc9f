import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column} from '../../../components/layout';
import {SendButton} from '../../../components/SendButton';
import type {ListView} from '../../../features/lists/listViews';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

/** Above the items: the two ways to buy them. */
export function ListHead({view: {list, items}}: {view: ListView}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const listId = list.id;
  const review = {
    small: true,
    label: t('lists.review.open'),
    onPress: () => navigate('ListReview', {listId}),
  };
  return (
    <Column style={styles.head}>
      <SendButton
        small
        icon="sparkles"
        label={t('lists.bestBasket')}
        onPress={() => navigate('BestBasket', {listId})}
        second={items.some(item => item.link) ? review : undefined}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  head: {paddingBottom: 12},
});
