import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { act, create } from 'react-test-renderer';

import { Sheet } from '@/components/ui/Sheet';

import { NativeDatePicker } from './NativeDatePicker';
import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('@/components/ui/Sheet', () => ({ Sheet: 'Sheet' }));
jest.mock('@/components/ui/Button', () => ({ Button: 'Button' }));

const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
const timePicker = <NativeTimePicker title="Wake time" value="07:05" {...handlers} />;
const datePicker = (
  <NativeDatePicker title="Date" value="2026-03-02" maximumDate="2026-03-09" {...handlers} />
);

function renderElement(element) {
  let renderer;
  act(() => {
    renderer = create(element);
  });
  return renderer;
}

function createPickerEvent(type, date) {
  return { type, nativeEvent: { timestamp: date.getTime() } };
}

afterEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  function selectAndConfirm({ root }, date) {
    act(() => root.findByType(DateTimePicker).props.onChange(createPickerEvent('set', date)));
    root.findByType(Sheet).props.footer.props.onPress();
  }

  test('the spinner starts at the given time', () => {
    const { value } = renderElement(timePicker).root.findByType(DateTimePicker).props;
    expect([value.getHours(), value.getMinutes()]).toEqual([7, 5]);
  });

  test('Done confirms the selected time as HH:mm', () => {
    selectAndConfirm(renderElement(timePicker), new Date(2026, 0, 14, 0, 30));
    expect(handlers.onConfirm.mock.calls).toEqual([['00:30']]);
  });

  test('Done confirms the selected local date', () => {
    selectAndConfirm(renderElement(datePicker), new Date(2026, 2, 8, 23, 30));
    expect(handlers.onConfirm.mock.calls).toEqual([['2026-03-08']]);
  });

  test('the whole of the maximum date is selectable', () => {
    const { maximumDate } = renderElement(datePicker).root.findByType(DateTimePicker).props;
    expect(maximumDate).toEqual(new Date(2026, 2, 9, 23, 59, 59, 999));
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.calls[0][0];
  }

  test("the dialog follows the device's 24-hour setting", () => {
    renderElement(timePicker);
    expect(getDialogOptions().is24Hour).toBe(true);
  });

  test('OK confirms the selected time', () => {
    renderElement(timePicker);
    getDialogOptions().onChange(createPickerEvent('set', new Date(2026, 0, 14, 23, 45)));
    expect(handlers.onConfirm.mock.calls).toEqual([['23:45']]);
  });

  test('dismissing the dialog cancels', () => {
    renderElement(timePicker);
    getDialogOptions().onChange(createPickerEvent('dismissed', new Date()));
    expect(handlers.onCancel).toHaveBeenCalledTimes(1);
    expect(handlers.onConfirm).not.toHaveBeenCalled();
  });

  test('a render with new callbacks does not reopen the dialog', () => {
    const renderer = renderElement(timePicker);
    act(() => renderer.update(<NativeTimePicker {...timePicker.props} onCancel={jest.fn()} />));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the dialog', () => {
    const renderer = renderElement(datePicker);
    act(() => renderer.unmount());
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
