import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import fieldLimits from '../../api/fieldLimits.json';
import { buildRequiredText } from '../../utils/validation';
import { DateField, FieldRow, TextField } from '../ui';

const limits = fieldLimits.TaxApprovalInput;
const requiredDate = z.string().nullable().pipe(z.string('date_missing'));

export const approvalSchema = z
  .object({
    number: buildRequiredText(limits.number),
    issueDate: requiredDate,
    validFrom: requiredDate,
    validTo: requiredDate,
    sectionCode: buildRequiredText(limits.sectionCode),
  })
  .refine(({ validFrom, validTo }) => validFrom <= validTo, {
    path: ['validTo'],
    message: 'validity_ends_before_start',
  });

export type ApprovalValues = z.input<typeof approvalSchema>;

export const EMPTY_APPROVAL: ApprovalValues = {
  number: '',
  issueDate: null,
  validFrom: null,
  validTo: null,
  sectionCode: 'Section 354',
};

/** Edits the `approval` value of the enclosing `FormProvider`. */
export function ApprovalFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<{ approval: ApprovalValues }>();
  return (
    <>
      <TextField
        control={control}
        name="approval.number"
        label={t('receipts.approval.number')}
        kind="code"
      />
      <DateField
        control={control}
        name="approval.issueDate"
        label={t('receipts.approval.issueDate')}
      />
      <FieldRow>
        <DateField
          control={control}
          name="approval.validFrom"
          label={t('receipts.approval.validFrom')}
        />
        <DateField
          control={control}
          name="approval.validTo"
          label={t('receipts.approval.validTo')}
        />
      </FieldRow>
      <TextField
        control={control}
        name="approval.sectionCode"
        label={t('receipts.approval.sectionCode')}
        hint={t('receipts.approval.sectionCodeHint')}
      />
    </>
  );
}
