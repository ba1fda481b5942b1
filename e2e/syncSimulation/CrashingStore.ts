import { InMemoryKeyValueStore } from '../../src/testing/fakes/InMemoryKeyValueStore';

/** Shared by a phone's stores. The app crashes at the write that finds it at zero. */
export interface WriteBudget {
  remainingCount: number;
}

/** Storage that can stop between any two writes, as it does when the app is killed. */
export class CrashingStore extends InMemoryKeyValueStore {
  constructor(
    private readonly budget: WriteBudget,
    previousStore?: InMemoryKeyValueStore,
  ) {
    super();
    previousStore?.entries.forEach((value, key) => this.entries.set(key, value));
  }

  override async setMany(entries: Record<string, string>): Promise<void> {
    await this.spendWrite();
    return super.setMany(entries);
  }

  override async removeMany(keys: string[]): Promise<void> {
    await this.spendWrite();
    return super.removeMany(keys);
  }

  /** Never resolves once the budget is spent. */
  private spendWrite(): Promise<void> {
    this.budget.remainingCount -= 1;
    return new Promise(resolve => this.budget.remainingCount >= 0 && resolve());
  }
}
