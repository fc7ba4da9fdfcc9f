import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {themedStyles} from '../context/lookContext';
import {Column} from './layout';
import {Txt} from './Txt';
import {useSpoken} from './useSpoken';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Takes an equal share of its row. */
  grow?: boolean;
}

/** The label above an input, its box, and the error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  grow,
  focused,
  children,
}: PropsWithChildren<FieldProps & {focused?: boolean}>) {
  const styles = useStyles();
  useSpoken(error);
  return (
    <Column gap={6} grow={grow}>
      <Txt kind="label" color="muted" aria-hidden>
        {label}
      </Txt>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}>
        {children}
      </View>
      {error ? (
        <Txt kind="caption" color="danger" role="alert">
          {error}
        </Txt>
      ) : (
        !!hint && (
          <Txt kind="caption" color="muted">
            {hint}
          </Txt>
        )
      )}
    </Column>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 56,
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.card,
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    invalid: {borderColor: colors.danger},
  }),
);
