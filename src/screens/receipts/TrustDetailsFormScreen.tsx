import type { StaticScreenProps } from '@react-navigation/native';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import fieldLimits from '../../api/fieldLimits.json';
import { hasTrustDetails, useUpdateReceiptSettings } from '../../api/receipts';
import type { ReceiptSettingsRead } from '../../api/schema';
import {
  ApprovalFields,
  approvalSchema,
  EMPTY_APPROVAL,
  type ApprovalValues,
} from '../../components/receipts/ApprovalFields';
import {
  ChipsField,
  FormLayout,
  Notice,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';
import { buildOptionalText, buildRequiredText } from '../../utils/validation';

const limits = fieldLimits.ReceiptSettingsUpdate;
const fieldsSchema = z.object({
  trustName: buildRequiredText(limits.trustName),
  regNumber: buildRequiredText(limits.regNumber),
  address: buildOptionalText(limits.address),
  pan: buildOptionalText(limits.pan),
  approvalChoice: z.string().nullable().pipe(z.string('choice_missing')),
  approval: approvalSchema.nullable(),
});
// The approval's fields are checked only while they are shown.
const schema = z
  .custom<z.input<typeof fieldsSchema> & { approval: ApprovalValues }>()
  .transform(values => ({
    ...values,
    approval: values.approvalChoice === 'add' ? values.approval : null,
  }))
  .pipe(fieldsSchema);

export function TrustDetailsFormScreen({
  route,
}: StaticScreenProps<{ settings: ReceiptSettingsRead }>) {
  const { t } = useTranslation();
  const { settings } = route.params;
  const updateSettings = useUpdateReceiptSettings();
  const isSetup = !hasTrustDetails(settings);
  const asksForApproval = isSetup && settings.approvals.length === 0;
  const form = useZodForm(schema, {
    trustName: settings.trustName ?? '',
    regNumber: settings.regNumber ?? '',
    address: settings.address ?? '',
    pan: settings.pan ?? '',
    approvalChoice: asksForApproval ? null : 'skip',
    approval: EMPTY_APPROVAL,
  });
  const { control } = form;
  const approvalChoice = useWatch({ control, name: 'approvalChoice' });

  async function save({
    trustName,
    regNumber,
    address,
    pan,
    approval,
  }: z.output<typeof schema>) {
    await updateSettings.mutateAsync({
      trustName,
      regNumber,
      address,
      pan,
      ...(approval && { approvals: [approval] }),
    });
    showToast(t('receipts.trust.saved'));
  }

  return (
    <FormLayout
      title={t('receipts.trust.title')}
      form={form}
      primaryAction={{
        label: t(isSetup ? 'receipts.trust.saveAndContinue' : 'common.save'),
        save,
      }}
    >
      {isSetup && <Notice message={t('receipts.trust.setupHint')} />}
      <TextField
        control={control}
        name="trustName"
        label={t('receipts.trust.name')}
        kind="name"
      />
      <TextField
        control={control}
        name="regNumber"
        label={t('receipts.trust.regNumber')}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="address"
        label={t('common.address')}
        multiline
      />
      <TextField
        control={control}
        name="pan"
        label={t('receipts.trust.pan')}
        kind="code"
      />
      {asksForApproval && (
        <ChipsField
          control={control}
          name="approvalChoice"
          label={t('receipts.approval.question')}
          hint={t('receipts.approval.questionHint')}
          options={[
            { value: 'add', label: t('receipts.approval.have') },
            { value: 'skip', label: t('receipts.approval.haveNone') },
          ]}
        />
      )}
      {approvalChoice === 'add' && (
        <FormProvider {...form}>
          <ApprovalFields />
        </FormProvider>
      )}
    </FormLayout>
  );
}
