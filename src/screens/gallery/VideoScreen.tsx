import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { VideoRead } from '../../api/schema';
import { Badge, Screen, ScrollContent, Text } from '../../components/ui';
import { InlinePlayer } from '../../components/videos/InlinePlayer';

export function VideoScreen({
  route,
}: StaticScreenProps<{ video: VideoRead }>) {
  const { t } = useTranslation();
  const { videoId, title, category } = route.params.video;
  return (
    <Screen title={t('videos.video')} fill="surface">
      <ScrollContent>
        <Badge label={t(`videos.categories.${category}`)} />
        <Text variant="subheading">{title}</Text>
        <InlinePlayer videoId={videoId} category={category} autoPlay />
      </ScrollContent>
    </Screen>
  );
}
