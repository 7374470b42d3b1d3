import type { ComponentType } from 'react';

/** Values are wall-clock text with no time zone: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  onPick: (value: string) => void;
  onClose: () => void;
};

export type ProjectsServices = {
  /** The platform's picker. It is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
