import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateReceiptSettings } from '../../api/receipts';
import type { TaxApprovalRead } from '../../api/schema';
import {
  ApprovalFields,
  approvalSchema,
  EMPTY_APPROVAL,
} from '../../components/receipts/ApprovalFields';
import {
  FormLayout,
  IconButton,
  icons,
  runAction,
  showToast,
  useConfirm,
  useZodForm,
} from '../../components/ui';

type Params = {
  approvals: TaxApprovalRead[];
  /** The approval to edit. Without it, the form adds one. */
  index?: number;
};

function buildSchema(otherApprovals: TaxApprovalRead[]) {
  const isSeparate = ({ validFrom, validTo }: TaxApprovalRead) =>
    !otherApprovals.some(
      other => validFrom <= other.validTo && other.validFrom <= validTo,
    );
  return z.object({
    approval: approvalSchema.refine(isSeparate, {
      path: ['validFrom'],
      message: 'approvals_overlap',
    }),
  });
}

export function TaxApprovalFormScreen({ route }: StaticScreenProps<Params>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const updateSettings = useUpdateReceiptSettings();
  const { approvals, index } = route.params;
  const editedApproval = index === undefined ? undefined : approvals[index];
  const otherApprovals = approvals.filter(
    approval => approval !== editedApproval,
  );
  const form = useZodForm(buildSchema(otherApprovals), {
    approval: editedApproval ?? EMPTY_APPROVAL,
  });

  async function save({ approval }: { approval: TaxApprovalRead }) {
    await updateSettings.mutateAsync({
      approvals: [...otherApprovals, approval],
    });
    showToast(t('receipts.approval.saved'));
  }

  async function remove() {
    const isConfirmed = await confirm({
      title: t('receipts.approval.removeTitle'),
      message: t('receipts.approval.removeMessage'),
      confirmLabel: t('receipts.approval.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // With no unsaved changes, leaving asks no second question.
    form.reset();
    const isRemoved = await runAction(
      updateSettings.mutateAsync({ approvals: otherApprovals }),
      t('receipts.approval.removed'),
    );
    if (isRemoved && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <FormLayout
      title={t('receipts.approval.title')}
      form={form}
      primaryAction={{ label: t('common.save'), save }}
      headerActions={
        editedApproval && (
          <IconButton
            icon={icons.Trash2}
            label={t('receipts.approval.remove')}
            requiresOnline
            onPress={remove}
          />
        )
      }
    >
      <FormProvider {...form}>
        <ApprovalFields />
      </FormProvider>
    </FormLayout>
  );
}
