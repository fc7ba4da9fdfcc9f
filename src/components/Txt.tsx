import {StyleSheet, Text, type TextProps} from 'react-native';
import {useLook} from '../context/lookContext';
import type {ColorName} from '../theme/theme';
import {longAmounts, typography, type TextKind} from '../theme/typography';

const LONG_AMOUNT = /\d[^ ]{12,}\d/;

interface Props extends TextProps {
  kind?: TextKind;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the free width of its row. */
  grow?: boolean;
  struck?: boolean;
}

export function Txt({
  kind = 'body',
  color = 'text',
  align,
  grow,
  struck,
  style,
  ...props
}: Props) {
  const {colors} = useLook();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[kind],
        typeof props.children === 'string' &&
          LONG_AMOUNT.test(props.children) &&
          longAmounts[kind],
        {color: colors[color], textAlign: align},
        grow ? styles.grow : styles.wrap,
        struck && styles.struck,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  grow: {flex: 1},
  wrap: {flexShrink: 1},
  struck: {textDecorationLine: 'line-through'},
});
