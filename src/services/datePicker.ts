/**
 * The platform's date dialog, open while it is mounted. Dates are calendar dates, "YYYY-MM-DD".
 * Unmount it in `onSelect` and `onCancel`.
 */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onCancel: () => void;
}
