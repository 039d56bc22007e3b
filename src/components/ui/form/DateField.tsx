import { useState } from 'react';
import {
  useController,
  type FieldError,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import type { DatePickerProps } from '../../../adapters/types';
import { formatClockTime, formatDate } from '../../../utils/dateFormats';
import { getToday } from '../../../utils/dates';
import { Button } from '../Button';
import * as icons from '../icons';
import { Sheet } from '../Sheet';
import { Field, type FieldProps } from './Field';
import { SelectButton } from './SelectField';

const DEFAULT_TIME = '09:00';

type Limits = Pick<DatePickerProps, 'minimumDate' | 'maximumDate'> & {
  /** Lets the user remove the value, and is shown while there is none. */
  emptyLabel?: string;
};

type InputProps = Limits & {
  label: string;
  hint?: string;
  error?: FieldError;
  mode?: DatePickerProps['mode'];
  value: string | null;
  onChange(value: string | null): void;
};

/** A labelled date (`YYYY-MM-DD`) or time (`HH:mm`), edited with the platform's picker. */
export function DateInput({
  label,
  hint,
  error,
  mode = 'date',
  value,
  onChange,
  emptyLabel,
  ...limits
}: InputProps) {
  const { t } = useTranslation();
  const { datePicker } = useAdapters();
  // The picker's value while it is open.
  const [pendingValue, setPendingValue] = useState<string | null>(null);
  const isDate = mode === 'date';
  const isDialog = datePicker.presentation === 'dialog';

  function formatValue(text: string) {
    if (!isDate) {
      return formatClockTime(text);
    }
    return text === getToday() ? t('common.today') : formatDate(text);
  }

  function commitValue(newValue: string | null) {
    setPendingValue(null);
    onChange(newValue);
  }

  const closePicker = () => setPendingValue(null);
  const defaultValue = isDate
    ? (limits.minimumDate ?? getToday())
    : DEFAULT_TIME;
  const picker = pendingValue !== null && (
    <datePicker.View
      {...limits}
      mode={mode}
      value={pendingValue}
      onChange={isDialog ? commitValue : setPendingValue}
      onDismiss={closePicker}
    />
  );

  return (
    <Field label={label} hint={hint} error={error}>
      <SelectButton
        label={label}
        valueText={value ? formatValue(value) : emptyLabel}
        icon={isDate ? icons.Calendar : icons.Clock}
        isInvalid={error !== undefined}
        onPress={() => setPendingValue(value || defaultValue)}
      />
      {emptyLabel && value ? (
        <Button
          variant="link"
          label={t('common.clearField', { label })}
          onPress={() => onChange(null)}
        />
      ) : null}
      {isDialog ? (
        picker
      ) : (
        <Sheet
          hasWheel
          title={label}
          isVisible={pendingValue !== null}
          onClose={closePicker}
        >
          {picker}
          <Button
            label={t('common.done')}
            onPress={() => commitValue(pendingValue)}
          />
        </Sheet>
      )}
    </Field>
  );
}

type Props<Input extends FieldValues, Output> = FieldProps<
  Input,
  Output,
  string | null
> &
  Limits &
  Pick<InputProps, 'mode'>;

export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: Props<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      {...inputProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error}
    />
  );
}

export function TimeField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output, string | null>,
) {
  return <DateField {...props} mode="time" />;
}
