import type { PushMessage, PushService, ScheduledMessage } from '@Services/Push/PushService';

/** Records what is scheduled, and emits test messages. */
export class FakePushService implements PushService {
  isPermissionGranted = true;
  scheduledMessages: ScheduledMessage[] = [];
  private readonly listeners = new Set<(message: PushMessage) => void>();

  async register(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async schedule(messages: ScheduledMessage[]): Promise<void> {
    this.scheduledMessages = messages;
  }

  emitMessage(message: PushMessage): void {
    this.listeners.forEach((listener) => listener(message));
  }
}
