/** What the phone remembers between launches, and when it is erased. */
import type { Adapters } from '../adapters/types';
import type { AccountRead } from '../api/schema';
import { clearNamespace, EncryptedStore } from '../offline/EncryptedStore';

export type StoredSession = {
  serverAddress: string;
  token: string;
  account: AccountRead;
};
export type AccountStores = { cache: EncryptedStore; drafts: EncryptedStore };
type StorageKey = { owner: string; key: string };

const SERVER_ADDRESS = 'serverAddress';
const SESSION = 'session';
const STORAGE_KEY = 'storageKey';

async function readSecret<T>(
  { keystore }: Adapters,
  name: string,
): Promise<T | null> {
  return JSON.parse((await keystore.getItem(name)) ?? 'null');
}

export function loadServerAddress({
  storage,
}: Adapters): Promise<string | null> {
  return storage.getItem(SERVER_ADDRESS);
}

export function saveServerAddress(
  { storage }: Adapters,
  serverAddress: string,
): Promise<void> {
  return storage.setItem(SERVER_ADDRESS, serverAddress);
}

export async function loadSession(
  adapters: Adapters,
): Promise<StoredSession | null> {
  const session = await readSecret<StoredSession>(adapters, SESSION);
  // The iOS keychain outlives an uninstall and the storage does not, so a reinstall signs out.
  return session?.serverAddress === (await loadServerAddress(adapters))
    ? session
    : null;
}

export async function saveSession(
  adapters: Adapters,
  session: StoredSession,
): Promise<void> {
  await saveServerAddress(adapters, session.serverAddress);
  await adapters.keystore.setItem(SESSION, JSON.stringify(session));
}

/** Opens the stores of the session's account, after erasing those of any other account. */
export async function openAccountStores(
  adapters: Adapters,
  session: StoredSession,
): Promise<AccountStores> {
  const owner = `${session.serverAddress} ${session.account.id}`;
  let storageKey = await readSecret<StorageKey>(adapters, STORAGE_KEY);
  if (storageKey?.owner !== owner) {
    await clearNamespace(adapters, 'cache');
    await clearNamespace(adapters, 'drafts');
    await eraseDownloads(adapters);
    storageKey = { owner, key: adapters.cipher.generateKey() };
    await adapters.keystore.setItem(STORAGE_KEY, JSON.stringify(storageKey));
  }
  return {
    cache: new EncryptedStore(adapters, 'cache', storageKey.key),
    drafts: new EncryptedStore(adapters, 'drafts', storageKey.key),
  };
}

export async function eraseCachedData(
  adapters: Adapters,
  stores: AccountStores,
): Promise<void> {
  await stores.cache.clear();
  await eraseDownloads(adapters);
}

async function eraseDownloads({ files, remoteImage }: Adapters): Promise<void> {
  await Promise.all([files.eraseAll(), remoteImage.eraseCache()]);
}

/** Forgets the token and the cache. Drafts stay, for the same account's next sign-in. */
export async function eraseSession(
  adapters: Adapters,
  stores: AccountStores,
): Promise<void> {
  await adapters.keystore.removeItem(SESSION);
  await eraseCachedData(adapters, stores);
}

export async function eraseDrafts(
  adapters: Adapters,
  stores: AccountStores,
): Promise<void> {
  await stores.drafts.clear();
  await adapters.keystore.removeItem(STORAGE_KEY);
}
