import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import fieldLimits from '../../api/fieldLimits.json';
import { broadcastRepeatValues, type BroadcastRead } from '../../api/schema';
import {
  getToday,
  joinInstant,
  shiftDate,
  splitInstant,
} from '../../utils/dates';
import { buildOptionalText, buildRequiredText } from '../../utils/validation';

const DEFAULT_TIME = '06:00';

export const composeLimits = fieldLimits.BroadcastCreate;
export const composeSchema = z.object({
  title: buildRequiredText(composeLimits.title),
  body: buildRequiredText(composeLimits.body),
  topic: z.string().min(1, 'topic_missing'),
  link: buildOptionalText(composeLimits.link),
  isScheduled: z.boolean(),
  // The date of the first run. It has the API's name so that a refusal shows at this field.
  sendAt: z.string(),
  time: z.string(),
  repeat: z.enum(broadcastRepeatValues),
});

type ComposeInput = z.input<typeof composeSchema>;
export type ComposeValues = z.output<typeof composeSchema>;
export type ComposeForm = UseFormReturn<ComposeInput, unknown, ComposeValues>;
type ScheduleInput = Pick<ComposeInput, 'sendAt' | 'time' | 'repeat'>;

/** The form of `edited`, or of a new broadcast with the text of `template`. */
export function getComposeDefaults(
  edited?: BroadcastRead,
  template?: BroadcastRead,
): ComposeInput {
  const source = edited ?? template;
  const start = edited && splitInstant(edited.nextRunAt ?? edited.sendAt);
  return {
    title: source?.title ?? '',
    body: source?.body ?? '',
    topic: source?.topic ?? '',
    link: source?.link ?? '',
    isScheduled: edited !== undefined,
    sendAt: start?.date ?? shiftDate(getToday(), 1),
    time: start?.time ?? DEFAULT_TIME,
    repeat: edited?.repeat ?? 'none',
  };
}

/**
 * Returns the schedule that the form describes. An edit shows the next run as the start, so an
 * untouched schedule keeps its own `sendAt`: a series of the 31st must not become one of the 28th.
 */
export function getSchedule(
  { sendAt: date, time, repeat }: ScheduleInput,
  edited?: BroadcastRead,
) {
  const defaults = getComposeDefaults(edited);
  const isUntouched =
    date === defaults.sendAt &&
    time === defaults.time &&
    repeat === defaults.repeat;
  const sendAt =
    edited && isUntouched ? edited.sendAt : joinInstant(date, time);
  return { sendAt, repeat };
}
