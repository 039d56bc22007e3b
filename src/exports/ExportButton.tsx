import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, icons } from '../components/ui';
import { useExport } from './ExportProvider';
import type { ExportFormat, ExportSpec } from './writeExport';

type Props<Row> = Omit<ExportSpec<Row>, 'format'> & {
  /** Says which rows the file will hold. */
  description?: string;
  /** Tells several buttons on one screen apart. */
  label?: string;
};

/** The header button that exports rows as CSV or XLSX. */
export function ExportButton<Row>({ description, label, ...spec }: Props<Row>) {
  const { t } = useTranslation();
  const startExport = useExport();
  const [isOpen, setIsOpen] = useState(false);
  const exportAs = (format: ExportFormat) => () =>
    startExport({ ...spec, format });
  return (
    <>
      <IconButton
        icon={icons.Share}
        label={label ?? t('common.export.action')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={label ?? t('common.export.action')}
        message={description}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: icons.FileText,
            label: t('common.export.csv'),
            onPress: exportAs('csv'),
          },
          {
            icon: icons.FileSpreadsheet,
            label: t('common.export.xlsx'),
            onPress: exportAs('xlsx'),
          },
        ]}
      />
    </>
  );
}
