import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getFieldErrors } from '../../api/errors';
import fieldLimits from '../../api/fieldLimits.json';
import { videoCategoryValues, type VideoRead } from '../../api/schema';
import {
  getVideoUrl,
  useCreateVideo,
  useUpdateVideo,
  useVideoLink,
} from '../../api/videos';
import {
  ChipsField,
  FormLayout,
  Notice,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';
import { InlinePlayer } from '../../components/videos/InlinePlayer';
import { useCategoryOptions } from '../../components/videos/useCategoryOptions';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { buildRequiredText } from '../../utils/validation';

const LINK_CHECK_DELAY_MS = 500;

const limits = fieldLimits.VideoCreate;
const schema = z.object({
  link: buildRequiredText(limits.link),
  title: buildRequiredText(limits.title),
  category: z.enum(videoCategoryValues),
});

export function VideoFormScreen({
  route,
}: StaticScreenProps<{ video?: VideoRead }>) {
  const { t } = useTranslation();
  const { video } = route.params;
  const createVideo = useCreateVideo();
  const updateVideo = useUpdateVideo();
  const form = useZodForm(schema, {
    link: video ? getVideoUrl(video.videoId) : '',
    title: video?.title ?? '',
    category: video?.category ?? 'bhajan',
  });
  const { control, setError, clearErrors } = form;
  const [link, category] = useWatch({ control, name: ['link', 'category'] });
  const linkCheck = useVideoLink(
    useDebouncedValue(link.trim(), LINK_CHECK_DELAY_MS),
  );
  const videoId = linkCheck.data?.videoId;
  const existingVideo = linkCheck.data?.existingVideo;

  useEffect(() => {
    const [fieldError] = getFieldErrors(linkCheck.error);
    if (fieldError) {
      setError('link', { message: fieldError[1] });
    } else {
      clearErrors('link');
    }
  }, [linkCheck.error, setError, clearErrors]);

  async function save(values: z.output<typeof schema>, newId: string) {
    if (video) {
      await updateVideo.mutateAsync({ ...values, id: video.id });
    } else {
      await createVideo.mutateAsync({ ...values, id: newId });
    }
    showToast(t('videos.saved'));
  }

  return (
    <FormLayout
      title={t(video ? 'videos.edit' : 'videos.add')}
      form={form}
      primaryAction={{ label: t('common.save'), save }}
    >
      <TextField
        control={control}
        name="link"
        label={t('videos.link')}
        hint={t('videos.linkHint')}
        kind="url"
      />
      {existingVideo && videoId !== video?.videoId && (
        <Notice
          tone="warning"
          message={t('videos.alreadyListed', { title: existingVideo.title })}
        />
      )}
      {videoId && (
        <InlinePlayer key={videoId} videoId={videoId} category={category} />
      )}
      <TextField control={control} name="title" label={t('common.title')} />
      <ChipsField
        control={control}
        name="category"
        label={t('videos.category')}
        options={useCategoryOptions()}
      />
    </FormLayout>
  );
}
