import { t } from 'i18next';
import { StyleSheet } from 'react-native';

import type { DonationRead } from '../../api/schema';
import { formatRupees } from '../../utils/numbers';
import { Avatar, Badge, icons, IconTile, ListRow, Text } from '../ui';

export function getDonorLabel(donation: DonationRead): string {
  return donation.donorName ?? t('donations.donationBox');
}

export function describeDonation({
  method,
  campaignTitle,
}: DonationRead): string {
  return `${t(`donations.methods.${method}`)} · ${campaignTitle ?? t('donations.noCampaign')}`;
}

export function DonationRow({
  donation,
  onPress,
}: {
  donation: DonationRead;
  onPress(): void;
}) {
  return (
    <ListRow
      leading={
        donation.donorName ? (
          <Avatar name={donation.donorName} />
        ) : (
          <IconTile icon={icons.Coins} tone="warning" isRound />
        )
      }
      title={getDonorLabel(donation)}
      subtitle={describeDonation(donation)}
      trailing={
        <>
          <DonationAmount donation={donation} />
          <ReceiptStatus donation={donation} />
        </>
      }
      onPress={onPress}
    />
  );
}

type AmountProps = {
  donation: Pick<DonationRead, 'amount' | 'voided'>;
  variant?: 'small' | 'body' | 'display';
};

export function DonationAmount({
  donation: { amount, voided },
  variant,
}: AmountProps) {
  return (
    <Text
      variant={variant}
      weight={variant === 'display' ? 'bold' : 'semibold'}
      color={voided ? 'textSecondary' : 'textPrimary'}
      isNumeric
      numberOfLines={1}
      adjustsFontSizeToFit
      style={voided && styles.voided}
    >
      {formatRupees(amount)}
    </Text>
  );
}

export function ReceiptStatus({ donation }: { donation: DonationRead }) {
  const receiptNumber = donation.receiptNo ?? donation.paperReceiptNo;
  if (donation.voided) {
    return <Badge label={t('donations.voided')} tone="error" />;
  }
  if (receiptNumber) {
    return (
      <Text variant="caption" color="textSecondary" align="right" isNumeric>
        {receiptNumber}
      </Text>
    );
  }
  return donation.isDonationBox ? null : (
    <Badge label={t('donations.noReceipt')} tone="warning" />
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
