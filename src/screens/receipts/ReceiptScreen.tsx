import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDonation } from '../../api/donations';
import { PdfPreview } from '../../components/documents/PdfPreview';
import { EmailReceiptButton } from '../../components/receipts/EmailReceiptButton';
import { getReceiptDocument } from '../../components/receipts/receiptDocument';
import { QueryView, Screen } from '../../components/ui';

export function ReceiptScreen({
  route,
}: StaticScreenProps<{ donationId: string }>) {
  const { t } = useTranslation();
  const query = useDonation(route.params.donationId);
  return (
    <Screen title={query.data?.receiptNo ?? t('receipts.title')}>
      <QueryView query={query}>
        {donation => (
          <PdfPreview {...getReceiptDocument(donation)}>
            <EmailReceiptButton donation={donation} />
          </PdfPreview>
        )}
      </QueryView>
    </Screen>
  );
}
