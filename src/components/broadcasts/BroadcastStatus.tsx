import { useTranslation } from 'react-i18next';

import type { BroadcastRead, BroadcastState } from '../../api/schema';
import type { Tone } from '../../constants/theme';
import { Badge, Notice } from '../ui';
import { describeProblem } from './deliveryText';

type Props = { broadcast: BroadcastRead };

const STATE_TONES: Record<BroadcastState, Tone> = {
  scheduled: 'primary',
  paused: 'neutral',
  sent: 'success',
  failed: 'error',
  cancelled: 'neutral',
};

export function BroadcastBadge({
  broadcast: { state, failedAttemptCount },
}: Props) {
  const { t } = useTranslation();
  return failedAttemptCount > 0 ? (
    <Badge label={t('broadcasts.retrying')} tone="warning" />
  ) : (
    <Badge label={t(`broadcasts.states.${state}`)} tone={STATE_TONES[state]} />
  );
}

/** Says why a failed or retrying broadcast has not gone out. */
export function ProblemNotice({ broadcast }: Props) {
  const { t } = useTranslation();
  const problem = describeProblem(
    broadcast.lastResult,
    broadcast.lastErrorCode,
  );
  if (problem === null) {
    return null;
  }
  if (broadcast.failedAttemptCount > 0) {
    return (
      <Notice
        tone="warning"
        message={t('broadcasts.notSentYet', { problem })}
      />
    );
  }
  return (
    broadcast.state === 'failed' && <Notice tone="error" message={problem} />
  );
}
