import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {BareInput, type BareInputProps} from './BareInput';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {Txt} from './Txt';

export interface TextFieldProps
  extends FieldProps, Omit<BareInputProps, 'onChange' | 'onBlur' | 'onFocus'> {
  value: string;
  onChange(text: string): void;
  onBlur?(): void;
  /** A unit or currency, shown after the text. */
  suffix?: string;
  before?: ReactNode;
  after?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  grow,
  onChange,
  onBlur,
  suffix,
  before,
  after,
  style,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{label, hint, error, grow, focused}}>
      {before}
      <BareInput
        aria-label={label}
        {...input}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[input.multiline && styles.multiline, style]}
      />
      {!!suffix && (
        <Txt kind="name" color="muted" style={styles.suffix}>
          {suffix}
        </Txt>
      )}
      {after}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {minHeight: 92, paddingVertical: 14, textAlignVertical: 'top'},
  suffix: {flexShrink: 0, paddingRight: 14},
});
