import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const laterDate = new Date(2000);
const props = {
  mode: 'date',
  value: new Date(1000),
  confirmLabel: 'OK',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  test('confirms the selected date', () => {
    render(<DateTimePicker {...props} />);
    fireEvent(screen.root.findByType('NativeDateTimePicker'), 'valueChange', {}, laterDate);
    pressButton('OK');
    expect(props.onConfirm).toHaveBeenCalledWith(laterDate);
  });

  test('confirms minimumDate for an earlier value', () => {
    render(<DateTimePicker {...props} minimumDate={laterDate} />);
    pressButton('OK');
    expect(props.onConfirm).toHaveBeenCalledWith(laterDate);
  });

  test('cancels', () => {
    render(<DateTimePicker {...props} />);
    pressButton('Cancel');
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];
  let platform;
  beforeAll(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterAll(() => platform.restore());

  test('confirms the selected date', () => {
    render(<DateTimePicker {...props} />);
    getDialogOptions().onValueChange({}, laterDate);
    expect(props.onConfirm).toHaveBeenCalledWith(laterDate);
  });

  test('cancels', () => {
    render(<DateTimePicker {...props} />);
    getDialogOptions().onDismiss();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('keeps the dialog as it is when the parent renders again', () => {
    render(<DateTimePicker {...props} />);
    screen.rerender(<DateTimePicker {...props} value={laterDate} onConfirm={() => {}} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<DateTimePicker {...props} />);
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
