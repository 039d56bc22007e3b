import { isEqual } from 'date-fns/isEqual';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { broadcastRepeatValues, type BroadcastRead } from '../../api/schema';
import { getCurrentInstant, getToday } from '../../utils/dates';
import { DateField, EnumField, FieldRow, icons, Note, TimeField } from '../ui';
import { getSchedule, type ComposeForm } from './composeForm';
import { NextRunsNote } from './NextRunsNote';

export function ScheduleFields({
  form: { control, clearErrors },
  edited,
}: {
  form: ComposeForm;
  edited?: BroadcastRead;
}) {
  const { t } = useTranslation();
  const [sendAt, time, repeat] = useWatch({
    control,
    name: ['sendAt', 'time', 'repeat'],
  });
  const schedule = getSchedule({ sendAt, time, repeat }, edited);
  const start = new Date(schedule.sendAt);
  const isNewStart = !edited || !isEqual(start, edited.sendAt);
  const isNewStartInPast = isNewStart && start <= getCurrentInstant();

  // The refusal of a past start shows at the date, but a later time answers it too.
  useEffect(() => clearErrors('sendAt'), [time, clearErrors]);

  return (
    <>
      <FieldRow>
        <DateField
          control={control}
          name="sendAt"
          label={t('broadcasts.starts')}
          minimumDate={getToday()}
        />
        <TimeField control={control} name="time" label={t('broadcasts.time')} />
      </FieldRow>
      <EnumField
        control={control}
        name="repeat"
        label={t('broadcasts.repeat')}
        options={broadcastRepeatValues.map(value => ({
          value,
          label: t(`broadcasts.repeats.${value}`),
        }))}
      />
      {isNewStartInPast ? (
        <Note icon={icons.CircleAlert} message={t('broadcasts.runs.passed')} />
      ) : (
        <NextRunsNote {...schedule} />
      )}
    </>
  );
}
