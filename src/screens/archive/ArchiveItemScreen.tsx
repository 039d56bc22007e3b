import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useArchiveItem, useDeleteArchiveItem } from '../../api/archive';
import { PDF_MIME } from '../../api/media';
import type { ArchiveItemRead } from '../../api/schema';
import { PdfPreview } from '../../components/documents/PdfPreview';
import { ZoomableImage } from '../../components/media/ZoomableImage';
import {
  ActionSheet,
  Column,
  IconButton,
  icons,
  QueryView,
  runAction,
  Screen,
  Text,
  useConfirm,
} from '../../components/ui';
import { createStyles, spacing } from '../../constants/theme';
import { formatDate } from '../../utils/dateFormats';

export function ArchiveItemScreen({
  route,
}: StaticScreenProps<{ item: ArchiveItemRead }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useArchiveItem(route.params.item);
  return (
    <Screen
      title={query.data?.outlet ?? t('archive.item')}
      fill="surface"
      actions={query.data && <ItemMenu item={query.data} />}
    >
      <QueryView query={query}>
        {item => (
          <>
            <ScrollView style={styles.details}>
              <Column style={styles.detailsContent}>
                {item.caption !== '' && (
                  <Text weight="semibold">{item.caption}</Text>
                )}
                <Text variant="small" color="textSecondary">
                  {`${item.outlet} · ${formatDate(item.date)}`}
                </Text>
              </Column>
            </ScrollView>
            <Scan key={item.fileKey} item={item} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Scan({ item: { fileKey, mime, date } }: { item: ArchiveItemRead }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isZoomed, setIsZoomed] = useState(false);
  if (mime === PDF_MIME) {
    return (
      <PdfPreview url={`/media/${fileKey}`} fileName={`clipping-${date}.pdf`} />
    );
  }
  return (
    <View style={styles.scan}>
      <ZoomableImage
        fileKey={fileKey}
        label={t('archive.scan')}
        isZoomed={isZoomed}
        onZoomChange={setIsZoomed}
      />
    </View>
  );
}

function ItemMenu({ item }: { item: ArchiveItemRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deleteItem = useDeleteArchiveItem();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('archive.deleteTitle'),
      message: t('archive.deleteMessage'),
      confirmLabel: t('archive.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await runAction(
        deleteItem.mutateAsync(item.id),
        t('archive.deleted'),
      )) &&
      navigation.isFocused()
    ) {
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton
        icon={icons.Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={item.outlet}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: icons.Pencil,
            label: t('archive.edit'),
            requiresOnline: true,
            onPress: () => navigation.navigate('ArchiveForm', { item }),
          },
          {
            icon: icons.Trash2,
            label: t('archive.delete'),
            tone: 'error',
            requiresOnline: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
}

const useStyles = createStyles(colors => ({
  details: { flexGrow: 0, maxHeight: '30%' },
  detailsContent: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  scan: { flex: 1, backgroundColor: colors.border },
}));
