import Big from 'big.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Range} from '../../models/fields';
import {parseTypedNumber} from '../../models/money/typedNumber';
import {useFormat} from '../context/localeContext';
import {IconButton} from './IconButton';
import {TextField, type TextFieldProps} from './TextField';

interface Props extends TextFieldProps {
  range: Range;
  places?: number;
}

/** A number that can be typed, or stepped by one. */
export function QuantityField({range, places = 0, ...field}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const typed = parseTypedNumber(field.value, format.decimalSign, places);

  function stepButton(step: 1 | -1) {
    const next = Big(typed.value ?? 0).plus(step);
    return (
      <IconButton
        icon={step > 0 ? 'add' : 'remove'}
        color="primary"
        label={t(step > 0 ? 'common.increase' : 'common.decrease', {
          name: field.label,
        })}
        disabled={next.lt(range.min) || next.gt(range.max)}
        onPress={() => field.onChange(format.editable(next.toFixed()))}
      />
    );
  }

  return (
    <TextField
      inputMode={places > 0 ? 'decimal' : 'numeric'}
      selectTextOnFocus
      {...field}
      before={stepButton(-1)}
      after={stepButton(1)}
      style={styles.number}
    />
  );
}

const styles = StyleSheet.create({
  number: {textAlign: 'center', fontWeight: '800', paddingHorizontal: 0},
});
