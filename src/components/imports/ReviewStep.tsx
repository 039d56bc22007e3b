import { useTranslation } from 'react-i18next';

import type { ImportResult } from '../../api/schema';
import { formatDate } from '../../utils/dateFormats';
import { formatNumber, formatRupees } from '../../utils/numbers';
import { TotalPanel } from '../reports/TotalPanel';
import {
  Button,
  DetailRow,
  formatPeriod,
  icons,
  ListRow,
  Notice,
  RowGroup,
  SectionHeader,
  StateMessage,
  Text,
} from '../ui';
import { IssueList } from './IssueList';
import { StepLayout, type StepProps } from './StepLayout';

const SHOWN_CAMPAIGN_COUNT = 8;

type Props = StepProps & {
  result: ImportResult;
  onBack(): void;
  onPickFile(): void;
  onConfirm(): void;
};

export function ReviewStep({
  result,
  errorText,
  onBack,
  onPickFile,
  onConfirm,
}: Props) {
  const { t } = useTranslation();
  const { importedCount, errorCount, warningCount } = result;
  const mainAction =
    importedCount > 0
      ? {
          label: t('ledgerImport.review.confirm', { count: importedCount }),
          onPress: onConfirm,
        }
      : { label: t('ledgerImport.file.chooseAgain'), onPress: onPickFile };
  return (
    <StepLayout
      errorText={errorText}
      buttons={
        <>
          <Button
            variant="neutral"
            label={t('ledgerImport.steps.columns')}
            onPress={onBack}
          />
          <Button grow requiresOnline {...mainAction} />
        </>
      }
    >
      {errorCount > 0 ? (
        <>
          <Notice
            tone="error"
            title={t('ledgerImport.review.errors', { count: errorCount })}
            message={t('ledgerImport.review.errorsHint')}
          />
          <IssueList
            tone="error"
            issues={result.errors}
            totalCount={errorCount}
          />
        </>
      ) : (
        <Summary result={result} />
      )}
      {warningCount > 0 && (
        <>
          <SectionHeader title={t('ledgerImport.review.warnings')} />
          <IssueList
            tone="warning"
            issues={result.warnings}
            totalCount={warningCount}
          />
        </>
      )}
      {importedCount > 0 && <SampleRows result={result} />}
    </StepLayout>
  );
}

function Summary({ result }: Pick<Props, 'result'>) {
  const { t } = useTranslation();
  const { dateFrom, dateTo, duplicateCount, newCampaignTitles } = result;
  if (!dateFrom || !dateTo) {
    return (
      <StateMessage
        icon={duplicateCount ? icons.CheckCheck : icons.SearchX}
        tone={duplicateCount ? 'success' : 'neutral'}
        title={t('ledgerImport.review.nothingNew')}
        message={
          duplicateCount
            ? t('ledgerImport.review.allKnown', { count: duplicateCount })
            : t('ledgerImport.review.noRows')
        }
      />
    );
  }
  const otherCampaignCount = newCampaignTitles.length - SHOWN_CAMPAIGN_COUNT;
  const campaignTexts = [
    ...newCampaignTitles.slice(0, SHOWN_CAMPAIGN_COUNT),
    ...(otherCampaignCount > 0
      ? [t('ledgerImport.review.unlisted', { count: otherCampaignCount })]
      : []),
  ];
  return (
    <>
      <TotalPanel
        label={t('ledgerImport.review.newCount', {
          count: result.importedCount,
        })}
        amount={result.totalAmount}
        detail={formatPeriod({ dateFrom, dateTo })}
      />
      <RowGroup>
        {result.sheetNames.length > 1 && (
          <DetailRow
            label={t('ledgerImport.columns.sheet')}
            value={result.sheetName ?? ''}
          />
        )}
        <DetailRow
          label={t('ledgerImport.review.duplicates')}
          value={formatNumber(duplicateCount)}
        />
        <DetailRow
          label={t('ledgerImport.review.newDonors')}
          value={formatNumber(result.newDonorCount)}
        />
        <DetailRow
          label={t('ledgerImport.review.newCampaigns')}
          value={campaignTexts.join(', ') || t('statement.none')}
        />
      </RowGroup>
    </>
  );
}

function SampleRows({ result }: Pick<Props, 'result'>) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('ledgerImport.review.samples')} />
      <RowGroup>
        {result.sampleRows.map(row => (
          <ListRow
            key={row.rowNumber}
            title={row.donorName ?? t('donations.donationBox')}
            subtitle={`${formatDate(row.date, 'd MMMM yyyy')} · ${t(`donations.methods.${row.method}`)}`}
            trailing={
              <Text weight="semibold" isNumeric>
                {formatRupees(row.amount)}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
