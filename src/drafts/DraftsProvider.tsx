import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';

import { showErrorToast } from '../components/ui';
import { useSession } from '../session/AuthProvider';
import { useRequiredContext } from '../utils/useRequiredContext';
import { DraftStore } from './DraftStore';
import { DraftSync } from './DraftSync';

const DraftsContext = createContext<{
  store: DraftStore;
  sync: DraftSync;
} | null>(null);

/** Keeps the account's drafts syncing on every screen. */
export function DraftsProvider({ children }: PropsWithChildren) {
  const { stores, queryClient } = useSession();
  const services = useMemo(() => {
    const store = new DraftStore(stores.drafts);
    return { store, sync: new DraftSync(store, queryClient) };
  }, [stores.drafts, queryClient]);

  useEffect(() => {
    const stopSync = services.sync.start();
    services.store.load().catch(showErrorToast);
    return stopSync;
  }, [services]);

  return <DraftsContext value={services}>{children}</DraftsContext>;
}

export function useDraftServices() {
  return useRequiredContext(DraftsContext, 'DraftsProvider');
}

const ignoreChanges = () => () => {};

/** Returns null until the stored drafts are loaded. */
export function useDrafts() {
  const { store } = useDraftServices();
  // A list under the editor would otherwise render at every keystroke.
  const subscribe = useIsFocused() ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, store.getDrafts);
}

export function useDraft(id: string) {
  const { store } = useDraftServices();
  return useSyncExternalStore(store.subscribe, () => store.findDraft(id));
}
