import { act } from '@testing-library/react-native';

import type { NetworkService } from '@Services/Network/NetworkService';

export class FakeNetworkService implements NetworkService {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  onConnectionChange(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  /** While offline, every request to `FakeApi` fails too. */
  async setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    await act(async () => this.listeners.forEach((listener) => listener(isOnline)));
  }
}
