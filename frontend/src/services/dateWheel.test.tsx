import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { initializeI18n } from '@/i18n/i18n';

import { createDeviceDateWheel } from './dateWheel';

// On Android, importing the library requires its native modules.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const INITIAL_DATE = new Date(2027, 1, 10);
const MINIMUM_DATE = new Date(2027, 0, 11);
const PICKED_DATE = new Date(2027, 2, 13);
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };
const openDialog = jest.mocked(DateTimePickerAndroid.open);
const { Picker } = createDeviceDateWheel();

function createPicker(onConfirm = jest.fn(), onClose = jest.fn()) {
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>
        <Picker
          mode="date"
          title="Exam date"
          initialValue={INITIAL_DATE}
          minimumDate={MINIMUM_DATE}
          getConfirmLabel={(date) => `Set day ${date.getDate()}`}
          onConfirm={onConfirm}
          onClose={onClose}
        />
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

const EXPECTED_OPTIONS = {
  display: 'spinner',
  mode: 'date',
  value: INITIAL_DATE,
  minimumDate: MINIMUM_DATE,
};

beforeEach(() => {
  jest.clearAllMocks();
  initializeI18n();
});

if (Platform.OS === 'ios') {
  it('shows an inline spinner that starts at initialValue', () => {
    render(createPicker());
    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject(EXPECTED_OPTIONS);
  });

  it('confirms the date that the wheel was turned to', () => {
    const onConfirm = jest.fn();
    render(createPicker(onConfirm));
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', CHANGE_EVENT, PICKED_DATE);
    fireEvent.press(screen.getByRole('button', { name: 'Set day 13' }));
    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });
} else {
  it('opens the spinner dialog once, however often its parent renders', () => {
    render(createPicker());
    screen.rerender(createPicker());
    expect(openDialog.mock.calls).toMatchObject([[EXPECTED_OPTIONS]]);
  });

  it('confirms the date that the dialog returns', () => {
    const onConfirm = jest.fn();
    render(createPicker(onConfirm));
    openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_DATE);
    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it('closes when the dialog is dismissed', () => {
    const onClose = jest.fn();
    render(createPicker(jest.fn(), onClose));
    openDialog.mock.lastCall?.[0].onDismiss?.();
    expect(onClose).toHaveBeenCalledTimes(1);
  });
}
