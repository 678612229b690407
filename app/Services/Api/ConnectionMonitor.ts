import { isCancel } from 'axios';
import { createStore } from 'zustand/vanilla';

import { isConnectionFailure } from './apiErrors';

export interface ConnectionState {
  isOnline: boolean;
  /** Whether the latest request got no reply or a 5xx status. */
  hasFailed: boolean;
  slowRequestCount: number;
}

/** Collects what the retry banner shows. */
export class ConnectionMonitor {
  readonly store = createStore<ConnectionState>(() => ({
    isOnline: true,
    hasFailed: false,
    slowRequestCount: 0,
  }));

  async trackRequest<Reply>(request: Promise<Reply>, slowMilliseconds: number): Promise<Reply> {
    let isSlow = false;
    const timer = setTimeout(() => {
      isSlow = true;
      this.addSlowRequests(1);
    }, slowMilliseconds);

    try {
      const reply = await request;
      this.store.setState({ hasFailed: false });
      return reply;
    } catch (error) {
      if (!isCancel(error)) this.store.setState({ hasFailed: isConnectionFailure(error) });
      throw error;
    } finally {
      clearTimeout(timer);
      if (isSlow) this.addSlowRequests(-1);
    }
  }

  /** Calls `listener` when the phone comes back online. Returns the function that unsubscribes. */
  onReconnect(listener: () => void): () => void {
    return this.store.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) listener();
    });
  }

  private addSlowRequests(count: number): void {
    this.store.setState(({ slowRequestCount }) => ({ slowRequestCount: slowRequestCount + count }));
  }
}
