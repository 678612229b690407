import type { ClockService } from './Clock/ClockService';
import type { DialogService } from './Dialogs/DialogService';
import type { ExportService } from './Export/ExportService';
import type { HapticService } from './Haptics/HapticService';
import type { LocaleService } from './Locale/LocaleService';
import type { PickerService } from './Pickers/PickerService';
import type { PushService } from './Push/PushService';
import type { QuickActionService } from './QuickActions/QuickActionService';
import type { SoundService } from './Sound/SoundService';
import type { StorageService } from './Storage/StorageService';
import type { SystemUiService } from './SystemUi/SystemUiService';

/** Everything that the app needs from its environment. An entry point hands it to `App`. */
export interface AppServices {
  clock: ClockService;
  dialogs: DialogService;
  export: ExportService;
  haptics: HapticService;
  locale: LocaleService;
  pickers: PickerService;
  push: PushService;
  quickActions: QuickActionService;
  sound: SoundService;
  storage: StorageService;
  systemUi: SystemUiService;
  /** Returns a random UUID. */
  generateId(): string;
}
