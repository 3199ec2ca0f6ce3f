import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';

import { formatCalendarDate, parseCalendarDate, toCalendarDate } from '@/domain/dates';
import { useServices } from '@/services';

import { PickerField } from './PickerField';

interface DateFieldProps {
  label: string;
  /** `YYYY-MM-DD`, `YYYY-MM` or "". */
  value: string;
  error?: string;
  isRequired?: boolean;
  onChange: (value: string) => void;
}

export function DateField({
  label,
  value,
  error,
  isRequired = false,
  onChange,
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [pickerDate, setPickerDate] = useState<string | null>(null);
  return (
    <>
      <PickerField
        label={label}
        icon={CalendarIcon}
        value={value && formatCalendarDate(value)}
        placeholder="Choose a date"
        error={error}
        onPress={() => setPickerDate(toCalendarDate(value ? parseCalendarDate(value) : new Date()))}
        onClear={isRequired ? undefined : () => onChange('')}
      />
      {pickerDate !== null && (
        <DatePicker
          title={label}
          value={pickerDate}
          onSelect={(date) => {
            setPickerDate(null);
            onChange(date);
          }}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
