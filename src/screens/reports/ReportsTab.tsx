import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCampaignReport,
  useMethodReport,
  useMonthReport,
} from '../../api/reports';
import { MonthCard } from '../../components/reports/MonthCard';
import {
  getCampaignExport,
  getCampaignLabel,
  getMethodExport,
  getMethodLabel,
  getMonthExport,
} from '../../components/reports/reportExports';
import { ShareList } from '../../components/reports/ShareList';
import { TaxYearChip } from '../../components/reports/TaxYearChip';
import {
  ActionRow,
  icons,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
  type TabScreenProps,
} from '../../components/ui';
import { QueryRefreshControl } from '../../components/ui/data/QueryState';
import { ExportButton } from '../../exports/ExportButton';
import { getTaxYear, getToday } from '../../utils/dates';

export function ReportsTab(screenProps: TabScreenProps) {
  const { t } = useTranslation();
  const [taxYear, setTaxYear] = useState(() => getTaxYear(getToday()));
  const months = useMonthReport(taxYear);
  const campaigns = useCampaignReport(taxYear);
  const methods = useMethodReport(taxYear);
  const refetch = () => {
    campaigns.refetch();
    methods.refetch();
    return months.refetch();
  };

  return (
    <Screen {...screenProps}>
      <ScrollContent
        refreshControl={<QueryRefreshControl query={{ ...months, refetch }} />}
      >
        <Row justify="space-between" wrap>
          <TaxYearChip value={taxYear} onChange={setTaxYear} />
          {months.data && (
            <ExportButton
              label={t('reports.months.export')}
              {...getMonthExport(months.data.items, taxYear)}
            />
          )}
        </Row>
        <QueryView query={months}>
          {report => <MonthCard report={report} taxYear={taxYear} />}
        </QueryView>
        <ReportLinks taxYear={taxYear} />
        {months.data?.totals.donationCount ? (
          <>
            <SectionHeader
              title={t('reports.campaigns.title')}
              trailing={
                campaigns.data && (
                  <ExportButton
                    label={t('reports.campaigns.export')}
                    {...getCampaignExport(campaigns.data.items, taxYear)}
                  />
                )
              }
            />
            <QueryView query={campaigns}>
              {report => <ShareList {...report} getLabel={getCampaignLabel} />}
            </QueryView>
            <SectionHeader
              title={t('reports.methods.title')}
              trailing={
                methods.data && (
                  <ExportButton
                    label={t('reports.methods.export')}
                    {...getMethodExport(methods.data.items, taxYear)}
                  />
                )
              }
            />
            <QueryView query={methods}>
              {report => <ShareList {...report} getLabel={getMethodLabel} />}
            </QueryView>
          </>
        ) : null}
      </ScrollContent>
    </Screen>
  );
}

function ReportLinks({ taxYear }: { taxYear: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ActionRow
        icon={icons.Banknote}
        tone="success"
        label={t('reports.day.title')}
        subtitle={t('reports.day.hint')}
        hasChevron
        onPress={() => navigation.navigate('DayCollection')}
      />
      <ActionRow
        icon={icons.ListOrdered}
        tone="violet"
        label={t('reports.register.title')}
        subtitle={t('reports.register.hint')}
        hasChevron
        onPress={() => navigation.navigate('ReceiptRegister', { taxYear })}
      />
      <ActionRow
        icon={icons.Landmark}
        label={t('statement.title')}
        subtitle={t('statement.hint')}
        hasChevron
        onPress={() => navigation.navigate('YearlyStatement', { taxYear })}
      />
      <ActionRow
        icon={icons.FileUp}
        tone="cyan"
        label={t('ledgerImport.title')}
        subtitle={t('ledgerImport.hint')}
        hasChevron
        onPress={() => navigation.navigate('LedgerImport')}
      />
      <ActionRow
        icon={icons.History}
        tone="neutral"
        label={t('ledgerImport.history.title')}
        hasChevron
        onPress={() => navigation.navigate('ImportHistory')}
      />
    </RowGroup>
  );
}
