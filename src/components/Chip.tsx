import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {themedStyles} from '../context/lookContext';
import {GUTTER} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Row} from './layout';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

interface Props {
  label: string;
  onPress(): void;
  /** `radio` is one of a set, `checkbox` a filter that is on or off. */
  role?: 'button' | 'radio' | 'checkbox';
  chosen?: boolean;
  icon?: IconName;
  count?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  chosen = false,
  icon,
  count,
}: Props) {
  const styles = useStyles();
  const ink = chosen ? 'onFill' : 'text';
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      aria-label={count ? `${label} (${count})` : label}
      onPress={() => onPress()}
      style={styles.target}>
      <Row gap={6} style={[styles.chip, chosen && styles.chosen]}>
        {icon && (
          <Icon name={icon} size={15} color={chosen ? ink : 'primary'} />
        )}
        <Txt kind="caption" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Txt>
        {!!count && (
          <Txt
            kind="badge"
            color={chosen ? ink : 'primary'}
            style={styles.count}>
            {count}
          </Txt>
        )}
      </Row>
    </Tappable>
  );
}

/** One line of chips that scrolls from edge to edge of the screen. `first` is right under the header. */
export function ChipStrip({
  first,
  children,
}: PropsWithChildren<{first?: boolean}>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, first && styles.first]}
      contentContainerStyle={styles.stripContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    target: {justifyContent: 'center', maxWidth: 280},
    chip: {
      minHeight: 36,
      paddingHorizontal: 14,
      borderRadius: 20,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    chosen: {
      backgroundColor: colors.primaryFill,
      borderColor: colors.primaryFill,
    },
    label: {fontWeight: '700'},
    count: {flexShrink: 0},
    strip: {flexGrow: 0, flexShrink: 0},
    first: {marginTop: 8},
    stripContent: {gap: 8, paddingHorizontal: GUTTER},
  }),
);
