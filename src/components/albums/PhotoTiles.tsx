import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { isTransientError } from '../../api/errors';
import type { Upload } from '../../api/UploadQueue';
import { createStyles, radius, spacing } from '../../constants/theme';
import { MediaImage } from '../media/MediaImage';
import { useUploadQueue } from '../media/UploadProvider';
import { Badge, Icon, icons, ProgressBar, Text, Touchable } from '../ui';

type PhotoProps = {
  fileKey: string;
  label: string;
  isCover: boolean;
  onPress(): void;
};

export function PhotoTile({ fileKey, label, isCover, onPress }: PhotoProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={isCover ? `${label}, ${t('albums.cover')}` : label}
      onPress={onPress}
    >
      <MediaImage fileKey={fileKey} style={styles.tile} />
      {isCover && (
        <View style={styles.badge}>
          <Badge label={t('albums.cover')} />
        </View>
      )}
    </Touchable>
  );
}

export function UploadTile({ upload }: { upload: Upload }) {
  const styles = useStyles();
  const { file, status, fraction } = upload;
  return (
    <View style={styles.tile}>
      <Image
        source={{ uri: file.uri }}
        // Android otherwise decodes each photo at its full size.
        resizeMethod="resize"
        style={[
          StyleSheet.absoluteFill,
          status === 'waiting' && styles.waiting,
        ]}
      />
      {status === 'uploading' && (
        <View style={styles.progress}>
          <ProgressBar label={file.name} fraction={fraction} />
        </View>
      )}
      {status === 'failed' && <FailureOverlay upload={upload} />}
    </View>
  );
}

function FailureOverlay({ upload }: { upload: Upload }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const queue = useUploadQueue();
  const canRetry = isTransientError(upload.error);
  const content = (
    <>
      <Icon icon={canRetry ? icons.RotateCw : icons.Ban} color="onFill" />
      <Text
        variant="small"
        weight="semibold"
        color="onFill"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {t(canRetry ? 'media.retry' : 'media.refused')}
      </Text>
    </>
  );
  return (
    <View style={styles.scrim}>
      {canRetry ? (
        <Touchable
          requiresOnline
          style={styles.failure}
          onPress={() => queue.retry(upload.id)}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.failure}>{content}</View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  waiting: { opacity: 0.4 },
  progress: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
  },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.scrim,
  },
}));
