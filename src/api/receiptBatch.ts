import type { LedgerFilter } from './donations';
import { hasErrorCode } from './errors';
import { generateReceipt, getMissingReceiptSource } from './receipts';

export type BatchProgress = {
  issuedCount: number;
  /** The refusal of each skipped donation, by its id. */
  errorsById: ReadonlyMap<string, unknown>;
};

type BatchOptions = {
  filter: LedgerFilter;
  /** The number of receipts that the user agreed to. */
  maxCount: number;
  signal: AbortSignal;
  onProgress(progress: BatchProgress): void;
};

const concernsOneDonation = (error: unknown) =>
  hasErrorCode(
    error,
    'unprintable_character',
    'donation_voided',
    'donation_has_paper_receipt',
    'donation_box_has_no_receipt',
  );

/** Issues the filter's missing receipts in date order. A failure that would repeat rejects. */
export async function generateMissingReceipts({
  filter,
  maxCount,
  signal,
  onProgress,
}: BatchOptions): Promise<void> {
  const source = getMissingReceiptSource(filter);
  let issuedCount = 0;
  const errorsById = new Map<string, unknown>();
  let cursor: string | undefined;
  do {
    const page = await source.fetchPage({ cursor }, signal);
    for (const { id } of page.items) {
      if (signal.aborted || issuedCount + errorsById.size >= maxCount) {
        return;
      }
      try {
        await generateReceipt(id);
        issuedCount += 1;
      } catch (error) {
        if (!concernsOneDonation(error)) {
          throw error;
        }
        errorsById.set(id, error);
      }
      onProgress({ issuedCount, errorsById });
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
