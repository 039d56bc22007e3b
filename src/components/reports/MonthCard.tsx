import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MonthReport } from '../../api/schema';
import { formatDate, formatTaxYear } from '../../utils/dateFormats';
import { formatRupees } from '../../utils/numbers';
import {
  Badge,
  Card,
  Column,
  icons,
  Row,
  SegmentedControl,
  StateMessage,
  Text,
} from '../ui';
import { MonthChart } from './MonthChart';

type Props = { report: MonthReport; taxYear: number };

export function MonthCard({ report, taxYear }: Props) {
  const { t } = useTranslation();
  const [view, setView] = useState<'chart' | 'table'>('chart');
  if (report.totals.donationCount + report.previousYear.donationCount === 0) {
    return (
      <Card>
        <StateMessage
          icon={icons.ChartColumn}
          title={t('statement.empty')}
          message={t('statement.emptyHint')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Column gap="sm">
        <Row align="flex-start">
          <Column accessible grow>
            <Text
              variant="headline"
              isNumeric
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatRupees(report.totals.totalAmount)}
            </Text>
            <Text variant="small" color="textSecondary">
              {t('donations.count', { count: report.totals.donationCount })}
            </Text>
          </Column>
          <SegmentedControl<typeof view>
            value={view}
            onChange={setView}
            options={[
              {
                value: 'chart',
                label: t('reports.months.chartView'),
                icon: icons.ChartColumn,
              },
              {
                value: 'table',
                label: t('common.views.table'),
                icon: icons.Table2,
              },
            ]}
          />
        </Row>
        <Comparison report={report} />
        {view === 'chart' ? (
          <MonthChart months={report.items} taxYear={taxYear} />
        ) : (
          <MonthTable report={report} taxYear={taxYear} />
        )}
      </Column>
    </Card>
  );
}

function Comparison({ report }: Pick<Props, 'report'>) {
  const { t } = useTranslation();
  const previousAmount = report.previousYearToDate.totalAmount;
  if (previousAmount === 0) {
    return null;
  }
  const percent = Math.round(
    (report.totals.totalAmount / previousAmount - 1) * 100,
  );
  const isWholeYear = previousAmount === report.previousYear.totalAmount;
  return (
    <Row accessible wrap>
      <Badge
        tone={percent < 0 ? 'warning' : 'success'}
        label={t(percent < 0 ? 'reports.months.down' : 'reports.months.up', {
          percent: Math.abs(percent),
        })}
      />
      <Text variant="caption" color="textSecondary">
        {t(
          isWholeYear
            ? 'reports.months.againstYear'
            : 'reports.months.againstDate',
          { amount: previousAmount },
        )}
      </Text>
    </Row>
  );
}

function MonthTable({ report, taxYear }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <TableRow
        isEmphasized
        label={t('reports.months.month')}
        previous={formatTaxYear(taxYear - 1)}
        current={formatTaxYear(taxYear)}
      />
      {report.items.map(({ month, totalAmount, previousYear }) => (
        <TableRow
          key={month}
          label={formatDate(month, 'MMM')}
          previous={formatRupees(previousYear.totalAmount)}
          current={formatRupees(totalAmount)}
        />
      ))}
      <TableRow
        isEmphasized
        label={t('reports.total')}
        previous={formatRupees(report.previousYear.totalAmount)}
        current={formatRupees(report.totals.totalAmount)}
      />
    </Column>
  );
}

type RowProps = {
  label: string;
  previous: string;
  current: string;
  isEmphasized?: boolean;
};

function TableRow({ label, previous, current, isEmphasized }: RowProps) {
  const textProps = {
    variant: 'small',
    weight: isEmphasized ? 'semibold' : 'regular',
    isNumeric: true,
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <Row accessible>
      <Text {...textProps} color="textBody" style={styles.label}>
        {label}
      </Text>
      <Text
        {...textProps}
        color="textSecondary"
        align="right"
        style={styles.amount}
      >
        {previous}
      </Text>
      <Text {...textProps} align="right" style={styles.amount}>
        {current}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  amount: { flex: 2 },
});
