import type { IsoDate } from '@Utils/dates';

export interface PushMessage {
  /** The calendar date to open. */
  date: IsoDate;
}

export interface ScheduledMessage extends PushMessage {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  triggerAt: number;
}

export interface PushService {
  /** Asks for permission to notify and resolves with whether it is granted. */
  register(): Promise<boolean>;
  /** Reports tapped notifications, including the one that launched the app. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Replaces all pending notifications with `messages`. */
  schedule(messages: ScheduledMessage[]): Promise<void>;
}
