import type {PropsWithChildren} from 'react';
import {Modal, Platform, StyleSheet, View} from 'react-native';

interface Props extends PropsWithChildren {
  label: string;
  onDismiss(): void;
}

/**
 * Covers the screen or the sheet. On iOS it is a plain view: a native modal
 * that opens or closes together with a sheet is left stuck over the app.
 */
export const DialogLayer = ({label, onDismiss, children}: Props) =>
  Platform.OS === 'ios' ? (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={styles.cover}>
      {children}
    </View>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}>
      {children}
    </Modal>
  );

const styles = StyleSheet.create({
  cover: {position: 'absolute', inset: 0, zIndex: 2},
});
