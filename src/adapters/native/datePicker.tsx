import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect, useRef } from 'react';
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
  // The Android dialog reopens at `value` whenever a callback changes, so these stay the same.
  const latest = useRef({ onChange, onDismiss });
  useEffect(() => {
    latest.current = { onChange, onDismiss };
  });
  const handleDismiss = useCallback(() => latest.current.onDismiss(), []);
  const handleValueChange = useCallback(
    (_: unknown, picked: Date) =>
      latest.current.onChange(
        format(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'),
      ),
    [mode],
  );
  const date = parseISO(
    mode === 'date' ? value : `${TIME_REFERENCE_DATE}T${value}`,
  );
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      value={date}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

export const datePicker: DatePicker = {
  presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  View: DatePickerView,
};
