import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Tabs } from '../../components/ui';
import { AlbumsTab } from './AlbumsTab';
import { VideosTab } from './VideosTab';

const TAB_NAMES = ['albums', 'videos'] as const;

export function GalleryScreen() {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('albums');
  const tabs = TAB_NAMES.map(value => ({
    value,
    label: t(`gallery.tabs.${value}`),
  }));
  const TabScreen = tabName === 'albums' ? AlbumsTab : VideosTab;
  return (
    <TabScreen
      title={t('shell.modules.Gallery')}
      leading="menu"
      tabs={<Tabs tabs={tabs} value={tabName} onChange={setTabName} />}
    />
  );
}
