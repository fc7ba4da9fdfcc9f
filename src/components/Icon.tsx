import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {StyleSheet, View} from 'react-native';
import {useLook} from '../context/lookContext';
import {tint, type ColorName, type Tone} from '../theme/theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
}

/** Decoration only: whatever holds it carries the name for screen readers. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: Props & {color?: ColorName}) {
  const {colors} = useLook();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function IconTile({
  name,
  size = 40,
  tone = 'primary',
}: Props & {tone?: Tone}) {
  const {colors} = useLook();
  const shape = {width: size, height: size, borderRadius: size * 0.3};
  return (
    <View style={[styles.tile, shape, {backgroundColor: tint(colors[tone])}]}>
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
