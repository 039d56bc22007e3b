import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import fieldLimits from '../../api/fieldLimits.json';
import {
  useConfirmReceiptSequence,
  useUpdateReceiptSettings,
} from '../../api/receipts';
import type { ReceiptSettingsRead } from '../../api/schema';
import {
  FormLayout,
  Notice,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';
import { buildInteger, buildRequiredText } from '../../utils/validation';

const limits = fieldLimits.ReceiptSettingsUpdate;
const schema = z.object({
  prefix: buildRequiredText(limits.prefix).regex(
    /^[A-Za-z0-9-]*$/,
    'invalid_prefix',
  ),
  nextSeq: buildInteger(limits.nextSeq),
});

/** Edits the numbering, or confirms the next number after a backup was restored. */
export function ReceiptNumberFormScreen({
  route,
}: StaticScreenProps<{ settings: ReceiptSettingsRead }>) {
  const { t } = useTranslation();
  const { settings } = route.params;
  const isConfirmation = settings.needsSequenceConfirmation;
  const updateSettings = useUpdateReceiptSettings();
  const confirmSequence = useConfirmReceiptSequence();
  // The restored number may be in a donor's hands already, so it is not offered for one tap.
  const form = useZodForm(schema, {
    prefix: settings.prefix,
    nextSeq: isConfirmation ? '' : String(settings.nextSeq),
  });

  async function save({ prefix, nextSeq }: z.output<typeof schema>) {
    const { nextReceiptNo } = await (isConfirmation
      ? confirmSequence.mutateAsync(nextSeq)
      : // An unchanged number is not sent, since another phone may have used it meanwhile.
        updateSettings.mutateAsync(
          nextSeq === settings.nextSeq ? { prefix } : { prefix, nextSeq },
        ));
    showToast(t('receipts.numbers.saved', { receiptNo: nextReceiptNo }));
  }

  return (
    <FormLayout
      title={t(
        isConfirmation
          ? 'receipts.numbers.confirmTitle'
          : 'receipts.numbers.title',
      )}
      form={form}
      primaryAction={{
        label: t(isConfirmation ? 'receipts.numbers.confirm' : 'common.save'),
        save,
      }}
    >
      {isConfirmation ? (
        <Notice
          tone="warning"
          title={t('receipts.numbers.restored')}
          message={t('receipts.numbers.restoredHint', {
            nextSeq: settings.nextSeq,
          })}
        />
      ) : (
        <TextField
          control={form.control}
          name="prefix"
          label={t('receipts.numbers.prefix')}
          hint={t('receipts.numbers.prefixHint', {
            receiptNo: settings.nextReceiptNo,
          })}
          kind="code"
        />
      )}
      <TextField
        control={form.control}
        name="nextSeq"
        label={t('receipts.numbers.nextSeq')}
        hint={isConfirmation ? undefined : t('receipts.numbers.nextSeqHint')}
        kind="integer"
      />
    </FormLayout>
  );
}
