import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SECOND} from '../../../models/time';
import {themedStyles, useLook} from '../../context/lookContext';
import {GUTTER, shadows} from '../../theme/theme';
import {Button} from '../Button';
import {Row} from '../layout';
import {Txt} from '../Txt';
import type {ToastMessage} from './overlayContext';

/** Clears the tabs, and an add button or a floating bar above them. */
const LIFT = 156;

interface Props {
  message: ToastMessage;
  onHide(): void;
}

export function ToastCard({message, onHide}: Props) {
  const {text, tone = 'success', action} = message;
  const {colors} = useLook();
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const needsTime = message.action || message.tone === 'danger';
    const timer = setTimeout(onHide, (needsTime ? 8 : 3) * SECOND);
    return () => clearTimeout(timer);
  }, [message, onHide]);

  return (
    <View
      style={[
        styles.place,
        !action && styles.untouchable,
        {bottom: useSafeAreaInsets().bottom + LIFT},
      ]}>
      <KeyboardStickyView offset={{opened: LIFT / 2}}>
        <Row
          role="status"
          style={[styles.toast, {borderLeftColor: colors[tone]}]}>
          <Txt kind="name" grow style={styles.text}>
            {text}
          </Txt>
          {action && (
            <Button
              small
              look="plain"
              label={action.label}
              onPress={() => {
                onHide();
                action.onPress();
              }}
            />
          )}
        </Row>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    place: {
      position: 'absolute',
      alignSelf: 'center',
      width: '100%',
      maxWidth: 440,
      paddingHorizontal: GUTTER,
    },
    untouchable: {pointerEvents: 'none'},
    toast: {
      minHeight: 52,
      paddingLeft: 14,
      paddingRight: 6,
      borderRadius: 16,
      borderWidth: 1,
      borderLeftWidth: 5,
      borderColor: colors.inputBorder,
      backgroundColor: colors.raised,
      boxShadow: shadows.floating,
    },
    text: {paddingVertical: 12, fontWeight: '600'},
  }),
);
