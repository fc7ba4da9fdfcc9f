import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DeviceDayPicker} from '../../native/DeviceDayPicker';

const {open, dismiss} = DateTimePickerAndroid;

const picker = props => (
  <DeviceDayPicker
    label="Ends"
    value="2027-03-15"
    earliest="2027-03-10"
    language="es"
    dark
    {...props}
  />
);

const calendar = () =>
  Platform.OS === 'ios'
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test('opens on its day, and allows none before the earliest', () => {
  render(picker());
  expect(calendar().value.toDateString()).toBe('Mon Mar 15 2027');
  expect(calendar().minimumDate.toDateString()).toBe('Wed Mar 10 2027');
});

test('a day that has passed opens on the earliest', () => {
  render(picker({value: '2027-01-01'}));
  expect(calendar().value).toEqual(calendar().minimumDate);
});

test.each([
  ['late in Lima', '2027-03-31T23:30-05:00', 300],
  ['at noon in Auckland', '2027-03-31T12:00+13:00', -780],
])('gives the day that was tapped %s', (_, instant, offset) => {
  const onPick = jest.fn();
  const date = new Date(instant);
  date.getTimezoneOffset = () => offset;
  render(picker({onPick}));
  calendar().onValueChange({}, date);
  expect(onPick).toHaveBeenCalledWith('2027-03-31');
});

if (Platform.OS === 'ios') {
  test("the calendar takes the app's language and theme", () => {
    render(picker());
    expect(calendar()).toMatchObject({locale: 'es', themeVariant: 'dark'});
  });
} else {
  test.each(['onDismiss', 'onError'])('%s closes the field', event => {
    const onDismiss = jest.fn();
    render(picker());
    screen.rerender(picker({onDismiss}));
    calendar()[event]();
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('the dialog opens once, and closes with its field', () => {
    render(picker());
    screen.rerender(picker({onPick: jest.fn()}));
    screen.unmount();
    expect(open).toHaveBeenCalledTimes(1);
    expect(dismiss).toHaveBeenCalledWith('date');
  });
}
