import type { DonationRead } from '../../api/schema';
import type { RemoteDocument } from '../documents/useDownload';

export function getReceiptDocument({
  receiptNo,
  receiptFileKey,
  voided,
}: DonationRead): RemoteDocument {
  return {
    url: `/media/${receiptFileKey}`,
    fileName: `${receiptNo}${voided ? '-VOID' : ''}.pdf`,
  };
}
