import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isTransientError } from '../../api/errors';
import type { Upload } from '../../api/UploadQueue';
import { spacing } from '../../constants/theme';
import { getErrorText } from '../../i18n/errorText';
import { Button, Card, Notice, ProgressBar, Row, Text } from '../ui';
import { useUploadQueue } from './UploadProvider';

type Props = { uploads: Upload[]; onCancel(): void };

/** A group's progress with Cancel, then its failures with Try again. */
export function UploadStatus({ uploads, onCancel }: Props) {
  if (uploads.length === 0) {
    return null;
  }
  const isRunning = uploads.some(upload => upload.status === 'uploading');
  const Status = isRunning ? UploadProgress : UploadFailure;
  return <Status uploads={uploads} onCancel={onCancel} />;
}

function UploadProgress({ uploads, onCancel }: Props) {
  const { t } = useTranslation();
  const total = uploads.length;
  const endedCount = uploads.filter(
    ({ status }) => status === 'done' || status === 'failed',
  ).length;
  const current = uploads.find(upload => upload.status === 'uploading');
  const label =
    total === 1
      ? t('media.uploading')
      : t('media.uploadingOf', { number: endedCount + 1, total });
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <Text variant="small" weight="semibold" aria-live="polite" isNumeric>
          {label}
        </Text>
        <Button
          variant="link"
          label={t('common.cancel')}
          aria-label={t('media.cancelUpload')}
          onPress={onCancel}
        />
      </Row>
      <ProgressBar
        label={label}
        fraction={(endedCount + (current?.fraction ?? 0)) / total}
      />
    </Card>
  );
}

function UploadFailure({ uploads, onCancel }: Props) {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const failures = uploads.filter(upload => upload.status === 'failed');
  const retriable = failures.filter(upload => isTransientError(upload.error));
  const reasons = new Set(failures.map(upload => getErrorText(upload.error)));
  return (
    <Notice
      tone="error"
      title={t('media.failed', { count: failures.length })}
      message={[...reasons].join('\n')}
    >
      <Row gap="lg" wrap>
        {retriable.length > 0 && (
          <Button
            variant="link"
            label={t('common.tryAgain')}
            requiresOnline
            onPress={() => retriable.forEach(({ id }) => queue.retry(id))}
          />
        )}
        <Button variant="link" label={t('media.dismiss')} onPress={onCancel} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs, gap: 0 } });
