import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '../adapters/types';
import { endCurrentSession } from '../api/account';
import { hasErrorCode, type ApiError } from '../api/errors';
import { clearConnection, setConnection } from '../api/http';
import { createQueryClient } from '../api/queryClient';
import type { AccountRead } from '../api/schema';
import { startConnectivityMonitor } from '../offline/connectivity';
import {
  getLastSyncTime,
  loadLastSyncTime,
  recordSync,
} from '../offline/lastSync';
import {
  CACHE_LIFETIME_MS,
  QueryPersistence,
} from '../offline/queryPersistence';
import { configureDates } from '../utils/dates';
import * as storedSession from './storedSession';

export type ActiveSession = storedSession.StoredSession & {
  stores: storedSession.AccountStores;
  queryClient: QueryClient;
};

export type AuthState = {
  serverAddress: string;
  session: ActiveSession | null;
  /** Whether the server, rather than the user, ended the previous session. */
  wasSessionRevoked: boolean;
};

/** Owns the connection, the cache and the stored session through sign-in and sign-out. */
export class SessionController {
  private state: AuthState = {
    serverAddress: '',
    session: null,
    wasSessionRevoked: false,
  };
  private stopMonitor = () => {};
  private stopPersistence = () => {};

  constructor(
    private readonly adapters: Adapters,
    private readonly onChange: (state: AuthState) => void,
  ) {}

  async start(defaultServerAddress: string): Promise<void> {
    await loadLastSyncTime(this.adapters.storage);
    const session = await storedSession.loadSession(this.adapters);
    if (session) {
      await this.openSession(session);
    } else {
      const serverAddress = await storedSession.loadServerAddress(
        this.adapters,
      );
      this.connect({
        ...this.state,
        serverAddress: serverAddress ?? defaultServerAddress,
      });
    }
  }

  stop(): void {
    clearConnection();
    this.stopMonitor();
    this.closeCache();
  }

  async changeServer(serverAddress: string): Promise<void> {
    await storedSession.saveServerAddress(this.adapters, serverAddress);
    this.connect({ ...this.state, serverAddress });
  }

  async signIn(token: string, account: AccountRead): Promise<void> {
    const session = { serverAddress: this.state.serverAddress, token, account };
    await storedSession.saveSession(this.adapters, session);
    await this.openSession(session);
  }

  /** Signs out even when the server is unreachable; its session row then expires by itself. */
  async signOut(): Promise<void> {
    const { session } = this.state;
    if (session) {
      const request = endCurrentSession().catch(() => {});
      await this.closeSession(session, false);
      await storedSession.eraseDrafts(this.adapters, session.stores);
      await request;
    }
  }

  async updateAccount(account: AccountRead): Promise<void> {
    const { session } = this.state;
    if (!session) {
      return;
    }
    const updatedSession = {
      serverAddress: session.serverAddress,
      token: session.token,
      account,
    };
    if (account.role === session.account.role) {
      configureDates({ timeZone: account.timeZone });
      this.setState({ ...this.state, session: { ...session, account } });
      await storedSession.saveSession(this.adapters, updatedSession);
    } else {
      await this.reopenWithoutCache(session, updatedSession);
    }
  }

  async eraseCacheIfExpired(): Promise<void> {
    const { session } = this.state;
    if (session && this.isCacheExpired()) {
      await storedSession.eraseCachedData(this.adapters, session.stores);
      await session.queryClient.resetQueries();
    }
  }

  private async reopenWithoutCache(
    session: ActiveSession,
    updatedSession: storedSession.StoredSession,
  ) {
    this.stopPersistence();
    await storedSession.eraseCachedData(this.adapters, session.stores);
    if (this.state.session?.token === session.token) {
      await storedSession.saveSession(this.adapters, updatedSession);
      await this.openSession(updatedSession);
    }
  }

  private isCacheExpired(): boolean {
    const lastSyncTime = getLastSyncTime();
    return (
      lastSyncTime !== null &&
      this.adapters.device.getNow().getTime() - lastSyncTime > CACHE_LIFETIME_MS
    );
  }

  private async openSession(
    session: storedSession.StoredSession,
  ): Promise<void> {
    const stores = await storedSession.openAccountStores(
      this.adapters,
      session,
    );
    if (this.isCacheExpired()) {
      await storedSession.eraseCachedData(this.adapters, stores);
    }
    const queryClient = createQueryClient();
    const persistence = new QueryPersistence(queryClient, stores.cache);
    // An unreadable cache is only a copy of the server's data.
    await persistence.restore().catch(() => stores.cache.clear());
    this.closeCache();
    this.stopPersistence = persistence.subscribe();
    configureDates({ timeZone: session.account.timeZone });
    this.connect({
      serverAddress: session.serverAddress,
      session: { ...session, stores, queryClient },
      wasSessionRevoked: false,
    });
  }

  private async closeSession(
    session: ActiveSession,
    wasSessionRevoked: boolean,
  ): Promise<void> {
    this.closeCache();
    this.connect({ ...this.state, session: null, wasSessionRevoked });
    await storedSession.eraseSession(this.adapters, session.stores);
  }

  private closeCache(): void {
    this.stopPersistence();
    this.state.session?.queryClient.clear();
  }

  private connect(state: AuthState): void {
    const { serverAddress, session } = state;
    this.stopMonitor();
    const monitor = startConnectivityMonitor(
      this.adapters.network,
      serverAddress,
    );
    this.stopMonitor = monitor.stop;
    setConnection({
      serverAddress,
      token: session?.token ?? null,
      onResult: error => {
        if (hasErrorCode(error, 'timeout', 'unreachable')) {
          monitor.probeServer();
        } else if (session) {
          this.handleAnswer(session, error);
        }
      },
    });
    this.setState(state);
  }

  private handleAnswer(session: ActiveSession, error: ApiError | null): void {
    if (error === null) {
      recordSync(this.adapters.storage, this.adapters.device.getNow());
    } else if (
      error.code === 'unauthenticated' ||
      error.code === 'access_not_granted'
    ) {
      this.closeSession(session, true);
    } else if (error.code === 'forbidden') {
      session.queryClient.invalidateQueries({ queryKey: ['account'] });
    }
  }

  private setState(state: AuthState): void {
    this.state = state;
    this.onChange(state);
  }
}
