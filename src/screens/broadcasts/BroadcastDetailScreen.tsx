import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBroadcast, useBroadcastLog } from '../../api/broadcasts';
import type { BroadcastRead } from '../../api/schema';
import { BroadcastActions } from '../../components/broadcasts/BroadcastActions';
import {
  BroadcastBadge,
  ProblemNotice,
} from '../../components/broadcasts/BroadcastStatus';
import { getLogSectionTitle, LogRow } from '../../components/broadcasts/LogRow';
import { NextRunsNote } from '../../components/broadcasts/NextRunsNote';
import { NotificationPreview } from '../../components/broadcasts/NotificationPreview';
import { useLinkLabel } from '../../components/broadcasts/useLinkLabel';
import {
  Button,
  Column,
  DetailRow,
  icons,
  QueryList,
  QueryView,
  RowGroup,
  Screen,
  SectionHeader,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { formatDateTime, formatDayTime } from '../../utils/dateFormats';

export function BroadcastDetailScreen({
  route,
}: StaticScreenProps<{ id: string; listed?: BroadcastRead }>) {
  const { t } = useTranslation();
  const query = useBroadcast(route.params.id, route.params.listed);
  const logQuery = useBroadcastLog({ broadcastId: route.params.id });
  return (
    <Screen
      title={t('broadcasts.detailTitle')}
      fill="surface"
      actions={query.data && <BroadcastBadge broadcast={query.data} />}
    >
      <QueryView query={query}>
        {broadcast => (
          <QueryList
            query={logQuery}
            header={<BroadcastOverview broadcast={broadcast} />}
            getKey={entry => entry.id}
            getSectionTitle={getLogSectionTitle}
            renderItem={entry => <LogRow entry={entry} />}
            empty={{
              icon: icons.History,
              tone: 'neutral',
              title: t('broadcasts.log.empty'),
              message: t('broadcasts.log.emptyHint'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function BroadcastOverview({ broadcast }: { broadcast: BroadcastRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkLabel = useLinkLabel(broadcast.link ?? '');
  const { state, repeat, sendAt, nextRunAt } = broadcast;
  return (
    <Column gap="md" style={styles.overview}>
      <NotificationPreview title={broadcast.title} body={broadcast.body} />
      <ProblemNotice broadcast={broadcast} />
      <RowGroup>
        <DetailRow label={t('broadcasts.topic')} value={broadcast.topicLabel} />
        <DetailRow label={t('broadcasts.link.label')} value={linkLabel} />
        <DetailRow
          label={t(nextRunAt ? 'broadcasts.nextRun' : 'broadcasts.setFor')}
          value={nextRunAt ? formatDayTime(nextRunAt) : formatDateTime(sendAt)}
        />
        <DetailRow
          label={t('broadcasts.repeat')}
          value={t(`broadcasts.repeats.${repeat}`)}
        />
        <DetailRow
          label={t('broadcasts.createdBy')}
          value={broadcast.createdByName}
        />
      </RowGroup>
      {nextRunAt && repeat !== 'none' && (
        <NextRunsNote sendAt={sendAt} repeat={repeat} />
      )}
      {state === 'sent' || state === 'cancelled' ? (
        <Button
          variant="tinted"
          icon={icons.Copy}
          label={t('broadcasts.useAgain')}
          requiresOnline
          onPress={() =>
            navigation.navigate('BroadcastForm', { template: broadcast })
          }
        />
      ) : (
        <BroadcastActions broadcast={broadcast} />
      )}
      <SectionHeader title={t('broadcasts.tabs.log')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { padding: spacing.lg, paddingBottom: spacing.sm },
});
