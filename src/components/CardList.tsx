import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {FLOATING_CLEARANCE, GUTTER} from '../theme/theme';

const Gap = () => <View style={styles.gap} />;
const idOf = ({id}: {id: string}) => id;

// By default the list holds its place, which would hide a new first row.
const SHOW_NEW_ROWS = {disabled: true};

/** A long list of cards, of which only those in view are drawn. */
export const CardList = <Item extends {id: string}>(
  props: FlashListProps<Item>,
) => (
  <FlashList
    keyExtractor={idOf}
    ItemSeparatorComponent={Gap}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={SHOW_NEW_ROWS}
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  gap: {height: 12},
  content: {
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: FLOATING_CLEARANCE,
  },
});
