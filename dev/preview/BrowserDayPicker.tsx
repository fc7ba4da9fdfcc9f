import type {DayPickerProps} from '../../src/ports/dates';

const LOOK = {
  height: 48,
  padding: '0 12px',
  borderRadius: 12,
  border: '1px solid gray',
  font: '16px system-ui',
};
const LOOKS = {
  light: {...LOOK, colorScheme: 'light'},
  dark: {...LOOK, colorScheme: 'dark'},
};

export const BrowserDayPicker = ({
  label,
  value,
  earliest,
  language,
  dark,
  onPick,
  onDismiss,
}: DayPickerProps) => (
  <input
    type="date"
    autoFocus
    required
    aria-label={label}
    lang={language}
    defaultValue={value}
    min={earliest}
    style={dark ? LOOKS.dark : LOOKS.light}
    onChange={({target}) => target.validity.valid && onPick(target.value)}
    onKeyDown={({key}) => key === 'Escape' && onDismiss()}
  />
);
