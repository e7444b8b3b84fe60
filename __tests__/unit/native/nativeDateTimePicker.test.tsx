import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from '../../../src/native/NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = new Date('2027-01-14T17:30:00Z');
const PICKED_VALUE = new Date('2027-01-14T18:00:00Z');

function renderPicker(os, props = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  render(
    <NativeDateTimePicker
      label="Starts"
      mode="datetime"
      value={VALUE}
      timeZone="Asia/Ho_Chi_Minh"
      utcOffsetMinutes={420}
      locale="vi"
      scheme="dark"
      onChange={jest.fn()}
      {...props}
    />,
  );
}

describe('on iOS', () => {
  it('passes the time zone, the locale and the scheme to the inline picker', () => {
    renderPicker('ios');
    expect(DateTimePicker.mock.lastCall[0]).toMatchObject({
      mode: 'datetime',
      timeZoneName: 'Asia/Ho_Chi_Minh',
      locale: 'vi-VN',
      themeVariant: 'dark',
    });
  });

  it('reports the picked instant', () => {
    const onChange = jest.fn();
    renderPicker('ios', { onChange });
    DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_VALUE);
    expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
  });
});

describe('on Android', () => {
  it.each([
    ['15/1/2027', 'date'],
    ['00:30', 'time'],
  ])('the button %s opens the %s dialog in the given time zone', (name, mode) => {
    renderPicker('android');
    fireEvent.press(screen.getByRole('button', { name }));
    expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
      mode,
      value: VALUE,
      timeZoneName: 'Asia/Ho_Chi_Minh',
    });
  });

  it('has no time button in date mode', () => {
    renderPicker('android', { mode: 'date' });
    expect(screen.queryByText('00:30')).toBeNull();
  });

  it('reports the picked instant', () => {
    const onChange = jest.fn();
    renderPicker('android', { onChange });
    fireEvent.press(screen.getByText('00:30'));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_VALUE);
    expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
  });
});
