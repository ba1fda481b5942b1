import type { NotificationContent } from '../api/generated';
import { EventEmitter, type Unsubscribe } from './EventEmitter';

type MessageListener = (message: NotificationContent) => void;

/** The delivery guarantees of `PushChannel`, shared by its implementations. */
export class PushEvents {
  private readonly messages = new EventEmitter<NotificationContent>();
  private readonly opens = new EventEmitter<NotificationContent>();
  private readonly deliveredIds = new Set<string>();
  private pendingOpen: NotificationContent | null = null;

  onMessage(listener: MessageListener): Unsubscribe {
    return this.messages.subscribe(listener);
  }

  onOpen(listener: MessageListener): Unsubscribe {
    const { pendingOpen } = this;
    this.pendingOpen = null;
    if (pendingOpen) {
      listener(pendingOpen);
    }
    return this.opens.subscribe(listener);
  }

  /** Returns false, and emits nothing, for an ID that was emitted before. */
  emitMessage(message: NotificationContent): boolean {
    if (this.deliveredIds.has(message.id)) {
      return false;
    }
    this.deliveredIds.add(message.id);
    this.messages.emit(message);
    return true;
  }

  emitOpen(message: NotificationContent): void {
    if (this.opens.hasListeners()) {
      this.opens.emit(message);
    } else {
      this.pendingOpen = message;
    }
  }
}
