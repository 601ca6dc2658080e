import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from '../../components/DateField';
import { openTestPhone } from '../../testing/testPhone';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function openPicker() {
  const onChange = jest.fn();
  const phone = await openTestPhone({ adapters: { DatePicker: NativeDatePicker } });
  await phone.renderScreen(() => (
    <DateField label="Date" date="2026-03-02" maxDate="2026-04-01" onChange={onChange} />
  ));
  fireEvent.press(screen.getByRole('button', { name: /^Date/ }));
  const nativePicker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return { onChange, nativeProps: nativePicker.mock.lastCall[0] };
}

describe('NativeDatePicker', () => {
  it('passes the date and its limit in local time', async () => {
    const { nativeProps } = await openPicker();

    expect(nativeProps).toMatchObject({
      value: new Date(2026, 2, 2),
      maximumDate: new Date(2026, 3, 1, 23, 59, 59, 999),
    });
  });

  it('reports the local date of a value late in the evening', async () => {
    const { onChange, nativeProps } = await openPicker();

    act(() => nativeProps.onValueChange({}, new Date(2026, 2, 31, 23, 30)));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange).toHaveBeenCalledWith('2026-03-31');
  });
});
