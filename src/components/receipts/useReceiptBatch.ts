import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerFilter } from '../../api/donations';
import { useApiMutation } from '../../api/hooks';
import {
  generateMissingReceipts,
  type BatchProgress,
} from '../../api/receiptBatch';
import { useConfirm } from '../ui';
import { useReceiptSetup } from './useReceiptSetup';

export type BatchState = BatchProgress & { maxCount: number };

/** Asks, then generates the filter's missing receipts until done, stopped or unmounted. */
export function useReceiptBatch(filter: LedgerFilter) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { requireReceiptSettings } = useReceiptSetup();
  const [state, setState] = useState<BatchState | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const batch = useApiMutation('donation', async (maxCount: number) => {
    setState(null);
    controller.current = new AbortController();
    const { signal } = controller.current;
    const settings = await requireReceiptSettings();
    const isConfirmed =
      settings !== null &&
      !signal.aborted &&
      (await confirm({
        title: t('receipts.batch.title', { count: maxCount }),
        message: t('receipts.batch.message', {
          receiptNo: settings.nextReceiptNo,
        }),
        confirmLabel: t('receipts.batch.confirm'),
      }));
    if (isConfirmed) {
      const onProgress = (progress: BatchProgress) =>
        setState({ ...progress, maxCount });
      onProgress({ issuedCount: 0, errorsById: new Map() });
      await generateMissingReceipts({ filter, maxCount, signal, onProgress });
    }
  });

  return {
    state,
    isRunning: batch.isPending,
    // Stopping cancels the request for the next page, which is no failure.
    error: controller.current?.signal.aborted ? null : batch.error,
    start: batch.mutate,
    stop: () => controller.current?.abort(),
  };
}
