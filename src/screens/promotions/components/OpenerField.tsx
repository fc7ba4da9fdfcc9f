import {Keyboard, StyleSheet} from 'react-native';
import {FieldFrame, type FieldProps} from '../../../components/FieldFrame';
import {Icon, type IconName} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';

interface Props extends FieldProps {
  text: string;
  icon: IconName;
  open: boolean;
  onToggle(open: boolean): void;
}

/** A field whose value is chosen in a picker that it opens. */
export const OpenerField = ({text, icon, open, onToggle, ...frame}: Props) => (
  <FieldFrame {...frame} focused={open}>
    <Tappable
      aria-label={`${frame.label}: ${text}`}
      aria-expanded={open}
      onPress={() => {
        Keyboard.dismiss();
        onToggle(!open);
      }}
      style={styles.face}>
      <Txt grow>{text}</Txt>
      <Icon name={icon} color="primary" />
    </Tappable>
  </FieldFrame>
);

const styles = StyleSheet.create({
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 14,
  },
});
