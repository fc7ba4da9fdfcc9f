import {StyleSheet, View, type ViewProps} from 'react-native';
import {themedStyles} from '../context/lookContext';
import {shadows} from '../theme/theme';

/** Totals and their action, floating over the foot of a list. */
export function FloatingBar({style, ...props}: ViewProps) {
  return <View {...props} style={[useStyles().bar, style]} />;
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      left: 20,
      right: 20,
      bottom: 16,
      gap: 8,
      paddingHorizontal: 16,
      paddingVertical: 12,
      borderRadius: 28,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
  }),
);
