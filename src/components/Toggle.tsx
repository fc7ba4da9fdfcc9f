import {StyleSheet, View} from 'react-native';
import {themedStyles} from '../context/lookContext';
import {Column} from './layout';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  hint?: string;
  /** Shows the switch alone; screen readers still get the label. */
  bare?: boolean;
  disabled?: boolean;
}

/** The whole row is the target, which the platform's switch doesn't offer. */
export function Toggle({label, value, onChange, hint, bare, disabled}: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      {!bare && (
        <Column gap={2} grow>
          <Txt kind="strong">{label}</Txt>
          {!!hint && (
            <Txt kind="caption" color="muted">
              {hint}
            </Txt>
          )}
        </Column>
      )}
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12},
    track: {
      width: 48,
      padding: 3,
      borderRadius: 14,
      backgroundColor: colors.inputBorder,
    },
    on: {alignItems: 'flex-end', backgroundColor: colors.primaryFill},
    thumb: {
      width: 22,
      height: 22,
      borderRadius: 11,
      backgroundColor: colors.onFill,
    },
  }),
);
