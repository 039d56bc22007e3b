import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, useColors } from '../../constants/theme';
import { Button, Card, Column, ProgressBar, ScrollContent, Text } from '../ui';
import type { Upload } from './useLedgerImport';

export function UploadProgress({
  upload,
  onCancel,
}: {
  upload: Upload;
  onCancel(): void;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fileName, fraction, isDryRun } = upload;
  const status =
    fraction < 1
      ? t('ledgerImport.progress.sending', {
          percent: Math.round(fraction * 100),
        })
      : t(
          isDryRun
            ? 'ledgerImport.progress.reading'
            : 'ledgerImport.progress.importing',
        );
  return (
    <ScrollContent>
      <Card>
        <Column gap="md" style={styles.content}>
          <ActivityIndicator size="large" color={colors.primaryText} />
          <Text weight="semibold" align="center">
            {fileName}
          </Text>
          <ProgressBar fraction={fraction} label={status} />
          <Text variant="small" color="textSecondary" align="center">
            {status}
          </Text>
        </Column>
      </Card>
      {isDryRun && (
        <Button
          variant="neutral"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: spacing.lg } });
