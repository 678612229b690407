import type { AppServices } from '@Services/AppServices';
import { expoLocaleService } from '@Services/Locale/expoLocaleService';
import { expoSoundService } from '@Services/Sound/expoSoundService';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import { browserDialogService } from './browserDialogService';
import { browserExportService } from './browserExportService';
import { browserPickerService } from './browserPickerService';
import { browserStorageService } from './browserStorageService';

export function createBrowserServices(): Omit<AppServices, 'push'> {
  return {
    clock: { getTime: () => Date.now() },
    dialogs: browserDialogService,
    export: browserExportService,
    haptics: { playLightImpact: noop },
    locale: expoLocaleService,
    pickers: browserPickerService,
    quickActions: { onAddShift: () => noop },
    sound: expoSoundService,
    storage: browserStorageService,
    systemUi: { hideSplashScreen: noop, setThemeMode: noop },
    generateId: randomUUID,
  };
}
