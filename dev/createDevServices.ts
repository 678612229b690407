import type { AppServices } from '@Services/AppServices';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/createBrowserServices';
import { FakePushService } from './fakes/FakePushService';

export interface DevServices extends AppServices {
  push: FakePushService;
}

function createPhoneServices(): AppServices {
  // Several native libraries throw when a browser imports them.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const native: typeof import('@Services/createNativeServices') = require('@Services/createNativeServices');
  return native.createNativeServices();
}

export function createDevServices(): DevServices {
  const platformServices = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
  return { ...platformServices, push: new FakePushService() };
}
