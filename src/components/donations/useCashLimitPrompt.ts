import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import { getErrorText } from '../../i18n/errorText';
import { useConfirm } from '../ui';

/**
 * Returns the function that sends a request and, if it passes the cash limit, warns and sends it
 * again as acknowledged. It resolves to null if the user declines.
 */
export function useCashLimitPrompt() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async <Result>(
    send: (isAcknowledged: boolean) => Promise<Result>,
  ): Promise<Result | null> => {
    try {
      return await send(false);
    } catch (error) {
      if (!hasErrorCode(error, 'cash_limit_exceeded')) {
        throw error;
      }
      const isAcknowledged = await confirm({
        title: t('donationForm.cashLimitTitle'),
        message: getErrorText(error),
        confirmLabel: t('donationForm.cashLimitConfirm'),
        isDestructive: true,
      });
      return isAcknowledged ? send(true) : null;
    }
  };
}
