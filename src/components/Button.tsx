import {ActivityIndicator, StyleSheet} from 'react-native';
import {useLook} from '../context/lookContext';
import {tint} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** For screen readers, where the label alone doesn't say which one it is. */
  spokenLabel?: string;
  icon?: IconName;
  look?: 'filled' | 'tinted' | 'plain';
  tone?: 'primary' | 'danger';
  small?: boolean;
  /** Shares its row, and drops to a line of its own if the row wraps. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  spokenLabel = label,
  icon,
  look = 'filled',
  tone = 'primary',
  small,
  grow,
  busy,
  disabled,
}: ButtonProps) {
  const {colors} = useLook();
  const ink = look === 'filled' ? 'onFill' : tone;
  const backgroundColor = {
    filled: colors[`${tone}Fill`],
    tinted: tint(colors[tone]),
    plain: undefined,
  }[look];
  return (
    <Tappable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        small ? styles.small : styles.large,
        grow && styles.grow,
        {backgroundColor},
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={small ? 18 : 20} />
      )}
      <Txt kind={small ? 'name' : 'heading'} color={ink} align="center">
        {label}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingVertical: 8,
    borderRadius: 12,
  },
  large: {minHeight: 54, paddingHorizontal: 16},
  small: {paddingHorizontal: 12},
  grow: {flexGrow: 1, flexShrink: 1},
});
