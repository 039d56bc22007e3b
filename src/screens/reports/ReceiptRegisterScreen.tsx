import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePagedQuery } from '../../api/hooks';
import { getRegisterSource } from '../../api/reports';
import { DonationAmount } from '../../components/donations/DonationRow';
import { getRegisterExport } from '../../components/reports/reportExports';
import { TaxYearChip } from '../../components/reports/TaxYearChip';
import {
  Badge,
  FilterBar,
  icons,
  ListRow,
  QueryList,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { ExportButton } from '../../exports/ExportButton';
import { formatDay } from '../../utils/dateFormats';
import { splitInstant } from '../../utils/dates';
import { formatRupees } from '../../utils/numbers';

export function ReceiptRegisterScreen({
  route,
}: StaticScreenProps<{ taxYear: number }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [taxYear, setTaxYear] = useState(route.params.taxYear);
  const register = usePagedQuery(getRegisterSource(taxYear));
  const totals = register.firstPage?.totals;
  return (
    <Screen
      title={t('reports.register.title')}
      fill="surface"
      actions={<ExportButton {...getRegisterExport(taxYear)} />}
    >
      <FilterBar>
        <TaxYearChip value={taxYear} onChange={setTaxYear} />
      </FilterBar>
      {totals && (
        <Row
          accessible
          justify="space-between"
          align="baseline"
          wrap
          style={styles.totals}
        >
          <Text variant="title" isNumeric>
            {formatRupees(totals.totalAmount)}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('reports.register.counts', {
              count: totals.donationCount + totals.voidedCount,
              voidedCount: totals.voidedCount,
            })}
          </Text>
        </Row>
      )}
      <QueryList
        query={register}
        getKey={entry => entry.id}
        getSectionTitle={entry =>
          formatDay(splitInstant(entry.receiptIssuedAt).date)
        }
        renderItem={entry => (
          <ListRow
            title={entry.receiptNo}
            subtitle={[entry.donorName, entry.voidReason]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              <>
                <DonationAmount donation={entry} />
                {entry.voided && (
                  <Badge tone="error" label={t('donations.voided')} />
                )}
              </>
            }
            onPress={() =>
              navigation.navigate('DonationDetail', { id: entry.id })
            }
          />
        )}
        empty={{
          icon: icons.ListOrdered,
          title: t('reports.register.empty'),
          message: t('reports.register.emptyHint'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
