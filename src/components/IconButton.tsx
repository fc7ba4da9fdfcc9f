import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color = 'muted',
  disabled,
}: Props) => (
  <Tappable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={styles.button}>
    <Icon name={icon} size={22} color={color} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
