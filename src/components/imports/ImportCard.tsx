import { useTranslation } from 'react-i18next';

import type { ImportRead } from '../../api/schema';
import { formatDateTime } from '../../utils/dateFormats';
import { DonationAmount } from '../donations/DonationRow';
import {
  Badge,
  Button,
  Card,
  Column,
  formatPeriod,
  icons,
  IconTile,
  Row,
  Text,
} from '../ui';

type Props = { ledgerImport: ImportRead; onVoid(): void };

export function ImportCard({ ledgerImport, onVoid }: Props) {
  const { t } = useTranslation();
  const { dateFrom, dateTo, voidReason } = ledgerImport;
  const voided = voidReason !== null;
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile
            icon={icons.FileSpreadsheet}
            tone={voided ? 'neutral' : 'success'}
          />
          <Column accessible grow>
            <Text weight="semibold" numberOfLines={2}>
              {ledgerImport.fileName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${formatDateTime(ledgerImport.createdAt)} · ${ledgerImport.createdByName}`}
            </Text>
          </Column>
        </Row>
        <Column accessible align="flex-start">
          <DonationAmount
            donation={{ amount: ledgerImport.totalAmount, voided }}
          />
          <Text variant="small" color="textSecondary">
            {`${t('donations.count', { count: ledgerImport.importedCount })} · ${formatPeriod({ dateFrom, dateTo })}`}
          </Text>
        </Column>
        {voided ? (
          <Row accessible>
            <Badge tone="error" label={t('donations.voided')} />
            <Text variant="small" color="textBody">
              {voidReason}
            </Text>
          </Row>
        ) : (
          <Button
            size="small"
            variant="neutral"
            icon={icons.Ban}
            label={t('ledgerImport.void.action')}
            requiresOnline
            onPress={onVoid}
          />
        )}
      </Column>
    </Card>
  );
}
