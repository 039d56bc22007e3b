import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsForeground, useIsOnline } from '../offline/connectivity';
import { createChangeBatcher } from './changeBatcher';
import { openLiveSocket } from './liveSocket';
import { ANY_RESOURCE, invalidateResources } from './queryClient';

/** Refetches what the server reports as changed, while the app is online and in the foreground. */
export function useLiveUpdates(serverAddress: string, token: string): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return;
    }
    const batcher = createChangeBatcher(resources =>
      invalidateResources(queryClient, resources),
    );
    const closeSocket = openLiveSocket({
      serverAddress,
      token,
      onReady: () => invalidateResources(queryClient, [ANY_RESOURCE]),
      onChange: batcher.add,
      // The account's refetch reveals the cause: a revoked session or an unreachable server.
      onDisconnect: () =>
        queryClient.invalidateQueries({ queryKey: ['account'] }),
    });
    return () => {
      closeSocket();
      batcher.cancel();
    };
  }, [isOnline, isForeground, queryClient, serverAddress, token]);
}
