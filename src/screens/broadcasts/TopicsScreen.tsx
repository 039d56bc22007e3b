import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TopicRead } from '../../api/schema';
import { useDeleteTopic, useTopics } from '../../api/topics';
import {
  IconButton,
  icons,
  IconTile,
  ListRow,
  QueryList,
  runAction,
  Screen,
  showToast,
  useConfirm,
} from '../../components/ui';

export function TopicsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addAction = {
    label: t('topics.add'),
    onPress: () => navigation.navigate('TopicForm', {}),
  };
  return (
    <Screen
      title={t('topics.title')}
      fill="surface"
      actions={
        <IconButton
          icon={icons.Plus}
          variant="primary"
          requiresOnline
          {...addAction}
        />
      }
    >
      <QueryList
        query={useTopics()}
        getKey={topic => topic.id}
        renderItem={topic => <TopicRow topic={topic} />}
        empty={{
          icon: icons.Tag,
          title: t('topics.empty'),
          message: t('topics.explanation'),
          action: addAction,
        }}
      />
    </Screen>
  );
}

function TopicRow({ topic }: { topic: TopicRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deleteTopic = useDeleteTopic();
  const { label, pendingBroadcastCount: count } = topic;

  async function confirmDelete() {
    if (count > 0) {
      showToast(t('errors.topic_in_use'), { isError: true });
      return;
    }
    const isConfirmed = await confirm({
      title: t('topics.delete.title', { label }),
      message: t('topics.delete.message'),
      confirmLabel: t('topics.delete.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(
        deleteTopic.mutateAsync(topic.id),
        t('topics.delete.done'),
      );
    }
  }

  return (
    <ListRow
      leading={<IconTile icon={icons.Tag} isRound />}
      title={label}
      subtitle={count > 0 ? t('topics.usage', { count }) : t('topics.unused')}
      onPress={() => navigation.navigate('TopicForm', { topic })}
      actions={
        <IconButton
          icon={icons.Trash2}
          variant="plain"
          label={t('broadcasts.deleteNamed', { title: label })}
          requiresOnline
          onPress={confirmDelete}
        />
      }
    />
  );
}
