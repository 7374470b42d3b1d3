import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '@test/render';
import { DateTimePicker } from '../date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function renderPicker(mode, value) {
  const onPick = jest.fn();
  await renderScreen(() => (
    <DateTimePicker mode={mode} title="When" value={value} onPick={onPick} onClose={jest.fn()} />
  ));
  return onPick;
}

function getNativeOptions() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('NativePicker').props;
}

function pickInstant(instant) {
  act(() => getNativeOptions().onValueChange({}, new Date(instant)));
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

it('passes a wall-clock time to the picker as UTC', async () => {
  await renderPicker('time', '23:45');

  expect(getNativeOptions()).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T23:45:00Z') });
});

it.each([
  ['date', '2027-01-10', '2027-02-03'],
  ['time', '09:00', '23:30'],
])('returns the picked %s as wall-clock text', async (mode, value, expectedValue) => {
  const onPick = await renderPicker(mode, value);

  pickInstant('2027-02-03T23:30:00Z');

  expect(onPick).toHaveBeenCalledWith(expectedValue);
});
