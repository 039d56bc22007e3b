import type { Adapters } from '../adapters/types';

type StoreAdapters = Pick<Adapters, 'storage' | 'cipher'>;

/** JSON values in the phone's storage, encrypted under a namespace. Operations run in call order. */
export class EncryptedStore {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly adapters: StoreAdapters,
    private readonly namespace: string,
    private readonly encryptionKey: string,
  ) {}

  getAll<T>(): Promise<T[]> {
    return this.enqueue(async () => {
      const { storage, cipher } = this.adapters;
      const storageKeys = await listStorageKeys(this.adapters, this.namespace);
      const values = await Promise.all(
        storageKeys.map(key => storage.getItem(key)),
      );
      return values.flatMap(value =>
        value ? [JSON.parse(cipher.decrypt(this.encryptionKey, value))] : [],
      );
    });
  }

  set(key: string, value: unknown): Promise<void> {
    const { storage, cipher } = this.adapters;
    return this.enqueue(() =>
      storage.setItem(
        this.getStorageKey(key),
        cipher.encrypt(this.encryptionKey, JSON.stringify(value)),
      ),
    );
  }

  remove(key: string): Promise<void> {
    return this.enqueue(() =>
      this.adapters.storage.removeItem(this.getStorageKey(key)),
    );
  }

  clear(): Promise<void> {
    return this.enqueue(() => clearNamespace(this.adapters, this.namespace));
  }

  // A key can hold searched text, so it is stored as a hash.
  private getStorageKey(key: string): string {
    return `${this.namespace}:${this.adapters.cipher.hash(this.encryptionKey, key)}`;
  }

  private enqueue<T>(operation: () => Promise<T>): Promise<T> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}

async function listStorageKeys(
  { storage }: StoreAdapters,
  namespace: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key =>
    key.startsWith(`${namespace}:`),
  );
}

export async function clearNamespace(
  adapters: StoreAdapters,
  namespace: string,
): Promise<void> {
  const storageKeys = await listStorageKeys(adapters, namespace);
  await Promise.all(storageKeys.map(key => adapters.storage.removeItem(key)));
}
