import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RegistrationRead, RegistrationStatus } from '../../api/schema';
import { spacing, type Tone } from '../../constants/theme';
import { formatTimeAgo } from '../../utils/dateFormats';
import {
  Avatar,
  Badge,
  Card,
  Column,
  ContactButtons,
  IconButton,
  icons,
  Row,
  Text,
} from '../ui';
import { StatusButtons } from './StatusControls';

const STATUS_TONES: Record<RegistrationStatus, Tone> = {
  new: 'primary',
  confirmed: 'success',
  waitlisted: 'warning',
  cancelled: 'error',
};

type Props = { registration: RegistrationRead; onChangeStatus(): void };

export function RegistrationCard({ registration, onChangeStatus }: Props) {
  const { t } = useTranslation();
  const { name, age, status, programme, sessionLabel } = registration;
  const facts = [
    age !== null && t('registrations.ageValue', { age }),
    formatTimeAgo(registration.createdAt),
  ];
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Avatar name={name} />
        <Column grow>
          <Text weight="semibold">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Column style={styles.actions}>
          <ContactButtons name={name} phone={registration.phone} />
          {status !== 'new' && (
            <IconButton
              icon={icons.Ellipsis}
              label={t('registrations.changeStatus', { name })}
              requiresOnline
              onPress={onChangeStatus}
            />
          )}
        </Column>
      </Row>
      <Row justify="space-between" wrap style={styles.session}>
        <Text variant="small" color="textBody">
          {`${t(`registrations.programmes.${programme}`)} · ${sessionLabel}`}
        </Text>
        <Badge
          label={t(`registrations.statuses.${status}`)}
          tone={STATUS_TONES[status]}
        />
      </Row>
      {status === 'new' && <StatusButtons registration={registration} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.md },
  actions: { flexDirection: 'row', marginRight: -spacing.xs },
  session: { marginBottom: 2 },
});
