import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../adapters/context';
import type { VideoCategory } from '../../api/schema';
import { getVideoUrl } from '../../api/videos';
import { darkColors, radius } from '../../constants/theme';
import {
  Button,
  Column,
  icons,
  Notice,
  Touchable,
  useContactActions,
} from '../ui';
import { VideoPreview } from './VideoPreview';

type Props = { videoId: string; category: VideoCategory; autoPlay?: boolean };

/** A drawn preview that becomes the player when pressed. */
export function InlinePlayer({ videoId, category, autoPlay }: Props) {
  const { t } = useTranslation();
  const { VideoPlayer } = useAdapters();
  const { openUrl } = useContactActions();
  const [status, setStatus] = useState<'idle' | 'playing' | 'failed'>(
    autoPlay ? 'playing' : 'idle',
  );
  return (
    <Column gap="md">
      {status === 'playing' ? (
        <View style={[styles.frame, styles.player]}>
          <VideoPlayer videoId={videoId} onError={() => setStatus('failed')} />
        </View>
      ) : (
        <Touchable
          aria-label={t('videos.play')}
          onPress={() => setStatus('playing')}
        >
          <VideoPreview
            category={category}
            buttonSize={64}
            style={styles.frame}
          />
        </Touchable>
      )}
      {status === 'failed' && (
        <Notice tone="warning" message={t('videos.playFailed')} />
      )}
      {status !== 'idle' && (
        <Button
          variant="tinted"
          icon={icons.ExternalLink}
          label={t('videos.openInYouTube')}
          onPress={() => openUrl(getVideoUrl(videoId))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  player: { backgroundColor: darkColors.background },
});
