import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../../theme/theme';

/** Undoes the screen's gutters, for a part that brings its own. */
export const EdgeToEdge = ({children}: PropsWithChildren) => (
  <View style={styles.wide}>{children}</View>
);

const styles = StyleSheet.create({wide: {marginHorizontal: -GUTTER}});
