import type { StaticScreenProps } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { eventRepeatValues, eventTypeValues } from '../../api/schema';
import { formatEventDate } from '../../components/events/eventLabels';
import {
  useEventForm,
  type EventFormTarget,
} from '../../components/events/useEventForm';
import { useSaveEvent } from '../../components/events/useSaveEvent';
import {
  DateField,
  EnumField,
  FieldRow,
  FormLayout,
  Notice,
  TextField,
  TimeField,
} from '../../components/ui';

// Some months are shorter than this.
const FIRST_CLAMPED_DAY = 29;

export function EventFormScreen({
  route: { params },
}: StaticScreenProps<EventFormTarget>) {
  const { t } = useTranslation();
  const { event, occurrence } = params;
  const form = useEventForm(params);
  const saveAction = useSaveEvent(params);
  const { control } = form;
  const [repeat, startDate] = useWatch({
    control,
    name: ['repeat', 'startDate'],
  });
  const isSeries = !occurrence && repeat !== 'none';
  const isClamped =
    repeat === 'monthly' && Number(startDate.slice(8)) >= FIRST_CLAMPED_DAY;

  return (
    <FormLayout
      title={t(event || occurrence ? 'events.edit' : 'events.add')}
      form={form}
      primaryAction={{ label: t('common.save'), ...saveAction }}
    >
      {occurrence && (
        <Notice
          message={t('events.form.dateOnly', {
            date: formatEventDate(occurrence.occurrenceDate),
          })}
        />
      )}
      <TextField control={control} name="title" label={t('common.title')} />
      {!occurrence && (
        <EnumField
          control={control}
          name="type"
          label={t('events.form.type')}
          options={eventTypeValues.map(value => ({
            value,
            label: t(`events.types.${value}`),
          }))}
        />
      )}
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label={t(`events.form.${isSeries ? 'firstDate' : 'startDate'}`)}
        />
        <TimeField
          control={control}
          name="start"
          label={t('events.form.startTime')}
        />
      </FieldRow>
      <FieldRow>
        <DateField
          control={control}
          name="endDate"
          label={t(`events.form.${isSeries ? 'firstEndDate' : 'endDate'}`)}
          minimumDate={startDate}
        />
        <TimeField
          control={control}
          name="end"
          label={t('events.form.endTime')}
        />
      </FieldRow>
      {!occurrence && (
        <FieldRow>
          <EnumField
            control={control}
            name="repeat"
            label={t('events.form.repeat')}
            hint={isClamped ? t('events.form.monthEndHint') : undefined}
            options={eventRepeatValues.map(value => ({
              value,
              label: t(`events.repeats.${value}`),
            }))}
          />
          {isSeries && (
            <DateField
              control={control}
              name="repeatUntil"
              label={t('events.form.repeatUntil')}
              emptyLabel={t('events.form.noEnd')}
              minimumDate={startDate}
            />
          )}
        </FieldRow>
      )}
      <TextField
        control={control}
        name="venue"
        label={t('events.form.venue')}
      />
      <TextField
        control={control}
        name="capacity"
        label={t('events.form.capacity')}
        hint={t('events.form.capacityHint')}
        placeholder={t('events.unlimited')}
        kind="integer"
      />
      <TextField
        control={control}
        name="description"
        label={t('events.form.description')}
        multiline
      />
    </FormLayout>
  );
}
