import {StyleSheet, View, type ViewProps} from 'react-native';

interface ColumnProps extends ViewProps {
  gap?: number;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes its children to the two ends. */
  spread?: boolean;
  top?: boolean;
}

export const Column = ({gap = 12, grow, style, ...props}: ColumnProps) => (
  <View {...props} style={[{gap}, grow && styles.grow, style]} />
);

export const Row = ({
  gap = 8,
  wrap,
  spread,
  top,
  style,
  ...props
}: RowProps) => (
  <Column
    {...props}
    gap={gap}
    style={[
      styles.row,
      wrap && styles.wrap,
      spread && styles.spread,
      top && styles.top,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  grow: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
  top: {alignItems: 'flex-start'},
});
