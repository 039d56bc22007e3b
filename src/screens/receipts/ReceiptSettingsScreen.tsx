import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { hasTrustDetails, useReceiptSettings } from '../../api/receipts';
import type { ReceiptSettingsRead, TaxApprovalRead } from '../../api/schema';
import {
  ActionRow,
  Badge,
  Button,
  Card,
  DetailRow,
  icons,
  ListRow,
  Note,
  Notice,
  QueryScrollView,
  RowGroup,
  Screen,
  SectionHeader,
  StateMessage,
} from '../../components/ui';
import { formatDate } from '../../utils/dateFormats';
import { getToday } from '../../utils/dates';

type SectionProps = { settings: ReceiptSettingsRead };

export function ReceiptSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('receipts.settings')}>
      <QueryScrollView query={useReceiptSettings()}>
        {settings => (
          <>
            <TrustSection settings={settings} />
            <NumberSection settings={settings} />
            <ApprovalSection settings={settings} />
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}

function TrustSection({ settings }: SectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editProps = {
    requiresOnline: true,
    onPress: () => navigation.navigate('TrustDetailsForm', { settings }),
  };
  if (!hasTrustDetails(settings)) {
    return (
      <Card>
        <StateMessage
          icon={icons.Landmark}
          title={t('receipts.trust.empty')}
          message={t('receipts.trust.setupHint')}
          action={{ label: t('receipts.trust.add'), ...editProps }}
        />
      </Card>
    );
  }
  const notSet = t('receipts.notSet');
  return (
    <>
      <SectionHeader
        title={t('receipts.trust.title')}
        trailing={
          <Button
            variant="link"
            label={t('common.edit')}
            aria-label={t('receipts.trust.edit')}
            {...editProps}
          />
        }
      />
      <RowGroup>
        <DetailRow
          label={t('receipts.trust.name')}
          value={settings.trustName ?? notSet}
        />
        <DetailRow
          label={t('receipts.trust.regNumber')}
          value={settings.regNumber ?? notSet}
        />
        <DetailRow
          label={t('common.address')}
          value={settings.address ?? notSet}
        />
        <DetailRow
          label={t('receipts.trust.pan')}
          value={settings.pan ?? notSet}
        />
      </RowGroup>
      <Note message={t('receipts.trust.frozen')} />
    </>
  );
}

function NumberSection({ settings }: SectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('ReceiptNumberForm', { settings });
  return (
    <>
      <SectionHeader title={t('receipts.numbers.title')} />
      {settings.needsSequenceConfirmation && (
        <Notice
          tone="warning"
          message={t('errors.receipt_sequence_unconfirmed')}
        >
          <Button
            variant="link"
            label={t('receipts.numbers.confirmTitle')}
            requiresOnline
            onPress={openForm}
          />
        </Notice>
      )}
      <RowGroup>
        <ActionRow
          icon={icons.Hash}
          label={t('receipts.numbers.next')}
          subtitle={settings.nextReceiptNo}
          hasChevron
          requiresOnline
          onPress={openForm}
        />
      </RowGroup>
    </>
  );
}

function ApprovalSection({ settings: { approvals } }: SectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('receipts.approval.listTitle')} />
      <RowGroup>
        {approvals.map((approval, index) => (
          <ListRow
            key={approval.validFrom}
            title={approval.number}
            subtitle={t('common.periods.range', {
              from: formatDate(approval.validFrom),
              to: formatDate(approval.validTo),
            })}
            trailing={<ApprovalStatus {...approval} />}
            requiresOnline
            onPress={() =>
              navigation.navigate('TaxApprovalForm', { approvals, index })
            }
          />
        ))}
        {approvals.length <
          fieldLimits.ReceiptSettingsUpdate.approvals.maxItems && (
          <ActionRow
            icon={icons.Plus}
            label={t('receipts.approval.add')}
            requiresOnline
            onPress={() =>
              navigation.navigate('TaxApprovalForm', { approvals })
            }
          />
        )}
      </RowGroup>
      <Note message={t('receipts.approval.listHint')} />
    </>
  );
}

function ApprovalStatus({ validFrom, validTo }: TaxApprovalRead) {
  const { t } = useTranslation();
  const today = getToday();
  if (validTo < today) {
    return <Badge label={t('receipts.approval.expired')} />;
  }
  return validFrom > today ? (
    <Badge label={t('receipts.approval.upcoming')} tone="primary" />
  ) : (
    <Badge label={t('receipts.approval.current')} tone="success" />
  );
}
