import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import type { DatePickerProps } from '../PlatformComponents';
import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const changeEvent = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const props: DatePickerProps = {
  mode: 'date',
  value: '2027-03-28',
  language: 'en',
  title: 'Date',
  confirmLabel: 'OK',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

afterEach(() => jest.clearAllMocks());

it("opens on the value's day in the phone's time zone", () => {
  render(<AndroidDatePicker {...props} />);

  expect(openDialog.mock.lastCall?.[0].value).toEqual(new Date(2027, 2, 28));
});

it.each([
  ['date', '2027-03-28', '2027-04-02'],
  ['time', '02:30', '23:05'],
] as const)('confirms a %s as a wall-clock string', (mode, value, expected) => {
  render(<AndroidDatePicker {...props} mode={mode} value={value} />);

  openDialog.mock.lastCall?.[0].onValueChange?.(changeEvent, new Date(2027, 3, 2, 23, 5));

  expect(props.onConfirm).toHaveBeenCalledWith(expected);
});

it('cancels when the dialog is dismissed', () => {
  render(<AndroidDatePicker {...props} />);

  openDialog.mock.lastCall?.[0].onDismiss?.();

  expect(props.onCancel).toHaveBeenCalled();
});

it('keeps its dialog when a handler changes', () => {
  render(<AndroidDatePicker {...props} />);

  screen.rerender(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('keeps its dialog when the value changes', () => {
  render(<AndroidDatePicker {...props} mode="time" value="09:00" />);

  screen.rerender(<AndroidDatePicker {...props} mode="time" value="09:01" />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});
