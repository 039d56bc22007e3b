import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDonation } from '../../api/donations';
import { canGetReceipt } from '../../api/receipts';
import type { DonationRead } from '../../api/schema';
import { DonationActions } from '../../components/donations/DonationActions';
import { DonationLinks } from '../../components/donations/DonationLinks';
import {
  DonationAmount,
  getDonorLabel,
} from '../../components/donations/DonationRow';
import { GenerateReceiptCard } from '../../components/receipts/GenerateReceiptCard';
import { ReceiptCard } from '../../components/receipts/ReceiptCard';
import {
  Badge,
  BottomBar,
  Button,
  Card,
  Column,
  DetailRow,
  IconButton,
  icons,
  Notice,
  QueryScrollView,
  RowGroup,
  Screen,
  Text,
} from '../../components/ui';
import { formatDate, formatDateTime } from '../../utils/dateFormats';

type Params = {
  id: string;
  donation?: DonationRead;
  /** Set by "Save and generate receipt". */
  generatesReceipt?: boolean;
};

export function DonationDetailScreen({ route }: StaticScreenProps<Params>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, generatesReceipt = false } = route.params;
  const query = useDonation(id, route.params.donation);
  // The request holds for one attempt; a later receipt needs the user's confirmation.
  const [isReceiptRequested, setIsReceiptRequested] =
    useState(generatesReceipt);
  const clearRequest = useCallback(() => setIsReceiptRequested(false), []);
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
                {donation.receiptNo && !donation.voided && (
                  <Badge label={t('receipts.issued')} tone="success" />
                )}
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
            {donation.receiptIssuedAt && (
              <ReceiptCard
                donation={donation}
                issuedAt={donation.receiptIssuedAt}
              />
            )}
            {canGetReceipt(donation) && (
              <GenerateReceiptCard
                donation={donation}
                isRequested={isReceiptRequested}
                onRequestStart={clearRequest}
              />
            )}
            <DonationFacts donation={donation} />
            <DonationLinks donation={donation} />
            {!donation.voided && <DonationActions donation={donation} />}
          </>
        )}
      </QueryScrollView>
      {generatesReceipt && (
        <BottomBar>
          <Button
            label={t('donations.addAnother')}
            icon={icons.Plus}
            variant="tinted"
            grow
            requiresOnline
            onPress={() =>
              navigation.dispatch(StackActions.replace('DonationForm', {}))
            }
          />
        </BottomBar>
      )}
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
