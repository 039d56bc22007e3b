import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '../../api/dashboard';
import { commentStatusValues, type CommentStatus } from '../../api/schema';
import { ThreadList } from '../../components/comments/ThreadList';
import { Screen, Tabs, type TabScreenProps } from '../../components/ui';
import { CommentListTab } from './CommentListTab';

type TabName = CommentStatus | 'threads';

export function CommentsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tabName, setTabName] = useState<TabName>('pending');
  const pendingCount = useDashboard().data?.pendingComments ?? undefined;
  const tabs = [
    ...commentStatusValues.map(value => ({
      value,
      label: t(`comments.statuses.${value}`),
      count: value === 'pending' ? pendingCount : undefined,
    })),
    { value: 'threads' as const, label: t('comments.byArticle') },
  ];
  const screenProps: TabScreenProps = {
    title: t('shell.modules.Comments'),
    leading: 'menu',
    tabs: <Tabs<TabName> tabs={tabs} value={tabName} onChange={setTabName} />,
  };

  if (tabName === 'threads') {
    return (
      <Screen {...screenProps} fill="surface">
        <ThreadList
          onSelect={({ postId }) =>
            navigation.navigate('CommentThread', { postId })
          }
        />
      </Screen>
    );
  }
  return (
    <CommentListTab
      key={tabName}
      {...screenProps}
      filter={{ status: tabName }}
      onAdd={() => navigation.navigate('CommentForm', {})}
    />
  );
}
