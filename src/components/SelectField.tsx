import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, StyleSheet} from 'react-native';
import {themedStyles} from '../context/lookContext';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {Icon} from './Icon';
import {Column, Row} from './layout';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

export interface SelectFieldProps<Value extends string> extends FieldProps {
  value: Value | '';
  onChange(value: Value): void;
  /** `short` stands for the label in the closed field. */
  options: readonly {value: Value; label: string; short?: string}[];
}

/**
 * The platform's picker behind the app's own field. On iOS it is a wheel that
 * unfolds; elsewhere it lies unseen over the field and opens its own list.
 */
export function SelectField<Value extends string>({
  value,
  onChange,
  options,
  ...frame
}: SelectFieldProps<Value>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [active, setActive] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.short ?? chosen?.label ?? t('common.choose');
  const spoken = `${frame.label}: ${shown}`;

  const face = (
    <Row aria-hidden style={styles.face}>
      <Txt
        grow
        numberOfLines={1}
        color={chosen ? 'text' : 'muted'}
        style={styles.text}>
        {shown}
      </Txt>
      <Icon name="chevron-down" size={18} color="muted" />
    </Row>
  );

  const picker = (
    <Picker<Value | ''>
      // TalkBack reads the label in place of the chosen option.
      accessibilityLabel={Platform.OS === 'android' ? spoken : frame.label}
      prompt={frame.label}
      selectedValue={value}
      onValueChange={picked => {
        const option = options.find(each => each.value === picked);
        if (option) {
          onChange(option.value);
        }
      }}
      onFocus={() => setActive(true)}
      onBlur={() => setActive(false)}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.unseen}>
      {!chosen && <Picker.Item value="" label={shown} />}
      {options.map(option => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
        />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...frame} focused={active}>
      <Column gap={0} grow>
        {isWheel ? (
          <Tappable
            aria-label={spoken}
            aria-expanded={active}
            onPress={() => {
              Keyboard.dismiss();
              setActive(!active);
            }}>
            {face}
          </Tappable>
        ) : (
          face
        )}
        {(active || !isWheel) && picker}
      </Column>
    </FieldFrame>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    face: {minHeight: 54, paddingHorizontal: 14},
    text: {fontSize: 16},
    wheelItem: {color: colors.text, fontSize: 17},
    // Screen readers pass over a view with no opacity at all.
    unseen: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      opacity: 0.002,
    },
  }),
);
