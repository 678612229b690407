import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { AppServices } from './AppServices';
import { alertDialogService } from './Dialogs/alertDialogService';
import { nativeExportService } from './Export/nativeExportService';
import { expoLocaleService } from './Locale/expoLocaleService';
import { nativePickerService } from './Pickers/nativePickerService';
import { createLocalPushService } from './Push/localPushService';
import { createExpoQuickActionService } from './QuickActions/expoQuickActionService';
import { expoSoundService } from './Sound/expoSoundService';
import { mmkvStorageService } from './Storage/mmkvStorageService';
import { nativeSystemUiService } from './SystemUi/nativeSystemUiService';

export function createNativeServices(): AppServices {
  return {
    clock: { getTime: Date.now },
    dialogs: alertDialogService,
    export: nativeExportService,
    haptics: { playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light) },
    locale: expoLocaleService,
    pickers: nativePickerService,
    push: createLocalPushService(),
    quickActions: createExpoQuickActionService(),
    sound: expoSoundService,
    storage: mmkvStorageService,
    systemUi: nativeSystemUiService,
    generateId: randomUUID,
  };
}
