import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import fieldLimits from '../../api/fieldLimits.json';
import {
  eventRepeatValues,
  eventTypeValues,
  type EventRead,
  type OccurrenceRead,
} from '../../api/schema';
import { getToday, joinInstant, splitInstant } from '../../utils/dates';
import {
  buildOptionalInteger,
  buildRequiredText,
  buildText,
} from '../../utils/validation';
import { useZodForm } from '../ui';

const DEFAULT_START_TIME = '18:00';
const DEFAULT_END_TIME = '19:00';

const limits = fieldLimits.EventCreate;

// `start` and `end` hold the clock times, so that the server's refusal of either lands beside them.
const schema = z
  .object({
    title: buildRequiredText(limits.title),
    type: z.enum(eventTypeValues),
    startDate: z.string(),
    start: z.string(),
    endDate: z.string(),
    end: z.string(),
    repeat: z.enum(eventRepeatValues),
    repeatUntil: z.string().nullable(),
    venue: buildText(limits.venue),
    capacity: buildOptionalInteger(limits.capacity),
    description: buildText(limits.description),
  })
  .transform(({ startDate, endDate, ...values }) => ({
    ...values,
    start: joinInstant(startDate, values.start),
    end: joinInstant(endDate, values.end),
  }));

export type EventFormValues = z.output<typeof schema>;

/** What the form edits: an event, one occurrence, or else a new event on `date`. */
export type EventFormTarget = {
  event?: EventRead;
  occurrence?: OccurrenceRead;
  date?: string;
};

function getDefaultValues({
  event,
  occurrence,
  date = getToday(),
}: EventFormTarget): z.input<typeof schema> {
  const source = event ?? occurrence;
  const start = splitInstant(
    source?.start ?? joinInstant(date, DEFAULT_START_TIME),
  );
  const end = splitInstant(source?.end ?? joinInstant(date, DEFAULT_END_TIME));
  return {
    title: source?.title ?? '',
    type: source?.type ?? 'satsang',
    startDate: start.date,
    start: start.time,
    endDate: end.date,
    end: end.time,
    repeat: source?.repeat ?? 'none',
    repeatUntil: event?.repeatUntil ?? null,
    venue: source?.venue ?? '',
    capacity: source?.capacity?.toString() ?? '',
    description: source?.description ?? '',
  };
}

/** The event form. Moving the start moves the end with it. */
export function useEventForm(target: EventFormTarget) {
  const form = useZodForm(schema, getDefaultValues(target));
  const { control, getValues, setValue } = form;
  const [startDate, startTime] = useWatch({
    control,
    name: ['startDate', 'start'],
  });
  const startMs = Date.parse(joinInstant(startDate, startTime));
  const previousStartMs = useRef(startMs);

  useEffect(() => {
    const shiftMs = startMs - previousStartMs.current;
    previousStartMs.current = startMs;
    const endMs = Date.parse(joinInstant(...getValues(['endDate', 'end'])));
    const end = splitInstant(endMs + shiftMs);
    setValue('endDate', end.date);
    setValue('end', end.time);
  }, [startMs, getValues, setValue]);

  return form;
}
