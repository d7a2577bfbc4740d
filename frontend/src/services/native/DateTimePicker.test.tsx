import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

// The library's JavaScript runs for real; only its Android native modules are fakes.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => {
  const nativeModule = {
    open: jest.fn(() => new Promise((resolve) => (nativeModule.resolveDialog = resolve))),
    dismiss: jest.fn(async () => true),
  };
  return nativeModule;
});
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const androidModule = jest.requireMock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
);

const PICKED_DATE = new Date(2027, 0, 4, 18, 30);
const PICKED_EVENT = { timestamp: PICKED_DATE.getTime(), utcOffset: 0 };

const props = {
  mode: 'date',
  value: new Date(2027, 0, 8, 18, 30),
  maximumDate: new Date(2027, 0, 9),
  weekStartsOn: 1,
  onChange: jest.fn(),
  onClose: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  render(<DateTimePicker {...props} />);
});

if (Platform.OS === 'ios') {
  it('passes the latest allowed date to the native view', () => {
    expect(screen.root.props.maximumDate).toBe(props.maximumDate.getTime());
  });

  it('reports a picked date and stays open', () => {
    fireEvent(screen.root, 'change', { nativeEvent: PICKED_EVENT });

    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(props.onClose).not.toHaveBeenCalled();
  });
} else {
  it('opens one dialog however often it renders', () => {
    screen.rerender(<DateTimePicker {...props} value={new Date(props.value)} />);

    expect(androidModule.open.mock.calls).toMatchObject([
      [{ maximumDate: props.maximumDate.getTime(), firstDayOfWeek: 1 }],
    ]);
  });

  it('reports a picked date and closes', async () => {
    await act(async () =>
      androidModule.resolveDialog({ action: 'dateSetAction', ...PICKED_EVENT }),
    );

    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(props.onClose).toHaveBeenCalled();
  });

  it('closes without a change when the dialog is dismissed', async () => {
    await act(async () => androidModule.resolveDialog({ action: 'dismissedAction' }));

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalled();
  });
}
