import { useCallback } from 'react';

import { useAdapters } from '../../adapters/context';
import { downloadBytes } from '../../api/client';

export type RemoteDocument = { url: string; fileName: string };

/** Returns the function that downloads a document. No copy is reused, so a VOID stamp is never missed. */
export function useDownload({ url, fileName }: RemoteDocument) {
  const { files } = useAdapters();
  return useCallback(
    async () => files.writeBytes(fileName, await downloadBytes(url)),
    [files, fileName, url],
  );
}
