import {StyleSheet, View} from 'react-native';
import {useLook} from '../context/lookContext';
import type {Tone} from '../theme/theme';

interface Props {
  label: string;
  /** From 0 to 1; more fills the bar. */
  share: number;
  tone?: Tone;
}

export function ProgressBar({label, share, tone = 'primary'}: Props) {
  const {colors} = useLook();
  const percent = Math.round(Math.min(1, Math.max(0, share || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.track}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors[tone]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: 4},
});
