import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../models/map/viewport';

/** Fills its parent, and draws its content once it has a size. */
export function Measured({children}: {children(size: Size): ReactNode}) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={styles.fill}
      onLayout={({
        nativeEvent: {
          layout: {width, height},
        },
      }) => {
        // A screen that lies behind another can measure nothing.
        if (width > 0 && height > 0) {
          setSize({width, height});
        }
      }}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
