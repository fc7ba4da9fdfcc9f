import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {themedStyles} from '../context/lookContext';
import {shadows} from '../theme/theme';
import {Tappable} from './Tappable';

interface Props extends PropsWithChildren {
  /** A card that can be pressed holds no other control. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({onPress, style, children}: Props) {
  const styles = useStyles();
  return onPress ? (
    <Tappable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Tappable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    card: {
      gap: 8,
      padding: 16,
      borderRadius: 16,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
    divider: {height: 1, backgroundColor: colors.track},
  }),
);
