import { outboxChanged } from '../../redux/outbox/slice';
import type { OutboxChange, OutboxItem } from '../../redux/outbox/types';
import type { RootState } from '../../redux/store';
import { SerialQueue } from '../SerialQueue';
import type { SyncContext } from '../SyncContext';

const KEY_PREFIX = 'outbox/';

function getStorageKey(item: OutboxItem): string {
  return KEY_PREFIX + item.id;
}

/** The durable queue of one user's writes. */
export class Outbox {
  private readonly updates = new SerialQueue();

  constructor(private readonly context: SyncContext) {}

  async loadItems(): Promise<void> {
    const items = await this.context.workStorage.readAll<OutboxItem>(KEY_PREFIX);
    this.context.store.dispatch(outboxChanged({ storedItems: [...items.values()] }));
  }

  /**
   * Stores the change that `planChange` returns, and only then shows it. Updates run one at a
   * time, so a save cannot replace an item while the sender is marking it as sent.
   */
  updateItems(planChange: (state: RootState) => OutboxChange): Promise<OutboxChange> {
    const { store, workStorage } = this.context;
    return this.updates.run(async () => {
      const change = planChange(store.getState());
      const { storedItems = [], removedItems = [] } = change;
      if (storedItems.length + removedItems.length > 0) {
        await workStorage.commit(
          Object.fromEntries(storedItems.map(item => [getStorageKey(item), item])),
          removedItems.map(getStorageKey),
        );
        store.dispatch(outboxChanged(change));
      }
      return change;
    });
  }

  close(): Promise<void> {
    return this.updates.close();
  }
}
