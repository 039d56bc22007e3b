import type { StaticScreenProps } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useCreateBroadcast,
  useDeliveryStatus,
  useUpdateBroadcast,
} from '../../api/broadcasts';
import type { BroadcastRead } from '../../api/schema';
import { useTopics } from '../../api/topics';
import {
  composeLimits,
  composeSchema,
  getComposeDefaults,
  getSchedule,
  type ComposeForm,
  type ComposeValues,
} from '../../components/broadcasts/composeForm';
import { DeliveryNotice } from '../../components/broadcasts/DeliveryNotice';
import { showSendResult } from '../../components/broadcasts/deliveryText';
import { NotificationPreview } from '../../components/broadcasts/NotificationPreview';
import { ScheduleFields } from '../../components/broadcasts/ScheduleFields';
import {
  LinkField,
  TopicField,
} from '../../components/broadcasts/TargetFields';
import {
  FieldRow,
  FormLayout,
  SegmentedControl,
  showToast,
  TextField,
  useConfirm,
  useZodForm,
} from '../../components/ui';

type Params = {
  /** The broadcast to edit. */
  broadcast?: BroadcastRead;
  /** A broadcast whose text starts a new one. */
  template?: BroadcastRead;
};

const getMessage = ({ title, body, topic, link }: ComposeValues) => ({
  title,
  body,
  topic,
  link,
});

export function BroadcastFormScreen({ route }: StaticScreenProps<Params>) {
  const { t } = useTranslation();
  const { broadcast, template } = route.params;
  const confirm = useConfirm();
  const topics = useTopics().data;
  const isDisconnected = useDeliveryStatus().data?.isConnected === false;
  const createBroadcast = useCreateBroadcast();
  const updateBroadcast = useUpdateBroadcast();
  const form = useZodForm(
    composeSchema,
    getComposeDefaults(broadcast, template),
  );
  const { control } = form;
  const isScheduled = useController({ control, name: 'isScheduled' }).field;

  async function sendNow(values: ComposeValues, id: string) {
    const topic = topics?.find(({ key }) => key === values.topic);
    const isConfirmed = await confirm({
      title: t('broadcasts.sendNow.title', {
        topic: topic?.label ?? values.topic,
      }),
      message: t('broadcasts.sendNow.message', { title: values.title }),
      confirmLabel: t('broadcasts.sendNow.action'),
    });
    if (!isConfirmed) {
      return null;
    }
    showSendResult(
      await createBroadcast.mutateAsync({ ...getMessage(values), id }),
    );
  }

  async function saveSchedule(values: ComposeValues, id: string) {
    const body = { ...getMessage(values), ...getSchedule(values, broadcast) };
    if (broadcast) {
      await updateBroadcast.mutateAsync({ ...body, id: broadcast.id });
    } else {
      await createBroadcast.mutateAsync({ ...body, id });
    }
    showToast(t(broadcast ? 'broadcasts.saved' : 'broadcasts.scheduled'));
  }

  const saveLabel = t(broadcast ? 'common.save' : 'broadcasts.scheduleAction');
  return (
    <FormLayout
      title={t(broadcast ? 'broadcasts.edit' : 'broadcasts.add')}
      form={form}
      primaryAction={
        isScheduled.value
          ? { label: saveLabel, save: saveSchedule }
          : { label: t('broadcasts.sendAction'), save: sendNow }
      }
    >
      {isDisconnected && <DeliveryNotice />}
      <LivePreview form={form} />
      <TextField
        control={control}
        name="title"
        label={t('common.title')}
        counterLimit={composeLimits.title.maxLength}
      />
      <TextField
        control={control}
        name="body"
        label={t('broadcasts.message')}
        counterLimit={composeLimits.body.maxLength}
        multiline
      />
      <FieldRow>
        <TopicField form={form} />
        <LinkField form={form} />
      </FieldRow>
      {!broadcast && (
        <SegmentedControl
          options={[
            { value: false, label: t('broadcasts.sendNow.action') },
            { value: true, label: t('broadcasts.schedule') },
          ]}
          value={isScheduled.value}
          onChange={isScheduled.onChange}
        />
      )}
      {isScheduled.value && <ScheduleFields form={form} edited={broadcast} />}
    </FormLayout>
  );
}

/** Watches the text itself, so that a keystroke does not render the whole form. */
function LivePreview({ form: { control } }: { form: ComposeForm }) {
  const [title, body] = useWatch({ control, name: ['title', 'body'] });
  return <NotificationPreview title={title.trim()} body={body.trim()} />;
}
