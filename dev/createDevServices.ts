import { Platform } from 'react-native';

import type { ApiConfig } from '@Services/Api/ApiConfig';
import type { AppServices } from '@Services/AppServices';

import { createBrowserServices } from './browser/createBrowserServices';
import { FakeBillingService } from './fakes/FakeBillingService';
import { FakePushService } from './fakes/FakePushService';
import { getDevApiUrl } from './getDevApiUrl';

export interface DevServices extends AppServices {
  push: FakePushService;
}

function createPhoneServices(api: ApiConfig): AppServices {
  // Several native libraries throw when a browser imports them.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const native: typeof import('@Services/createNativeServices') = require('@Services/createNativeServices');
  return native.createNativeServices(api);
}

export function createDevServices(): DevServices {
  const api = { baseUrl: getDevApiUrl() };
  const platformServices =
    Platform.OS === 'web' ? createBrowserServices(api) : createPhoneServices(api);
  return {
    ...platformServices,
    push: new FakePushService(),
    createBillingService: (client) => new FakeBillingService(client),
  };
}
