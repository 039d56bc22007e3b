import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import fieldLimits from '../../api/fieldLimits.json';
import type { VolunteerRead } from '../../api/schema';
import {
  useApproveVolunteer,
  useRejectVolunteer,
  useReopenVolunteer,
} from '../../api/volunteers';
import { Button, icons, ReasonSheet, runAction, showToast } from '../ui';

type ButtonsProps = {
  volunteer: VolunteerRead;
  size: 'large' | 'small';
  onReject(): void;
};

export function ReviewButtons({
  volunteer: { id, name },
  size,
  onReject,
}: ButtonsProps) {
  const { t } = useTranslation();
  const approve = useApproveVolunteer();
  const reopen = useReopenVolunteer();
  const isApproving = approve.isPending && approve.variables === id;
  const sharedProps = { size, requiresOnline: true, style: styles.button };
  return (
    <>
      <Button
        {...sharedProps}
        label={t('volunteers.reject.action')}
        aria-label={t('volunteers.reject.actionFor', { name })}
        variant="neutral"
        disabled={isApproving}
        onPress={onReject}
      />
      <Button
        {...sharedProps}
        label={t('volunteers.approve.action')}
        aria-label={t('volunteers.approve.actionFor', { name })}
        icon={icons.Check}
        isLoading={isApproving}
        onPress={() =>
          runAction(
            approve.mutateAsync(id),
            t('volunteers.approve.done', { name }),
            () => reopen.mutateAsync(id),
          )
        }
      />
    </>
  );
}

type SheetProps = { volunteer: VolunteerRead; onClose(): void };

export function RejectSheet({ volunteer: { id, name }, onClose }: SheetProps) {
  const { t } = useTranslation();
  const reject = useRejectVolunteer();

  async function submit(reason: string) {
    await reject.mutateAsync({ id, reason });
    showToast(t('volunteers.reject.done', { name }));
  }

  return (
    <ReasonSheet
      isVisible
      title={t('volunteers.reject.title', { name })}
      message={t('volunteers.reject.message')}
      label={t('volunteers.reject.reason')}
      limits={fieldLimits.VolunteerRejection.reason}
      confirmLabel={t('volunteers.reject.confirm')}
      onClose={onClose}
      onSubmit={submit}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 120 },
});
