import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {MINUTE, utcDayOf} from '../models/time';
import type {DayPicker, DayPickerProps} from '../src/ports/dates';
import {darkTheme, lightTheme} from '../src/theme/theme';

// The pickers deal in instants on the phone's clock. Noon is on the same day
// whichever way the clocks change.
const rangeOf = ({value, earliest}: DayPickerProps) => ({
  value: new Date(`${value < earliest ? earliest : value}T12:00:00`),
  minimumDate: new Date(`${earliest}T12:00:00`),
});

const dayOf = (date: Date) =>
  utcDayOf(date.getTime() - date.getTimezoneOffset() * MINUTE);

const InlineCalendar = (props: DayPickerProps) => (
  <DateTimePicker
    {...rangeOf(props)}
    mode="date"
    display="inline"
    accessibilityLabel={props.label}
    locale={props.language}
    themeVariant={props.dark ? 'dark' : 'light'}
    accentColor={(props.dark ? darkTheme : lightTheme).colors.primary}
    onValueChange={(_, date) => props.onPick(dayOf(date))}
  />
);

/** Opens once. The library's component resets the dialog at every render. */
function CalendarDialog(props: DayPickerProps) {
  const range = useEffectEvent(() => rangeOf(props));
  const pick = useEffectEvent((date: Date) => props.onPick(dayOf(date)));
  const dismiss = useEffectEvent(() => props.onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...range(),
      mode: 'date',
      onValueChange: (_, date) => pick(date),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    return () => {
      // It rejects when the activity has gone, and the dialog with it.
      DateTimePickerAndroid.dismiss('date').catch(() => {});
    };
  }, []);
  return null;
}

export const DeviceDayPicker: DayPicker =
  Platform.OS === 'ios' ? InlineCalendar : CalendarDialog;
