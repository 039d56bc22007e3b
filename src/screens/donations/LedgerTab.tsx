import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCampaigns } from '../../api/campaigns';
import { useDashboard } from '../../api/dashboard';
import { getLedgerSource } from '../../api/donations';
import { usePagedQuery } from '../../api/hooks';
import { canGetReceipt } from '../../api/receipts';
import {
  paymentMethodValues,
  type DonationRead,
  type PaymentMethod,
} from '../../api/schema';
import { DonationRow } from '../../components/donations/DonationRow';
import {
  getLedgerColumns,
  getLedgerExport,
} from '../../components/donations/ledgerColumns';
import {
  Button,
  Column,
  DataTable,
  FilterBar,
  FilterChip,
  formatPeriod,
  IconButton,
  icons,
  PeriodChip,
  QueryList,
  Row,
  Screen,
  SearchField,
  Text,
  type TabScreenProps,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { ExportButton } from '../../exports/ExportButton';
import { usePreference } from '../../session/PreferencesProvider';
import { formatDay } from '../../utils/dateFormats';
import { formatRupees } from '../../utils/numbers';
import { getPeriodRange, type Period } from '../../utils/periods';

export function LedgerTab(screenProps: TabScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = usePreference('ledgerView', ['cards', 'table']);
  const [search, setSearch] = useState<string>();
  const [chosenPeriod, setChosenPeriod] = useState<Period>();
  const [campaignId, setCampaignId] = useState<string>();
  const [method, setMethod] = useState<PaymentMethod>();
  // A search covers the whole ledger until the user chooses a period.
  const period = chosenPeriod ?? (search ? 'allTime' : 'thisMonth');
  const filter = { search, campaignId, method, ...getPeriodRange(period) };
  const ledger = usePagedQuery(getLedgerSource(filter));
  const totals = ledger.firstPage?.totals;
  const hasDonation = useDashboard().data?.setup?.hasDonation;
  const mayLackReceipts =
    ledger.hasNextPage || ledger.data?.some(canGetReceipt);
  const campaignOptions =
    useCampaigns().data?.map(({ id, title }) => ({
      value: id,
      label: title,
    })) ?? [];

  const openDonation = (donation: DonationRead) =>
    navigation.navigate('DonationDetail', { id: donation.id, donation });
  const addAction = {
    label: t('donations.add'),
    onPress: () => navigation.navigate('DonationForm', {}),
  };
  const listProps = {
    query: ledger,
    getKey: (donation: DonationRead) => donation.id,
    isFiltered: Boolean(search || campaignId || method),
    empty: {
      icon: icons.IndianRupee,
      title: t('donations.empty'),
      message: t('donations.emptyHint'),
      action: addAction,
    },
  };
  const isPeriodEmpty = ledger.data?.length === 0 && !listProps.isFiltered;
  const isTable = view === 'table';

  return (
    <Screen
      {...screenProps}
      fill="surface"
      actions={
        <>
          <IconButton
            icon={isTable ? icons.Rows3 : icons.Table2}
            label={t(isTable ? 'common.views.cards' : 'common.views.table')}
            onPress={() => setView(isTable ? 'cards' : 'table')}
          />
          <ExportButton
            {...getLedgerExport(filter)}
            description={t('donations.exportHint', {
              period: formatPeriod(period),
            })}
          />
          <IconButton
            icon={icons.Plus}
            variant="primary"
            requiresOnline
            {...addAction}
          />
        </>
      }
    >
      <FilterBar
        search={
          <SearchField
            placeholder={t('donations.search')}
            onSearch={setSearch}
          />
        }
      >
        <PeriodChip value={period} onChange={setChosenPeriod} />
        <FilterChip
          label={t('donations.campaign')}
          options={campaignOptions}
          value={campaignId}
          onChange={setCampaignId}
        />
        <FilterChip
          label={t('donations.method')}
          options={paymentMethodValues.map(value => ({
            value,
            label: t(`donations.methods.${value}`),
          }))}
          value={method}
          onChange={setMethod}
        />
      </FilterBar>
      {totals && (
        <Row justify="space-between" wrap style={styles.totals}>
          <Column accessible>
            <Text variant="title" isNumeric>
              {formatRupees(totals.totalAmount)}
            </Text>
            <Text variant="small" color="textSecondary">
              {t('donations.count', { count: totals.donationCount })}
            </Text>
          </Column>
          {isPeriodEmpty && hasDonation && period !== 'allTime' && (
            <Button
              label={t('donations.showAll')}
              variant="link"
              onPress={() => setChosenPeriod('allTime')}
            />
          )}
          {isPeriodEmpty && !hasDonation && (
            <Button
              label={t('donations.importLedger')}
              icon={icons.FileUp}
              variant="link"
              requiresOnline
              onPress={() => navigation.navigate('LedgerImport')}
            />
          )}
          {mayLackReceipts && (
            <Button
              label={t('receipts.batch.screenTitle')}
              icon={icons.ReceiptIndianRupee}
              variant="link"
              onPress={() => navigation.navigate('MissingReceipts', { filter })}
            />
          )}
        </Row>
      )}
      {isTable ? (
        <DataTable
          {...listProps}
          columns={getLedgerColumns()}
          onOpen={openDonation}
        />
      ) : (
        <QueryList
          {...listProps}
          getSectionTitle={donation => formatDay(donation.date)}
          renderItem={donation => (
            <DonationRow
              donation={donation}
              onPress={() => openDonation(donation)}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
