import type { Reminder } from '@Domain/Schedule/planReminders';
import type { PushMessage, PushService } from '@Services/Push/PushService';

/** Records what is scheduled, and emits test messages. */
export class FakePushService implements PushService {
  isPermissionGranted = true;
  scheduledMessages: Reminder[] = [];
  private readonly listeners = new Set<(message: PushMessage) => void>();

  async register(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async schedule(messages: Reminder[]): Promise<void> {
    this.scheduledMessages = messages;
  }

  emitMessage(message: PushMessage): void {
    this.listeners.forEach((listener) => listener(message));
  }
}
