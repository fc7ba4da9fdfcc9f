import {useState} from 'react';
import type {Day} from '../../../../models/time';
import type {FieldProps} from '../../../components/FieldFrame';
import {Column} from '../../../components/layout';
import {useFormat} from '../../../context/localeContext';
import {useLook} from '../../../context/lookContext';
import {useServices} from '../../../context/servicesContext';
import {OpenerField} from './OpenerField';

interface Props extends FieldProps {
  value: Day;
  earliest: Day;
  onChange(day: Day): void;
}

export function DayField({value, earliest, onChange, ...frame}: Props) {
  const format = useFormat();
  const {dark} = useLook();
  const {DayPicker} = useServices();
  const [open, setOpen] = useState(false);
  return (
    <Column gap={8}>
      <OpenerField
        {...frame}
        icon="calendar-outline"
        text={format.day(value)}
        open={open}
        onToggle={setOpen}
      />
      {open && (
        <DayPicker
          {...{value, earliest, dark}}
          label={frame.label}
          language={format.language}
          onPick={day => {
            setOpen(false);
            onChange(day);
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </Column>
  );
}
