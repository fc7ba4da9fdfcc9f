import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';

interface Props {
  label: string;
  ticked: boolean;
  onChange(ticked: boolean): void;
}

/** A checkbox whose target is the whole left edge of its row. */
export const Tick = ({label, ticked, onChange}: Props) => (
  <Tappable
    role="checkbox"
    aria-label={label}
    aria-checked={ticked}
    onPress={() => onChange(!ticked)}
    style={styles.tick}>
    <Icon
      name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
      size={28}
      color={ticked ? 'success' : 'muted'}
    />
  </Tappable>
);

const styles = StyleSheet.create({
  tick: {
    width: 52,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
