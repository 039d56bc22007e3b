import { useTranslation } from 'react-i18next';

import type { RsvpRead, RsvpStatus } from '../../api/schema';
import type { Tone } from '../../constants/theme';
import { Avatar, Badge, ContactButtons, ListRow, Row, Text } from '../ui';

const STATUS_TONES: Record<RsvpStatus, Tone> = {
  going: 'success',
  waitlisted: 'warning',
  cancelled: 'neutral',
};

export const countSeats = ({ guests }: Pick<RsvpRead, 'guests'>) => 1 + guests;

export function RsvpStatusBadge({ status }: { status: RsvpStatus }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`rsvps.statuses.${status}`)} tone={STATUS_TONES[status]} />
  );
}

type Props = { rsvp: RsvpRead; onPress(): void };

export function AttendeeRow({ rsvp, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={rsvp.name}
      leading={<Avatar name={rsvp.name} />}
      actions={
        <ContactButtons
          name={rsvp.name}
          phone={rsvp.phone}
          email={rsvp.email}
        />
      }
      onPress={onPress}
    >
      <Row wrap>
        <Text variant="small" color="textSecondary">
          {t('rsvps.seatCount', { count: countSeats(rsvp) })}
        </Text>
        <RsvpStatusBadge status={rsvp.status} />
      </Row>
      {rsvp.status === 'going' && rsvp.promotedAt !== null && (
        <Text variant="caption" color="textSecondary">
          {t('rsvps.promoted')}
        </Text>
      )}
    </ListRow>
  );
}
