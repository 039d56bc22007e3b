import { useTranslation } from 'react-i18next';

import { useNextRuns } from '../../api/broadcasts';
import type { BroadcastRepeat } from '../../api/schema';
import { getErrorText } from '../../i18n/errorText';
import { formatDate, formatTime } from '../../utils/dateFormats';
import { splitInstant } from '../../utils/dates';
import { icons, Note } from '../ui';

const formatRunDate = (run: string) =>
  formatDate(splitInstant(run).date, 'EEE d MMM');

/** The next three runs of a schedule, as the server computes them. */
export function NextRunsNote(schedule: {
  sendAt: string;
  repeat: BroadcastRepeat;
}) {
  const { t } = useTranslation();
  const { data, error, isPaused } = useNextRuns(schedule);

  function getMessage() {
    if (!data) {
      return error
        ? getErrorText(error)
        : t(isPaused ? 'broadcasts.runs.offline' : 'broadcasts.runs.loading');
    }
    const [first, second, third] = data.runs.map(formatRunDate);
    if (!first) {
      return t('broadcasts.runs.passed');
    }
    const time = formatTime(schedule.sendAt);
    return schedule.repeat === 'none'
      ? t('broadcasts.runs.single', { first, time })
      : t('broadcasts.runs.repeating', { first, second, third, time });
  }

  return (
    <Note
      icon={schedule.repeat === 'none' ? icons.Clock : icons.Repeat}
      message={getMessage()}
    />
  );
}
