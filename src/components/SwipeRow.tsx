import {useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {themedStyles} from '../context/lookContext';
import type {NamedAction} from './ActionMenu';
import {Icon} from './Icon';
import {Row} from './layout';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

/** A shortcut only: the same actions must be reachable without the gesture. */
export function SwipeRow({
  actions,
  children,
}: PropsWithChildren<{actions: NamedAction[]}>) {
  const styles = useStyles();
  // A row that is being swiped takes no press when it is let go.
  const [swiped, setSwiped] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableWillClose={() => setSwiped(false)}
      renderRightActions={(_progress, _translation, row) => (
        <Row aria-hidden style={styles.actions}>
          {actions.map(action => (
            <Tappable
              key={action.label}
              tabIndex={-1}
              onPress={() => {
                row.close();
                action.onPress();
              }}
              style={[styles.action, action.danger && styles.danger]}>
              <Icon name={action.icon} color="onFill" />
              <Txt kind="badge" color="onFill" maxFontSizeMultiplier={1.2}>
                {action.label}
              </Txt>
            </Tappable>
          ))}
        </Row>
      )}>
      <View style={swiped && styles.swiped}>{children}</View>
    </Swipeable>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    actions: {alignItems: 'stretch', padding: 1, paddingLeft: 8},
    action: {
      minWidth: 72,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      paddingHorizontal: 8,
      borderRadius: 16,
      backgroundColor: colors.primaryFill,
    },
    swiped: {pointerEvents: 'none'},
    danger: {backgroundColor: colors.dangerFill},
  }),
);
