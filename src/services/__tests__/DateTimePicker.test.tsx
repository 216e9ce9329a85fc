import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHOSEN_DATE = new Date(2027, 0, 2);
const CHANGE_EVENT = { nativeEvent: { timestamp: CHOSEN_DATE.getTime(), utcOffset: 0 } };
const openDialog = jest.mocked(DateTimePickerAndroid.open);

function renderPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  openDialog.mockClear();
  const props = {
    mode: 'date' as const,
    accessibilityLabel: 'Since',
    value: new Date(2027, 0, 8),
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<DeviceDateTimePicker {...props} />);
  return props;
}

it('reports the value of the iOS wheel and stays open', () => {
  const { onChange, onClose } = renderPicker('ios');

  fireEvent(screen.getByLabelText('Since'), 'valueChange', CHANGE_EVENT, CHOSEN_DATE);

  expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
  expect(onClose).not.toHaveBeenCalled();
});

it('reports the value of the Android dialog and closes', () => {
  const { onChange, onClose } = renderPicker('android');

  openDialog.mock.lastCall![0].onValueChange!(CHANGE_EVENT, CHOSEN_DATE);

  expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
  expect(onClose).toHaveBeenCalled();
});

it('does not reopen the Android dialog when a callback changes', () => {
  const props = renderPicker('android');

  screen.rerender(<DeviceDateTimePicker {...props} onChange={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});
