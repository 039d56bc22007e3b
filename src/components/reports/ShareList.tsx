import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DonationTotals } from '../../api/schema';
import { spacing } from '../../constants/theme';
import { formatRupees } from '../../utils/numbers';
import { Column, ProgressBar, Row, RowGroup, Text } from '../ui';

type Props<Item> = {
  items: Item[];
  totals: DonationTotals;
  getLabel(item: NoInfer<Item>): string;
};

/** The parts of a total, each with its amount and a bar for its share. */
export function ShareList<Item extends DonationTotals>({
  items,
  totals,
  getLabel,
}: Props<Item>) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {items.map((item, index) => {
        const fraction = item.totalAmount / totals.totalAmount;
        return (
          <Column key={index} accessible gap="xs" style={styles.row}>
            <Row justify="space-between" wrap>
              <Text weight="medium">{getLabel(item)}</Text>
              <Text weight="semibold" isNumeric>
                {formatRupees(item.totalAmount)}
              </Text>
            </Row>
            <ProgressBar fraction={fraction} label={getLabel(item)} />
            <Text variant="caption" color="textSecondary">
              {`${t('donations.count', { count: item.donationCount })} · ${Math.round(fraction * 100)}%`}
            </Text>
          </Column>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
