import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PdfPreview } from '../../components/documents/PdfPreview';
import { Screen } from '../../components/ui';
import { formatTaxYear } from '../../utils/dateFormats';

export function DonorStatementScreen({
  route,
}: StaticScreenProps<{ donorId: string; taxYear: number }>) {
  const { t } = useTranslation();
  const { donorId, taxYear } = route.params;
  const year = formatTaxYear(taxYear);
  return (
    <Screen title={t('donors.statement', { year })}>
      <PdfPreview
        url={`/donors/${donorId}/statement?taxYear=${taxYear}`}
        fileName={`donation-statement-${year}.pdf`}
      />
    </Screen>
  );
}
