import { BroadcastDetailScreen } from '../../screens/broadcasts/BroadcastDetailScreen';
import { BroadcastFormScreen } from '../../screens/broadcasts/BroadcastFormScreen';
import { TopicFormScreen } from '../../screens/broadcasts/TopicFormScreen';
import { TopicsScreen } from '../../screens/broadcasts/TopicsScreen';
import { BioFormScreen } from '../../screens/impact/BioFormScreen';
import { CounterFormScreen } from '../../screens/impact/CounterFormScreen';
import { TestimonialFormScreen } from '../../screens/impact/TestimonialFormScreen';
import { TrusteeFormScreen } from '../../screens/impact/TrusteeFormScreen';

export const broadcastScreens = {
  BioForm: BioFormScreen,
  BroadcastDetail: BroadcastDetailScreen,
  BroadcastForm: BroadcastFormScreen,
  CounterForm: CounterFormScreen,
  TestimonialForm: TestimonialFormScreen,
  TopicForm: TopicFormScreen,
  Topics: TopicsScreen,
  TrusteeForm: TrusteeFormScreen,
};
