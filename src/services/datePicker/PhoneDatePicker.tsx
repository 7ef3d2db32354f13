import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { colors } from '../../config/theme';
import type { DatePickerProps } from './DatePicker';

const STARTING_AGE = 40;

// Midnight is skipped on some daylight-saving days, and the picker and JavaScript can disagree on
// a zone's old offsets. Noon is on the same day either way.
function localNoon(date: string): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

const localDate = (moment: Date): string =>
  [moment.getFullYear(), moment.getMonth() + 1, moment.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');

export function PhoneDatePicker({
  visible,
  value,
  languageTag,
  labels,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const endOfToday = new Date();
  endOfToday.setHours(23, 59, 59, 0);

  return (
    <DateTimePickerModal
      isVisible={visible}
      mode="date"
      date={localNoon(value ?? `${endOfToday.getFullYear() - STARTING_AGE}-01-01`)}
      minimumDate={localNoon('1900-01-01')}
      maximumDate={endOfToday}
      onConfirm={picked => onConfirm(localDate(picked))}
      onCancel={onCancel}
      accessibilityLabel={labels.title}
      // iOS
      locale={languageTag}
      confirmTextIOS={labels.confirm}
      cancelTextIOS={labels.cancel}
      buttonTextColorIOS={colors.accent}
      isDarkModeEnabled
      // Android
      positiveButton={{ label: labels.confirm }}
      negativeButton={{ label: labels.cancel }}
      startOnYearSelection
    />
  );
}
