import { t } from 'i18next';

import type {
  BroadcastRead,
  DeliveryErrorCode,
  DeliveryResult,
} from '../../api/schema';
import { showToast } from '../ui';

/** Says why an attempt did not go out, or returns null if it did. */
export function describeProblem(
  result: DeliveryResult | null,
  errorCode: DeliveryErrorCode | null,
): string | null {
  if (result === 'missed') {
    return t('broadcasts.problems.missed');
  }
  return errorCode && t(`broadcasts.problems.${errorCode}`);
}

/** Reports the first attempt of "Send now" or "Send again". */
export function showSendResult(broadcast: BroadcastRead): void {
  const { failedAttemptCount, lastResult, lastErrorCode, topicLabel } =
    broadcast;
  if (failedAttemptCount > 0) {
    const problem = describeProblem(lastResult, lastErrorCode);
    showToast(t('broadcasts.notSentYet', { problem }), { isError: true });
  } else if (lastResult === 'ok') {
    showToast(t('broadcasts.sent', { topic: topicLabel }));
  } else {
    showToast(t('broadcasts.sending'));
  }
}
