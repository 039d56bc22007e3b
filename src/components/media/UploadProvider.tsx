import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';

import { useAdapters } from '../../adapters/context';
import type { PickedFile } from '../../adapters/mediaTypes';
import { UploadQueue, type UploadHandler } from '../../api/UploadQueue';
import { useRequiredContext } from '../../utils/useRequiredContext';

const UploadContext = createContext<UploadQueue | null>(null);

/** Holds the session's queue, so that uploads continue when their screen closes. */
export function UploadProvider({ children }: PropsWithChildren) {
  const { filePicker } = useAdapters();
  const [queue] = useState(() => new UploadQueue(filePicker));
  useEffect(() => () => queue.cancel(() => true), [queue]);
  return <UploadContext value={queue}>{children}</UploadContext>;
}

export function useUploadQueue(): UploadQueue {
  return useRequiredContext(UploadContext, 'UploadProvider');
}

export function useUploadGroup(groupId: string) {
  const queue = useUploadQueue();
  const allUploads = useSyncExternalStore(queue.subscribe, queue.getUploads);
  const uploads = useMemo(
    () => allUploads.filter(upload => upload.groupId === groupId),
    [allUploads, groupId],
  );
  return {
    uploads,
    add: (files: PickedFile[], onStored: UploadHandler) =>
      queue.add(groupId, files, onStored),
    cancel: () => queue.cancel(upload => upload.groupId === groupId),
  };
}
