import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReadiness } from '../../api/reports';
import type { StatementReadiness } from '../../api/schema';
import { getStatementExport } from '../../components/reports/statementExport';
import {
  GroupSection,
  ReadinessCard,
  RepairSection,
} from '../../components/reports/StatementSections';
import { TaxYearChip } from '../../components/reports/TaxYearChip';
import {
  BottomBar,
  Button,
  icons,
  Note,
  Notice,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  StateMessage,
  useConfirm,
} from '../../components/ui';
import { QueryRefreshControl } from '../../components/ui/data/QueryState';
import { useExport } from '../../exports/ExportProvider';
import { getTaxYear, getToday } from '../../utils/dates';

export function YearlyStatementScreen({
  route,
}: StaticScreenProps<{ taxYear: number }>) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const startExport = useExport();
  const [taxYear, setTaxYear] = useState(route.params.taxYear);
  const query = useReadiness(taxYear);

  async function exportStatement({ form, needsRepair }: StatementReadiness) {
    const isConfirmed =
      needsRepair.donorCount === 0 ||
      (await confirm({
        title: t('statement.incomplete.title', {
          count: needsRepair.donorCount,
        }),
        message: t('statement.incomplete.message', {
          amount: needsRepair.totalAmount,
        }),
        confirmLabel: t('statement.incomplete.confirm'),
      }));
    if (isConfirmed) {
      await startExport(getStatementExport(taxYear, form));
    }
  }

  return (
    <Screen title={t('statement.title')}>
      <ScrollContent refreshControl={<QueryRefreshControl query={query} />}>
        <Row>
          <TaxYearChip value={taxYear} onChange={setTaxYear} />
        </Row>
        <QueryView query={query}>
          {readiness => <Readiness readiness={readiness} taxYear={taxYear} />}
        </QueryView>
      </ScrollContent>
      <BottomBar>
        <Button
          grow
          icon={icons.Share}
          label={t('statement.export')}
          requiresOnline
          disabled={!query.data?.ready.donorCount}
          onPress={() => query.data && exportStatement(query.data)}
        />
      </BottomBar>
    </Screen>
  );
}

function Readiness(props: { readiness: StatementReadiness; taxYear: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { readiness, taxYear } = props;
  if (readiness.totals.donationCount === 0) {
    return (
      <StateMessage
        icon={icons.Landmark}
        title={t('statement.empty')}
        message={t('statement.emptyHint')}
        action={{
          label: t('ledgerImport.title'),
          onPress: () => navigation.navigate('LedgerImport'),
        }}
      />
    );
  }
  return (
    <>
      <ReadinessCard readiness={readiness} />
      {taxYear === getTaxYear(getToday()) && (
        <Note icon={icons.Clock} message={t('statement.yearIsRunning')} />
      )}
      {readiness.withoutApproval.donationCount > 0 && (
        <Notice
          tone="warning"
          title={t('statement.approval.title', {
            amount: readiness.withoutApproval.totalAmount,
          })}
          message={t('statement.groups.withoutApproval.hint')}
        >
          <Button
            variant="link"
            label={t('statement.approval.action')}
            onPress={() => navigation.navigate('ReceiptSettings')}
          />
        </Notice>
      )}
      {readiness.needsRepair.donorCount > 0 && (
        <RepairSection taxYear={taxYear} />
      )}
      <GroupSection
        {...props}
        title={t('statement.sharesTitle', {
          amount: readiness.totals.totalAmount,
        })}
        groups={['ready', 'needsRepair', 'donationBox']}
      />
      <GroupSection
        {...props}
        title={t('statement.checksTitle')}
        groups={[
          'anonymous',
          'foreignSource',
          'prohibitedCash',
          'nonDeductibleCash',
          'yearlyCashOverLimit',
        ]}
      />
      <Note message={t('statement.unconfirmed')} />
    </>
  );
}
