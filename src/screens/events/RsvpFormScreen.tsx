import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useOccurrence, type OccurrenceKey } from '../../api/events';
import fieldLimits from '../../api/fieldLimits.json';
import { useCreateRsvp } from '../../api/rsvps';
import type { OccurrenceRead } from '../../api/schema';
import { formatEventTimes } from '../../components/events/eventLabels';
import {
  FormLayout,
  icons,
  Notice,
  showToast,
  Text,
  TextField,
  useZodForm,
} from '../../components/ui';
import {
  buildOptionalInteger,
  buildOptionalText,
  buildRequiredText,
} from '../../utils/validation';

const limits = fieldLimits.RsvpCreate;

const schema = z.object({
  name: buildRequiredText(limits.name),
  phone: buildRequiredText(limits.phone),
  email: buildOptionalText(limits.email),
  guests: buildOptionalInteger(limits.guests).transform(count => count ?? 0),
});

export function RsvpFormScreen({
  route: { params },
}: StaticScreenProps<OccurrenceKey>) {
  const { t } = useTranslation();
  const occurrence = useOccurrence(params).data;
  const createRsvp = useCreateRsvp();
  const form = useZodForm(schema, {
    name: '',
    phone: '',
    email: '',
    guests: '',
  });

  async function save(values: z.output<typeof schema>, id: string) {
    const rsvp = await createRsvp.mutateAsync({ ...params, ...values, id });
    showToast(t(`rsvps.added.${rsvp.status}`, { name: rsvp.name }));
  }

  return (
    <FormLayout
      title={t('rsvps.add')}
      form={form}
      primaryAction={{ label: t('common.save'), save }}
    >
      {occurrence && <Availability occurrence={occurrence} />}
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        kind="name"
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('common.phone')}
        kind="phone"
      />
      <TextField
        control={form.control}
        name="email"
        label={t('common.email')}
        hint={t('common.optional')}
        kind="email"
      />
      <TextField
        control={form.control}
        name="guests"
        label={t('rsvps.guests')}
        hint={t('rsvps.guestsHint', { maximum: limits.guests.maximum })}
        placeholder="0"
        kind="integer"
      />
    </FormLayout>
  );
}

function Availability({ occurrence }: { occurrence: OccurrenceRead }) {
  const { t } = useTranslation();
  const { seatsLeft } = occurrence;
  return (
    <Notice
      icon={icons.Calendar}
      tone={seatsLeft === 0 ? 'warning' : 'primary'}
      title={occurrence.title}
      message={formatEventTimes(occurrence)}
    >
      {seatsLeft !== null && (
        <Text variant="small" color="textBody">
          {seatsLeft === 0
            ? t('rsvps.fullHint')
            : t('rsvps.seatsLeftHint', { count: seatsLeft })}
        </Text>
      )}
    </Notice>
  );
}
