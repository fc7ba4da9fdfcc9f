import type {ComponentProps, ComponentRef, Ref} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useLook} from '../context/lookContext';

export type InputHandle = ComponentRef<typeof TextInput>;

export type BareInputProps = ComponentProps<typeof TextInput> & {
  ref?: Ref<InputHandle>;
};

/** A themed text input with no box. Whatever holds it shows the focus. */
export function BareInput({style, ...props}: BareInputProps) {
  const {colors, dark} = useLook();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, {color: colors.text}, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 14,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
