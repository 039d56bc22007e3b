/** When the server last answered this account. The offline banner and the cache's expiry read it. */
import type { KeyValueStore } from '../adapters/types';

const STORAGE_KEY = 'lastSyncTime';
const SAVE_INTERVAL_MS = 60_000;

let lastSyncTime: number | null = null;

export function getLastSyncTime(): number | null {
  return lastSyncTime;
}

export async function loadLastSyncTime(storage: KeyValueStore): Promise<void> {
  lastSyncTime = Number(await storage.getItem(STORAGE_KEY)) || null;
}

export async function recordSync(
  storage: KeyValueStore,
  now: Date,
): Promise<void> {
  if (
    lastSyncTime === null ||
    Math.abs(now.getTime() - lastSyncTime) >= SAVE_INTERVAL_MS
  ) {
    lastSyncTime = now.getTime();
    await storage.setItem(STORAGE_KEY, String(lastSyncTime));
  }
}
