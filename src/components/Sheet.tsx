import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../context/lookContext';
import {IconButton} from './IconButton';
import {Column, Row} from './layout';
import {OverlayHost} from './overlays/OverlayHost';
import {useAskToDiscard} from './overlays/useAskToDiscard';
import {Txt} from './Txt';

const PADDING = 24;

// While a modal fades out, iOS drops the sheet or picker that opens next.
const ANIMATION = Platform.OS === 'ios' ? 'none' : 'fade';

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** It holds typed text, so closing asks first. */
  unsaved?: boolean;
  footer?: ReactNode;
}

/** For a short task. It is open for as long as it is mounted. */
export function Sheet({title, onClose, unsaved, footer, children}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const askToDiscard = useAskToDiscard();

  async function close() {
    if (!unsaved || (await askToDiscard())) {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION}
      aria-label={title}
      onRequestClose={close}>
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <View
            style={[
              styles.sheet,
              {
                marginTop: insets.top + PADDING,
                paddingBottom: insets.bottom + 12,
              },
            ]}>
            <View style={styles.handle} />
            <Row style={styles.head}>
              <Txt kind="title" role="heading" numberOfLines={2} grow>
                {title}
              </Txt>
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={close}
              />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {!!footer && (
              <Column gap={8} style={styles.footer}>
                {footer}
              </Column>
            )}
          </View>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={close}
            style={styles.outside}
          />
        </KeyboardAvoidingView>
        <OverlayHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
    outside: {position: 'absolute', width: '100%', height: '100%'},
    sheet: {
      zIndex: 1,
      flexShrink: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: 560,
      borderTopLeftRadius: 30,
      borderTopRightRadius: 30,
      backgroundColor: colors.card,
    },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginVertical: 10,
      borderRadius: 2,
      backgroundColor: colors.inputBorder,
    },
    head: {paddingLeft: PADDING, paddingRight: 12},
    content: {
      gap: 16,
      paddingHorizontal: PADDING,
      paddingTop: 8,
      paddingBottom: 12,
    },
    footer: {paddingHorizontal: PADDING, paddingVertical: 8},
  }),
);
