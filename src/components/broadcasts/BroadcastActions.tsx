import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBroadcastAction, useDeleteBroadcast } from '../../api/broadcasts';
import type { BroadcastRead } from '../../api/schema';
import { Button, IconButton, icons, Row, runAction, useConfirm } from '../ui';
import { showSendResult } from './deliveryText';

/** The buttons of a scheduled, paused or failed broadcast. */
export function BroadcastActions({ broadcast }: { broadcast: BroadcastRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const pause = useBroadcastAction('pause');
  const resume = useBroadcastAction('resume');
  const resend = useBroadcastAction('resend');
  const deleteBroadcast = useDeleteBroadcast();
  const { id, title, state, nextRunAt, topicLabel } = broadcast;

  async function confirmResend() {
    const isConfirmed = await confirm({
      title: t('broadcasts.sendNow.title', { topic: topicLabel }),
      message: t('broadcasts.sendNow.message', { title }),
      confirmLabel: t('broadcasts.sendNow.action'),
    });
    if (isConfirmed) {
      await runAction(resend.mutateAsync(id).then(showSendResult));
    }
  }

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('broadcasts.delete.title', { title }),
      message: t('broadcasts.delete.message'),
      confirmLabel: t('broadcasts.delete.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(
        deleteBroadcast.mutateAsync(id),
        t('broadcasts.delete.done'),
      );
    }
  }

  // A list recycles this component, so a running action may belong to another broadcast.
  const getButtonProps = (mutation: typeof pause) =>
    ({
      size: 'small',
      grow: true,
      requiresOnline: true,
      isLoading: mutation.isPending && mutation.variables === id,
    }) as const;

  return (
    <Row wrap>
      {state === 'failed' && (
        <Button
          {...getButtonProps(resend)}
          icon={icons.Send}
          label={t('broadcasts.resend')}
          onPress={confirmResend}
        />
      )}
      {state === 'paused' && (
        <Button
          {...getButtonProps(resume)}
          variant="tinted"
          icon={icons.Play}
          label={t('broadcasts.resume')}
          onPress={() =>
            runAction(resume.mutateAsync(id), t('broadcasts.resumed'))
          }
        />
      )}
      {nextRunAt !== null && (
        <Button
          {...getButtonProps(pause)}
          variant="neutral"
          icon={icons.Pause}
          label={t('broadcasts.pause')}
          onPress={() =>
            runAction(pause.mutateAsync(id), t('broadcasts.paused'), () =>
              resume.mutateAsync(id),
            )
          }
        />
      )}
      <Row gap="xs">
        <IconButton
          icon={icons.Pencil}
          label={t('broadcasts.editNamed', { title })}
          requiresOnline
          onPress={() => navigation.navigate('BroadcastForm', { broadcast })}
        />
        <IconButton
          icon={icons.Trash2}
          label={t('broadcasts.deleteNamed', { title })}
          requiresOnline
          onPress={confirmDelete}
        />
      </Row>
    </Row>
  );
}
