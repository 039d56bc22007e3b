import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';

import { useAdapters } from '../adapters/context';
import type { Permission } from '../api/schema';
import { configureDates } from '../utils/dates';
import { useRequiredContext } from '../utils/useRequiredContext';
import {
  SessionController,
  type ActiveSession,
  type AuthState,
} from './SessionController';

export type AppConfig = {
  /** Empty makes the app ask for an address on first launch. */
  defaultServerAddress: string;
  requiresHttps: boolean;
};

type Auth = AuthState & { config: AppConfig; controller: SessionController };

const AuthContext = createContext<Auth | null>(null);

export function AuthProvider({
  config,
  children,
}: PropsWithChildren<{ config: AppConfig }>) {
  const adapters = useAdapters();
  const [state, setState] = useState<AuthState | null>(null);
  const [startError, setStartError] = useState<Error | null>(null);
  const [controller] = useState(
    () => new SessionController(adapters, setState),
  );

  useEffect(() => {
    configureDates({ getNow: adapters.device.getNow });
    controller
      .start(config.defaultServerAddress)
      .then(adapters.device.hideSplash, setStartError);
    return () => controller.stop();
  }, [adapters, config, controller]);

  const auth = useMemo(
    () => state && { ...state, config, controller },
    [state, config, controller],
  );
  if (startError) {
    throw startError;
  }
  return auth && <AuthContext value={auth}>{children}</AuthContext>;
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, 'AuthProvider');
}

export const SessionContext = createContext<ActiveSession | null>(null);

/** The signed-in session. Available on every screen after sign-in. */
export function useSession(): ActiveSession {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useHasPermission(permission: Permission): boolean {
  return useSession().account.permissions.includes(permission);
}
