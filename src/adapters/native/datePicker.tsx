import DateTimePicker from '@react-native-community/datetimepicker';
import { format, parseISO } from 'date-fns';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerProps } from '../types';

// The picker works in the phone's zone. Only its calendar and clock fields are read, on a day
// without a daylight saving change.
const TIME_REFERENCE_DATE = '2001-01-15';

function DatePickerView({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DatePickerProps) {
  const date = useMemo(
    () => parseISO(mode === 'date' ? value : `${TIME_REFERENCE_DATE}T${value}`),
    [mode, value],
  );
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      value={date}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined}
      onValueChange={(_, picked) =>
        onChange(format(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'))
      }
      onDismiss={onDismiss}
    />
  );
}

export const datePicker: DatePicker = {
  presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  View: DatePickerView,
};
