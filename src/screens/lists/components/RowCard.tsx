import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';

/** A card whose controls sit side by side and reach its edges. */
export const RowCard = ({children}: PropsWithChildren) => (
  <Card style={styles.card}>{children}</Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    minHeight: 52,
    padding: 0,
  },
});
