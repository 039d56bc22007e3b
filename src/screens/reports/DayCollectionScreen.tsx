import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDayReport } from '../../api/reports';
import type { DayReport } from '../../api/schema';
import { AmountRow } from '../../components/reports/AmountRow';
import {
  getDayExport,
  getMethodLabel,
  getRecorderLabel,
} from '../../components/reports/reportExports';
import { ShareList } from '../../components/reports/ShareList';
import { TotalPanel } from '../../components/reports/TotalPanel';
import {
  Avatar,
  Column,
  DateInput,
  DetailRow,
  IconButton,
  icons,
  IconTile,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
  StateMessage,
} from '../../components/ui';
import { QueryRefreshControl } from '../../components/ui/data/QueryState';
import { ExportButton } from '../../exports/ExportButton';
import { getToday, shiftDate } from '../../utils/dates';
import { formatRupees } from '../../utils/numbers';

export function DayCollectionScreen() {
  const { t } = useTranslation();
  const [date, setDate] = useState(getToday);
  const query = useDayReport(date);
  return (
    <Screen
      title={t('reports.day.title')}
      actions={
        query.data && <ExportButton {...getDayExport(query.data, date)} />
      }
    >
      <ScrollContent refreshControl={<QueryRefreshControl query={query} />}>
        <Row align="flex-end" gap="xs">
          <Column grow>
            <DateInput
              label={t('common.date')}
              value={date}
              maximumDate={getToday()}
              onChange={value => setDate(value ?? date)}
            />
          </Column>
          <IconButton
            icon={icons.ChevronLeft}
            label={t('reports.day.previous')}
            onPress={() => setDate(shiftDate(date, -1))}
          />
          <IconButton
            icon={icons.ChevronRight}
            label={t('reports.day.next')}
            disabled={date >= getToday()}
            onPress={() => setDate(shiftDate(date, 1))}
          />
        </Row>
        <QueryView query={query}>
          {report => <DayFigures report={report} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function DayFigures({ report }: { report: DayReport }) {
  const { t } = useTranslation();
  const { methods, recorders, totals } = report;
  if (totals.donationCount === 0) {
    return (
      <StateMessage
        icon={icons.Banknote}
        title={t('reports.day.empty')}
        message={t('reports.day.emptyHint')}
      />
    );
  }
  return (
    <>
      <TotalPanel
        label={t('reports.day.cash')}
        amount={methods.find(item => item.method === 'cash')?.totalAmount ?? 0}
        detail={t('reports.day.total', {
          amount: totals.totalAmount,
          count: totals.donationCount,
        })}
      />
      <SectionHeader title={t('reports.methods.title')} />
      <ShareList items={methods} totals={totals} getLabel={getMethodLabel} />
      <SectionHeader title={t('reports.day.byRecorder')} />
      {recorders.map(recorder => (
        <RowGroup key={recorder.userId}>
          <AmountRow
            label={getRecorderLabel(recorder)}
            amount={recorder.totalAmount}
            detail={t('donations.count', { count: recorder.donationCount })}
            leading={
              recorder.userName ? (
                <Avatar name={recorder.userName} />
              ) : (
                <IconTile icon={icons.FileUp} isRound />
              )
            }
          />
          {recorder.methods.map(item => (
            <DetailRow
              key={item.method}
              label={getMethodLabel(item)}
              value={formatRupees(item.totalAmount)}
            />
          ))}
        </RowGroup>
      ))}
    </>
  );
}
