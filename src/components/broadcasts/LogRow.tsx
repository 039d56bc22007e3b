import { useTranslation } from 'react-i18next';

import { useDeliveryStatus } from '../../api/broadcasts';
import type { BroadcastLogRead } from '../../api/schema';
import { formatDay, formatDayTime, formatTime } from '../../utils/dateFormats';
import { splitInstant } from '../../utils/dates';
import { icons, IconTile, ListRow, Text } from '../ui';
import { describeProblem } from './deliveryText';

const RESULT_TILES = {
  ok: { icon: icons.Check, tone: 'success' },
  error: { icon: icons.X, tone: 'error' },
  missed: { icon: icons.BellOff, tone: 'warning' },
} as const;

export const getLogSectionTitle = (entry: BroadcastLogRead) =>
  formatDay(splitInstant(entry.sentAt).date);

export function LogRow({
  entry,
  onPress,
}: {
  entry: BroadcastLogRead;
  onPress?(): void;
}) {
  const { t } = useTranslation();
  const maxAttemptCount = useDeliveryStatus().data?.maxAttemptCount;
  const { result, attemptNumber } = entry;
  const problem = describeProblem(result, entry.errorCode);
  const showsAttempt = result === 'error' || attemptNumber > 1;
  const facts = [
    t(`broadcasts.results.${result}`),
    result === 'missed'
      ? t('broadcasts.log.due', { time: formatDayTime(entry.scheduledAt) })
      : formatTime(entry.sentAt),
    showsAttempt && maxAttemptCount
      ? t('broadcasts.log.attempt', { attemptNumber, maxAttemptCount })
      : entry.topicLabel,
  ];
  return (
    <ListRow
      leading={<IconTile {...RESULT_TILES[result]} isRound />}
      title={entry.title}
      subtitle={facts.join(' · ')}
      onPress={onPress}
    >
      {problem && (
        <Text
          variant="small"
          color={result === 'missed' ? 'warningText' : 'errorText'}
        >
          {problem}
        </Text>
      )}
    </ListRow>
  );
}
