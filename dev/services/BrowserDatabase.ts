const STORE_NAME = 'entries';

function waitForRequest<TResult>(request: IDBRequest<TResult>): Promise<TResult> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error('IndexedDB request failed', { cause: request.error }));
  });
}

/** A key-value table in IndexedDB. Unlike localStorage, it holds files and a full 90-day cache. */
export class BrowserDatabase<TValue> {
  private readonly database: Promise<IDBDatabase>;

  constructor(name: string) {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    this.database = waitForRequest(request);
  }

  async getItem(key: string): Promise<TValue | null> {
    return (await this.getMany([key]))[key] ?? null;
  }

  setItem(key: string, value: TValue): Promise<void> {
    return this.setMany({ [key]: value });
  }

  removeItem(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  async getMany(keys: string[]): Promise<Record<string, TValue | null>> {
    const store = await this.openStore('readonly');
    const values = await Promise.all(
      keys.map(key => waitForRequest(store.get(key) as IDBRequest<TValue | undefined>)),
    );
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  }

  setMany(entries: Record<string, TValue>): Promise<void> {
    return this.writeTransaction(store =>
      Object.entries(entries).forEach(([key, value]) => store.put(value, key)),
    );
  }

  removeMany(keys: string[]): Promise<void> {
    return this.writeTransaction(store => keys.forEach(key => store.delete(key)));
  }

  async getAllKeys(): Promise<string[]> {
    const store = await this.openStore('readonly');
    return (await waitForRequest(store.getAllKeys())) as string[];
  }

  private async openStore(mode: IDBTransactionMode): Promise<IDBObjectStore> {
    return (await this.database).transaction(STORE_NAME, mode).objectStore(STORE_NAME);
  }

  private async writeTransaction(write: (store: IDBObjectStore) => void): Promise<void> {
    const store = await this.openStore('readwrite');
    const { transaction } = store;
    write(store);
    await new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () =>
        reject(new Error('IndexedDB transaction aborted', { cause: transaction.error }));
    });
  }
}
