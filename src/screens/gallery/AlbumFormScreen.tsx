import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateAlbum, useUpdateAlbum } from '../../api/albums';
import fieldLimits from '../../api/fieldLimits.json';
import type { AlbumRead } from '../../api/schema';
import {
  DateField,
  FormLayout,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';
import { getToday } from '../../utils/dates';
import { buildRequiredText } from '../../utils/validation';

const schema = z.object({
  title: buildRequiredText(fieldLimits.AlbumCreate.title),
  date: z.string(),
});

export function AlbumFormScreen({
  route,
}: StaticScreenProps<{ album?: AlbumRead }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { album } = route.params;
  const createAlbum = useCreateAlbum();
  const updateAlbum = useUpdateAlbum();
  const form = useZodForm(schema, {
    title: album?.title ?? '',
    date: album?.date ?? getToday(),
  });

  const save = (values: z.output<typeof schema>, newId: string) =>
    album
      ? updateAlbum.mutateAsync({ ...values, id: album.id })
      : createAlbum.mutateAsync({ ...values, id: newId });

  function closeForm({ id }: AlbumRead) {
    if (album) {
      showToast(t('albums.saved'));
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.replace('Album', { id }));
    }
  }

  return (
    <FormLayout
      title={t(album ? 'albums.edit' : 'albums.add')}
      form={form}
      primaryAction={{
        label: t(album ? 'common.save' : 'albums.create'),
        save,
        onSaved: closeForm,
      }}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('common.title')}
      />
      <DateField
        control={form.control}
        name="date"
        label={t('common.date')}
        hint={t('albums.dateHint')}
      />
    </FormLayout>
  );
}
