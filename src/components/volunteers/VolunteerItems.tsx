import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { VolunteerRead, VolunteerStatus } from '../../api/schema';
import { spacing, type Tone, TOUCH_TARGET } from '../../constants/theme';
import { formatTimeAgo } from '../../utils/dateFormats';
import { formatPhone } from '../../utils/phones';
import {
  Avatar,
  Badge,
  Card,
  Column,
  ContactButtons,
  ListRow,
  Row,
  Text,
  Touchable,
} from '../ui';
import { ReviewButtons } from './ReviewControls';

const STATUS_TONES: Record<VolunteerStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
};

type Props = { volunteer: VolunteerRead };

export function AreaBadge({ volunteer }: Props) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`volunteers.areas.${volunteer.area}`)} tone="primary" />
  );
}

export function StatusBadge({ volunteer: { status } }: Props) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`volunteers.statuses.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}

export function ApplicationCard({
  volunteer,
  onPress,
  onReject,
}: Props & { onPress(): void; onReject(): void }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={[styles.card, styles.summary]}>
        <Row gap="md">
          <Avatar name={volunteer.name} />
          <Row grow justify="space-between" gap="xs" wrap>
            <Column style={styles.applicant}>
              <Text weight="semibold" numberOfLines={2}>
                {volunteer.name}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t('volunteers.applied', {
                  time: formatTimeAgo(volunteer.createdAt),
                })}
              </Text>
            </Column>
            <AreaBadge volunteer={volunteer} />
          </Row>
        </Row>
        {volunteer.message !== '' && (
          <Text variant="small" color="textBody" numberOfLines={3}>
            {volunteer.message}
          </Text>
        )}
      </Touchable>
      {volunteer.status === 'pending' ? (
        <Row gap="md" wrap>
          <ReviewButtons
            volunteer={volunteer}
            size="small"
            onReject={onReject}
          />
        </Row>
      ) : (
        <StatusBadge volunteer={volunteer} />
      )}
    </Card>
  );
}

export function VolunteerRow({
  volunteer,
  onPress,
}: Props & { onPress(): void }) {
  const isRejected = volunteer.status === 'rejected';
  return (
    <ListRow
      leading={<Avatar name={volunteer.name} />}
      title={volunteer.name}
      subtitle={volunteer.rejectReason ?? formatPhone(volunteer.phone)}
      actions={!isRejected && <ContactButtons {...volunteer} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
  summary: { minHeight: TOUCH_TARGET },
  applicant: { flexShrink: 1 },
});
