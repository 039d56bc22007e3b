import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DashboardRead } from '../../api/schema';
import { spacing } from '../../constants/theme';
import { formatNumber } from '../../utils/numbers';
import { useOpenModule } from '../../utils/useOpenModule';
import { Card, icons, IconTile, Row, SectionHeader, Text } from '../ui';

const QUEUES = [
  { countKey: 'unreadInquiries', module: 'Inbox', icon: icons.Inbox },
  {
    countKey: 'pendingVolunteers',
    module: 'Volunteers',
    icon: icons.HandHeart,
  },
  {
    countKey: 'pendingComments',
    module: 'Comments',
    icon: icons.MessageSquare,
  },
  {
    countKey: 'newRegistrations',
    module: 'Registrations',
    icon: icons.ClipboardList,
  },
  { countKey: 'pendingTestimonials', module: 'Impact', icon: icons.Quote },
] as const;

export function QueueCards({ dashboard }: { dashboard: DashboardRead }) {
  const { t } = useTranslation();
  const openModule = useOpenModule();
  const queues = QUEUES.filter(
    queue => dashboard[queue.countKey] !== undefined,
  );
  if (queues.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('dashboard.waiting')} />
      <Row gap="md" align="stretch" wrap>
        {queues.map(({ countKey, module, icon }) => {
          const label = t(`dashboard.queues.${countKey}`);
          const count = dashboard[countKey] ?? 0;
          return (
            <Card
              key={countKey}
              label={`${label}: ${count}`}
              style={styles.card}
              onPress={() => openModule(module)}
            >
              <Row justify="space-between" wrap>
                <IconTile icon={icon} size={32} />
                <Text variant="title" isNumeric>
                  {formatNumber(count)}
                </Text>
              </Row>
              <Text
                variant="caption"
                color="textBody"
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </Card>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 96, padding: spacing.md },
});
