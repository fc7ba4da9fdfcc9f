import {StyleSheet, View} from 'react-native';
import {themedStyles} from '../context/lookContext';
import {Txt} from './Txt';

const MOST_SHOWN = 99;

/** On the corner of an icon, whose control says the count to screen readers. */
export function CountBubble({count}: {count: number}) {
  const styles = useStyles();
  return (
    count > 0 && (
      <View aria-hidden style={styles.bubble}>
        <Txt kind="badge" color="onFill" allowFontScaling={false}>
          {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
        </Txt>
      </View>
    )
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    bubble: {
      position: 'absolute',
      top: 0,
      right: 0,
      minWidth: 18,
      height: 18,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 4,
      borderRadius: 9,
      backgroundColor: colors.dangerFill,
    },
  }),
);
