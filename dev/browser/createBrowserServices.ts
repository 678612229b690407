import type { ApiConfig } from '@Services/Api/ApiConfig';
import type { AppServices } from '@Services/AppServices';
import { expoLocaleService } from '@Services/Locale/expoLocaleService';
import { createNetInfoNetworkService } from '@Services/Network/netInfoNetworkService';
import { expoSoundService } from '@Services/Sound/expoSoundService';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import { browserDialogService } from './browserDialogService';
import { browserExportService } from './browserExportService';
import { browserPickerService } from './browserPickerService';
import { browserSecureStorageService, browserStorageService } from './browserStorageService';

export function createBrowserServices(
  api: ApiConfig,
): Omit<AppServices, 'push' | 'createBillingService'> {
  return {
    api,
    clock: { getTime: () => Date.now() },
    dialogs: browserDialogService,
    export: browserExportService,
    haptics: { playLightImpact: noop },
    locale: expoLocaleService,
    network: createNetInfoNetworkService(),
    pickers: browserPickerService,
    quickActions: { onAddShift: () => noop },
    secureStorage: browserSecureStorageService,
    sound: expoSoundService,
    storage: browserStorageService,
    systemUi: { hideSplashScreen: noop, setThemeMode: noop },
    generateId: randomUUID,
  };
}
