import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';

import { useAccountQuery } from '../api/account';
import { useLiveUpdates } from '../api/useLiveUpdates';
import { useIsForeground } from '../offline/connectivity';
import { SessionContext, useAuth, useSession } from './AuthProvider';
import type { ActiveSession } from './SessionController';

export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: ActiveSession }>) {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <SessionSync />
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

/** Keeps the session in step with the server. */
function SessionSync() {
  const { controller } = useAuth();
  const { serverAddress, token } = useSession();
  const { data: account, isFetchedAfterMount } = useAccountQuery();
  const isForeground = useIsForeground();
  useLiveUpdates(serverAddress, token);

  useEffect(() => {
    if (account && isFetchedAfterMount) {
      controller.updateAccount(account);
    }
  }, [account, isFetchedAfterMount, controller]);

  useEffect(() => {
    if (isForeground) {
      controller.eraseCacheIfExpired();
    }
  }, [isForeground, controller]);

  return null;
}
