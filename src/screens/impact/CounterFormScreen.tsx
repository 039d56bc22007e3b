import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import fieldLimits from '../../api/fieldLimits.json';
import { useUpdateCounter } from '../../api/impact';
import type { CounterRead, CounterUpdate } from '../../api/schema';
import { CounterHint } from '../../components/impact/CounterHint';
import {
  Button,
  Card,
  FormLayout,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';
import { formatAmount, formatNumber } from '../../utils/numbers';
import { buildAmount, buildInteger } from '../../utils/validation';

const limits = fieldLimits.CounterUpdate.value;
const AMOUNT_INPUT = {
  kind: 'amount',
  schema: z.object({ value: buildAmount(limits) }),
  format: formatAmount,
} as const;
const INTEGER_INPUT = {
  kind: 'integer',
  schema: z.object({ value: buildInteger(limits) }),
  format: formatNumber,
} as const;

export function CounterFormScreen({
  route,
}: StaticScreenProps<{ counter: CounterRead }>) {
  const { t } = useTranslation();
  const { counter } = route.params;
  const { key, recordedValue } = counter;
  const { kind, schema, format } =
    key === 'funded' ? AMOUNT_INPUT : INTEGER_INPUT;
  const updateCounter = useUpdateCounter();
  const form = useZodForm(schema, { value: format(counter.value) });

  async function save({ value }: CounterUpdate) {
    await updateCounter.mutateAsync({ key, value });
    if (value !== counter.value) {
      showToast(t('impact.counters.saved'));
    }
  }

  return (
    <FormLayout
      title={t(`impact.counters.names.${key}`)}
      form={form}
      primaryAction={{ label: t('common.save'), save }}
    >
      <TextField
        control={form.control}
        name="value"
        label={t(`impact.counters.labels.${kind}`)}
        hint={t('impact.counters.formHint')}
        kind={kind}
        selectTextOnFocus
      />
      {recordedValue !== null && (
        <Card>
          <CounterHint counter={counter} />
          <Button
            variant="tinted"
            size="small"
            label={t('impact.counters.useRecorded')}
            onPress={() =>
              form.setValue('value', format(recordedValue), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        </Card>
      )}
    </FormLayout>
  );
}
