import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from './NetworkService';

export function createNetInfoNetworkService(): NetworkService {
  // By default NetInfo polls a Google address on iOS, and a guest must make no request.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onConnectionChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
