/* eslint-disable @typescript-eslint/no-require-imports -- each library loads on one platform only */
import { Platform } from 'react-native';

import type { HealthService } from './HealthService';

export function createNativeHealthService(): HealthService {
  return Platform.OS === 'ios'
    ? require('./healthKitService').healthKitService
    : require('./healthConnectService').healthConnectService;
}
