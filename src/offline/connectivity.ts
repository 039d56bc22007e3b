/** The app is online when the phone has a network and the server answers. */
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Network } from '../adapters/types';

const PROBE_TIMEOUT_MS = 8000;
const PROBE_INTERVAL_MS = 5000;

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
}

export async function isServerHealthy(serverAddress: string): Promise<boolean> {
  try {
    const { data } = await axios.get(`${serverAddress}/health`, {
      timeout: PROBE_TIMEOUT_MS,
    });
    return data?.status === 'ok';
  } catch {
    return false;
  }
}

/** Drives React Query's online and focus state until `stop` is called. */
export function startConnectivityMonitor(
  network: Network,
  serverAddress: string,
) {
  let hasNetwork = true;
  let isProbing = false;
  let isStopped = false;

  async function probeServer() {
    if (isProbing || !hasNetwork) {
      return;
    }
    isProbing = true;
    const isHealthy = await isServerHealthy(serverAddress);
    isProbing = false;
    if (!isStopped) {
      onlineManager.setOnline(hasNetwork && isHealthy);
    }
  }

  function probeIfOffline() {
    if (!onlineManager.isOnline() && focusManager.isFocused()) {
      probeServer();
    }
  }

  onlineManager.setOnline(true);
  const probeTimer = setInterval(probeIfOffline, PROBE_INTERVAL_MS);
  const unsubscribeNetwork = network.subscribe(isConnected => {
    hasNetwork = isConnected;
    if (isConnected) {
      probeIfOffline();
    } else {
      onlineManager.setOnline(false);
    }
  });
  const appStateSubscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state !== 'background');
    probeIfOffline();
  });

  return {
    probeServer,
    stop() {
      isStopped = true;
      clearInterval(probeTimer);
      unsubscribeNetwork();
      appStateSubscription.remove();
    },
  };
}
