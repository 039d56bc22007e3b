import { useTranslation } from 'react-i18next';

import type { EventRead, OccurrenceRead } from '../../api/schema';
import { formatDate } from '../../utils/dateFormats';
import {
  Badge,
  Button,
  Column,
  Icon,
  icons,
  Notice,
  Row,
  Text,
  type IconComponent,
} from '../ui';
import {
  EVENT_TYPE_TONES,
  formatEventDate,
  formatEventTimes,
  formatRepeat,
  joinDetails,
} from './eventLabels';
import { useEventActions } from './useEventActions';

type Props = { occurrence: OccurrenceRead; event: EventRead | undefined };

export function EventOverview({ occurrence, event }: Props) {
  const { t } = useTranslation();
  const repeat = formatRepeat(occurrence.repeat, occurrence.occurrenceDate);
  const repeatEnd =
    event?.repeatUntil &&
    t('events.until', { date: formatDate(event.repeatUntil) });

  return (
    <Column gap="sm">
      {occurrence.cancelled && (
        <CancellationNotice occurrence={occurrence} event={event} />
      )}
      <Row wrap>
        <Badge
          label={t(`events.types.${occurrence.type}`)}
          tone={EVENT_TYPE_TONES[occurrence.type]}
        />
        {occurrence.isModified && <Badge label={t('events.modifiedDate')} />}
      </Row>
      <Text role="heading" variant="title">
        {occurrence.title}
      </Text>
      <Column gap="xs">
        <Fact icon={icons.Clock} text={formatEventTimes(occurrence)} />
        {repeat && (
          <Fact
            icon={icons.Repeat}
            text={joinDetails(repeat, repeatEnd ?? null)}
          />
        )}
        {occurrence.venue !== '' && (
          <Fact icon={icons.MapPin} text={occurrence.venue} />
        )}
      </Column>
      {occurrence.description !== '' && (
        <Text variant="small" color="textBody" selectable>
          {occurrence.description}
        </Text>
      )}
    </Column>
  );
}

function Fact({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <Row>
      <Icon icon={icon} size={16} color="textSecondary" />
      <Text variant="small" color="textBody">
        {text}
      </Text>
    </Row>
  );
}

function CancellationNotice({ occurrence, event }: Props) {
  const { t } = useTranslation();
  const { restore } = useEventActions(occurrence);
  const cancelledFrom = occurrence.isSeriesCancelled && event?.cancelledFrom;
  return (
    <Notice
      tone="warning"
      icon={icons.CalendarX}
      title={
        cancelledFrom
          ? t('events.cancelledFrom', { date: formatEventDate(cancelledFrom) })
          : t('events.cancelled')
      }
      message={t('events.cancelledHint')}
    >
      <Button
        variant="link"
        label={t('events.restore')}
        requiresOnline
        onPress={restore}
      />
    </Notice>
  );
}
