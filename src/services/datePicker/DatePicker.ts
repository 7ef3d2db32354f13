import type { ComponentType } from 'react';

/** Dates are plain YYYY-MM-DD. Nothing after today can be picked. */
export interface DatePickerProps {
  visible: boolean;
  value: string | null;
  /** A BCP 47 tag. */
  languageTag: string;
  labels: { title: string; confirm: string; cancel: string };
  onConfirm(date: string): void;
  onCancel(): void;
}

export type DatePicker = ComponentType<DatePickerProps>;
