import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Tabs, type TabScreenProps } from '../../components/ui';
import { ArchiveTab } from '../archive/ArchiveTab';
import { PostListTab } from './PostListTab';

const TAB_NAMES = ['news', 'archive'] as const;

export function NewsScreen() {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('news');
  const tabs = TAB_NAMES.map(value => ({
    value,
    label: t(`posts.tabs.${value}`),
  }));
  const screenProps: TabScreenProps = {
    title: t('shell.modules.News'),
    leading: 'menu',
    tabs: <Tabs tabs={tabs} value={tabName} onChange={setTabName} />,
  };
  return tabName === 'news' ? (
    <PostListTab {...screenProps} isNews />
  ) : (
    <ArchiveTab {...screenProps} />
  );
}
