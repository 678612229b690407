import type { Reminder } from '@Domain/Schedule/planReminders';

export type PushMessage = Pick<Reminder, 'date'>;

export interface PushService {
  /** Asks for permission to notify on time and resolves with whether it is granted. */
  register(): Promise<boolean>;
  /** Reports tapped notifications, including the one that launched the app. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Replaces all pending notifications with `messages`. */
  schedule(messages: Reminder[]): Promise<void>;
}
