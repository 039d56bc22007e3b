import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getFieldErrors } from '../../api/errors';
import fieldLimits from '../../api/fieldLimits.json';
import { useEmailReceipt } from '../../api/receipts';
import type { DonationRead } from '../../api/schema';
import { getErrorText } from '../../i18n/errorText';
import { buildRequiredText } from '../../utils/validation';
import {
  Button,
  icons,
  Notice,
  Sheet,
  showToast,
  TextField,
  useZodForm,
} from '../ui';

const schema = z.object({
  email: buildRequiredText(fieldLimits.ReceiptEmail.email),
});

/** Renders nothing for a voided donation, whose receipt is not sent. */
export function EmailReceiptButton({ donation }: { donation: DonationRead }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (donation.voided) {
    return null;
  }
  return (
    <>
      <Button
        label={t('receipts.email.action')}
        icon={icons.Mail}
        variant="tinted"
        size="small"
        grow
        requiresOnline
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EmailSheet donation={donation} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

function EmailSheet({
  donation,
  onClose,
}: {
  donation: DonationRead;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const emailReceipt = useEmailReceipt();
  const form = useZodForm(schema, {
    email: donation.donorEmail ?? donation.receiptEmailedTo ?? '',
  });
  const [errorText, setErrorText] = useState<string | null>(null);

  const send = form.handleSubmit(async ({ email }) => {
    setErrorText(null);
    try {
      await emailReceipt.mutateAsync({ id: donation.id, email });
      showToast(t('receipts.email.sent', { email }));
      onClose();
    } catch (error) {
      const reason = getFieldErrors(error)[0]?.[1];
      if (reason) {
        form.setError('email', { message: reason });
      } else {
        setErrorText(getErrorText(error));
      }
    }
  });

  return (
    <Sheet
      isVisible
      title={t('receipts.email.title')}
      message={t('receipts.email.message', { receiptNo: donation.receiptNo })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('receipts.email.address')}
        kind="email"
      />
      {errorText && <Notice tone="error" message={errorText} />}
      <Button
        label={t('receipts.email.send')}
        icon={icons.Send}
        requiresOnline
        isLoading={form.formState.isSubmitting}
        onPress={() => send()}
      />
    </Sheet>
  );
}
