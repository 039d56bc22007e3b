import { BroadcastDetailScreen } from '../../screens/broadcasts/BroadcastDetailScreen';
import { BroadcastFormScreen } from '../../screens/broadcasts/BroadcastFormScreen';
import { BroadcastsScreen } from '../../screens/broadcasts/BroadcastsScreen';
import { TopicFormScreen } from '../../screens/broadcasts/TopicFormScreen';
import { TopicsScreen } from '../../screens/broadcasts/TopicsScreen';

export const broadcastModules = { Broadcasts: BroadcastsScreen };

export const broadcastScreens = {
  BroadcastDetail: BroadcastDetailScreen,
  BroadcastForm: BroadcastFormScreen,
  TopicForm: TopicFormScreen,
  Topics: TopicsScreen,
};
