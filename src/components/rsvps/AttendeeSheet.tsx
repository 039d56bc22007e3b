import { useTranslation } from 'react-i18next';

import { useCancelRsvp } from '../../api/rsvps';
import type { RsvpRead } from '../../api/schema';
import { formatTimeAgo } from '../../utils/dateFormats';
import { formatPhone } from '../../utils/phones';
import {
  ActionSheet,
  icons,
  runAction,
  useConfirm,
  useContactActions,
} from '../ui';
import { countSeats } from './AttendeeRow';

type Props = { rsvp: RsvpRead | undefined; onClose(): void };

export function AttendeeSheet({ rsvp, onClose }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const cancelRsvp = useCancelRsvp();
  const { callPhone, composeEmail } = useContactActions();
  if (!rsvp) {
    return null;
  }
  const { id, name, phone, email, status } = rsvp;
  const count = countSeats(rsvp);

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t('rsvps.cancel.title', { name }),
      message:
        status === 'going'
          ? t('rsvps.cancel.going', { count })
          : t('rsvps.cancel.waitlisted'),
      confirmLabel: t('rsvps.cancel.action'),
      cancelLabel: t('events.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(cancelRsvp.mutateAsync(id), t('rsvps.cancel.done'));
    }
  }

  return (
    <ActionSheet
      isVisible
      title={name}
      message={t('rsvps.summary', {
        status: t(`rsvps.statuses.${status}`),
        seats: t('rsvps.seatCount', { count }),
        time: formatTimeAgo(rsvp.createdAt),
      })}
      onClose={onClose}
      actions={[
        {
          icon: icons.Phone,
          label: t('rsvps.call'),
          subtitle: formatPhone(phone),
          onPress: () => callPhone(phone),
        },
        email !== null && {
          icon: icons.Mail,
          label: t('common.email'),
          subtitle: email,
          onPress: () => composeEmail(email),
        },
        status !== 'cancelled' && {
          icon: icons.UserX,
          label: t('rsvps.cancel.action'),
          tone: 'error',
          requiresOnline: true,
          onPress: confirmCancellation,
        },
      ]}
    />
  );
}
