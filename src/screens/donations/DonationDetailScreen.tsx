import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDonation, useVoidDonation } from '../../api/donations';
import fieldLimits from '../../api/fieldLimits.json';
import type { DonationRead } from '../../api/schema';
import {
  DonationAmount,
  getDonorLabel,
} from '../../components/donations/DonationRow';
import {
  ActionRow,
  Card,
  Column,
  DetailRow,
  IconButton,
  icons,
  Note,
  Notice,
  QueryScrollView,
  ReasonSheet,
  RowGroup,
  Screen,
  showToast,
  Text,
} from '../../components/ui';
import { formatDate, formatDateTime } from '../../utils/dateFormats';

export function DonationDetailScreen({
  route,
}: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDonation(route.params.id);
  const editable =
    query.data && !query.data.voided && !query.data.receiptNo
      ? query.data
      : null;
  return (
    <Screen
      title={t('donations.detailTitle')}
      actions={
        editable && (
          <IconButton
            icon={icons.Pencil}
            label={t('common.edit')}
            requiresOnline
            onPress={() =>
              navigation.navigate('DonationForm', { donation: editable })
            }
          />
        )
      }
    >
      <QueryScrollView query={query}>
        {donation => (
          <>
            <Card>
              <Column align="center" gap="xs">
                <DonationAmount donation={donation} variant="display" />
                <Text weight="semibold" align="center">
                  {getDonorLabel(donation)}
                </Text>
              </Column>
            </Card>
            {donation.voidedAt && (
              <Notice
                tone="error"
                icon={icons.Ban}
                title={t('donations.void.voidedOn', {
                  time: formatDateTime(donation.voidedAt),
                })}
                message={donation.voidReason ?? ''}
              />
            )}
            <DonationFacts donation={donation} />
            {!donation.voided && <VoidSection donation={donation} />}
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}

function DonationFacts({ donation }: { donation: DonationRead }) {
  const { t } = useTranslation();
  const payment = [
    t(`donations.methods.${donation.method}`),
    donation.paymentReference,
  ];
  return (
    <RowGroup>
      <DetailRow label={t('common.date')} value={formatDate(donation.date)} />
      <DetailRow
        label={t('donations.paidBy')}
        value={payment.filter(Boolean).join(' · ')}
      />
      <DetailRow
        label={t('donations.campaign')}
        value={donation.campaignTitle ?? t('donations.noCampaign')}
      />
      {donation.donationType !== 'general' && (
        <DetailRow
          label={t('donations.type')}
          value={t(`donations.types.${donation.donationType}`)}
        />
      )}
      {donation.paperReceiptNo && (
        <DetailRow
          label={t('donations.paperReceiptNumber')}
          value={donation.paperReceiptNo}
        />
      )}
      <DetailRow
        label={t('donations.recordedBy')}
        value={donation.createdByName}
      />
    </RowGroup>
  );
}

function VoidSection({ donation }: { donation: DonationRead }) {
  const { t } = useTranslation();
  const voidDonation = useVoidDonation();
  const [isOpen, setIsOpen] = useState(false);

  async function submit(reason: string) {
    await voidDonation.mutateAsync({ id: donation.id, reason });
    showToast(t('donations.void.done'));
  }

  return (
    <>
      {donation.receiptNo && (
        <Note icon={icons.Lock} message={t('errors.donation_has_receipt')} />
      )}
      <RowGroup>
        <ActionRow
          icon={icons.Ban}
          tone="error"
          label={t('donations.void.action')}
          requiresOnline
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <ReasonSheet
        title={t('donations.void.title', { amount: donation.amount })}
        message={t('donations.void.message')}
        label={t('donations.void.reason')}
        limits={fieldLimits.DonationVoid.reason}
        confirmLabel={t('donations.void.confirm')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        onSubmit={submit}
      />
    </>
  );
}
