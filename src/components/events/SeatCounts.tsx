import { useTranslation } from 'react-i18next';

import type { OccurrenceRead } from '../../api/schema';
import { formatNumber } from '../../utils/numbers';
import { Card, Column, ProgressBar, Row, Text } from '../ui';

export function SeatCounts({ occurrence }: { occurrence: OccurrenceRead }) {
  const { t } = useTranslation();
  const { capacity, goingSeats, waitlistedSeats, seatsLeft } = occurrence;
  return (
    <Card>
      <Row align="flex-start">
        <Count label={t('rsvps.statuses.going')} value={goingSeats} />
        <Count label={t('rsvps.statuses.waitlisted')} value={waitlistedSeats} />
        <Count label={t('events.seatsLeft')} value={seatsLeft} />
      </Row>
      {capacity !== null && (
        <ProgressBar
          fraction={goingSeats / capacity}
          label={t('events.seatsTaken', { goingSeats, count: capacity })}
        />
      )}
    </Card>
  );
}

/** A null `value` is unlimited. */
function Count({ label, value }: { label: string; value: number | null }) {
  const { t } = useTranslation();
  const text = value === null ? null : formatNumber(value);
  return (
    <Column
      accessible
      aria-label={`${label}: ${text ?? t('events.unlimited')}`}
      grow
      align="center"
    >
      <Text variant="title" isNumeric>
        {text ?? '∞'}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Column>
  );
}
