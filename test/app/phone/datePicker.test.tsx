import { describePlatforms } from './mocks';
import NativePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform } from 'react-native';
import ModalPicker from 'react-native-modal-datetime-picker';
import { PhoneDatePicker } from '../../../src/services/datePicker/PhoneDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('react-native-modal-datetime-picker', () => jest.fn());

// Metro resolves the modal's file by platform, but Jest always resolves the iOS one.
jest.mocked(ModalPicker).mockImplementation(props => {
  const modulePath = `react-native-modal-datetime-picker/src/DateTimePickerModal.${Platform.OS}`;
  return createElement(jest.requireActual(modulePath).DateTimePickerModal, props);
});

const LABELS = { title: 'Data de nascimento', confirm: 'Confirmar', cancel: 'Cancelar' };
// With TZ=America/Sao_Paulo, 1985-11-02 has no midnight: daylight saving time began then.
const DATES = ['1900-01-01', '1985-11-02', '1999-12-31', '2000-02-29'];

const getNativePickerProps = () => jest.mocked(NativePicker).mock.lastCall![0];
// The Swedish locale formats dates as YYYY-MM-DD.
const formatLocalDate = (date: Date) => date.toLocaleDateString('sv');

function renderPicker(value: string | null) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <PhoneDatePicker visible value={value} languageTag="pt-BR" labels={LABELS} {...callbacks} />,
  );
  return callbacks;
}

/** Both native pickers change the day and keep the time of day of `value`. */
function confirmDate(date: string) {
  const [year, month, day] = date.split('-').map(Number);
  const { value, onChange } = getNativePickerProps();
  const selectedDate = new Date(value);
  selectedDate.setFullYear(year, month - 1, day);
  act(() => onChange({ type: 'set' }, selectedDate));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText(LABELS.confirm));
}

function cancelPicker() {
  const { value, onChange } = getNativePickerProps();
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText(LABELS.cancel));
  else onChange({ type: 'dismissed' }, value);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 2, 10, 8) });
});

describePlatforms(['iOS', 'Android'], () => {
  test.each(DATES)('opens at local noon on %s', date => {
    renderPicker(date);
    expect(getNativePickerProps().value).toEqual(new Date(`${date}T12:00:00`));
  });

  test.each(DATES)('confirms the selected date %s', date => {
    const { onConfirm } = renderPicker('1970-06-15');
    confirmDate(date);
    expect(onConfirm.mock.calls).toEqual([[date]]);
  });

  test('opens 40 years ago when there is no value', () => {
    renderPicker(null);
    expect(formatLocalDate(getNativePickerProps().value)).toBe('1986-01-01');
  });

  test('allows dates from 1900 until the end of today', () => {
    renderPicker(null);
    expect(getNativePickerProps()).toMatchObject({
      minimumDate: new Date('1900-01-01T12:00:00'),
      maximumDate: new Date('2026-03-10T23:59:59'),
    });
  });

  test('calls only onCancel when cancelled', () => {
    const { onConfirm, onCancel } = renderPicker(null);
    cancelPicker();
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test("passes the app's language to the native picker", () => {
    renderPicker(null);
    expect(getNativePickerProps()).toMatchObject({
      locale: 'pt-BR',
      positiveButton: { label: LABELS.confirm },
      negativeButton: { label: LABELS.cancel },
    });
  });
});
