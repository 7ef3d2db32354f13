import { useRef, type CSSProperties, type ReactElement } from 'react';
import { Button, Sheet } from '../../../src/components/kit';
import { colors, fonts, radius, size, space, typography } from '../../../src/config/theme';
import type { DatePickerProps } from '../../../src/services/datePicker/DatePicker';

export function BrowserDatePicker({
  visible,
  value,
  labels,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const confirmDate = (): void => {
    if (inputRef.current?.reportValidity()) onConfirm(inputRef.current.value);
  };
  // The 'sv' locale formats the local date as YYYY-MM-DD.
  const today = new Date().toLocaleDateString('sv');

  return (
    <Sheet
      visible={visible}
      title={labels.title}
      onClose={onCancel}
      footer={<Button label={labels.confirm} onPress={confirmDate} />}
    >
      <input
        ref={inputRef}
        required
        type="date"
        aria-label={labels.title}
        defaultValue={value ?? ''}
        max={today}
        style={inputStyle}
      />
    </Sheet>
  );
}

const inputStyle: CSSProperties = {
  height: size.button,
  paddingInline: space.lg,
  border: `1px solid ${colors.line}`,
  borderRadius: radius.sm,
  background: colors.surface,
  fontFamily: fonts.regular,
  fontSize: typography.body.fontSize,
};
