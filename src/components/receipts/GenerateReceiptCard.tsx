import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useGenerateReceipt } from '../../api/receipts';
import type { DonationRead } from '../../api/schema';
import { getErrorText } from '../../i18n/errorText';
import {
  Button,
  Card,
  Column,
  icons,
  IconTile,
  Notice,
  Row,
  showToast,
  Text,
  useConfirm,
} from '../ui';
import { useReceiptSetup } from './useReceiptSetup';

type Props = {
  donation: DonationRead;
  /** The user asked for the receipt when saving, so it is issued at once, without a question. */
  isRequested: boolean;
  onRequestStart(): void;
};

export function GenerateReceiptCard({
  donation,
  isRequested,
  onRequestStart,
}: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { requireReceiptSettings } = useReceiptSetup();
  const generateReceipt = useGenerateReceipt();

  const {
    mutate: start,
    isPending,
    error,
  } = useMutation({
    async mutationFn({ isConfirmed }: { isConfirmed: boolean }) {
      const settings = await requireReceiptSettings();
      if (
        settings &&
        (isConfirmed || (await confirmReceipt(settings.nextReceiptNo)))
      ) {
        const { receiptNo } = await generateReceipt.mutateAsync(donation.id);
        showToast(t('receipts.generate.done', { receiptNo }));
      }
    },
  });

  function confirmReceipt(receiptNo: string) {
    return confirm({
      title: t('receipts.generate.title', { amount: donation.amount }),
      message: t('receipts.generate.message', {
        name: donation.donorName,
        receiptNo,
      }),
      confirmLabel: t('receipts.generate.confirm'),
    });
  }

  useEffect(() => {
    if (isRequested) {
      onRequestStart();
      start({ isConfirmed: true });
    }
  }, [isRequested, onRequestStart, start]);

  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon={icons.ReceiptIndianRupee} tone="warning" size={44} />
          <Column grow>
            <Text weight="semibold">{t('receipts.none')}</Text>
            <Text variant="small" color="textSecondary">
              {t('receipts.noneHint')}
            </Text>
          </Column>
        </Row>
        {error && <Notice tone="error" message={getErrorText(error)} />}
        <Button
          label={t('receipts.generate.action')}
          requiresOnline
          isLoading={isPending}
          onPress={() => start({ isConfirmed: false })}
        />
      </Column>
    </Card>
  );
}
