import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useArchiveItems } from '../../api/archive';
import { PDF_MIME } from '../../api/media';
import type { ArchiveItemRead } from '../../api/schema';
import {
  MediaCard,
  useCardColumnCount,
} from '../../components/media/MediaCard';
import { MediaImage } from '../../components/media/MediaImage';
import { PdfPlaceholder } from '../../components/media/PdfPlaceholder';
import {
  FilterBar,
  IconButton,
  icons,
  QueryList,
  Screen,
  SearchField,
  Text,
  type TabScreenProps,
} from '../../components/ui';
import { formatDate } from '../../utils/dateFormats';

export function ArchiveTab(screenProps: TabScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState<string>();
  const addAction = {
    label: t('archive.add'),
    onPress: () => navigation.navigate('ArchiveForm', {}),
  };

  const renderItem = (item: ArchiveItemRead) => (
    <MediaCard
      picture={
        item.mime === PDF_MIME ? (
          <PdfPlaceholder style={styles.scan} />
        ) : (
          <MediaImage fileKey={item.fileKey} style={styles.scan} />
        )
      }
      title={item.outlet}
      subtitle={formatDate(item.date)}
      onPress={() => navigation.navigate('ArchiveItem', { item })}
    >
      {item.caption !== '' && (
        <Text variant="caption" color="textBody" numberOfLines={2}>
          {item.caption}
        </Text>
      )}
    </MediaCard>
  );

  return (
    <Screen
      {...screenProps}
      actions={
        <IconButton
          icon={icons.Plus}
          variant="primary"
          requiresOnline
          {...addAction}
        />
      }
    >
      <FilterBar
        search={
          <SearchField placeholder={t('archive.search')} onSearch={setSearch} />
        }
      />
      <QueryList
        query={useArchiveItems(search)}
        isFiltered={search !== undefined}
        layout="cards"
        columnCount={useCardColumnCount()}
        getKey={item => item.id}
        renderItem={renderItem}
        empty={{
          icon: icons.Newspaper,
          title: t('archive.empty'),
          message: t('archive.emptyHint'),
          action: addAction,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ scan: { aspectRatio: 4 / 5 } });
