import { randomUUID } from 'node:crypto';

import { FakePushService } from '@Dev/fakes/FakePushService';
import type { AppServices } from '@Services/AppServices';
import type { PdfDocument, TextFile } from '@Services/Export/ExportService';
import type { DeviceLocale } from '@Services/Locale/LocaleService';
import type { PickerProps } from '@Services/Pickers/PickerService';
import { TextInput } from 'react-native';

import { FakeClock } from './FakeClock';
import { FakeDialogService } from './FakeDialogService';
import { MemoryStorageService } from './MemoryStorageService';

export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  timeZone: 'UTC',
  firstWeekday: 1,
  uses24HourClock: true,
  usesUsUnits: false,
};

function FakePicker({ label, value, onChange }: PickerProps) {
  return <TextInput aria-label={`${label} picker`} value={value} onChangeText={onChange} />;
}

export function createTestServices(locale: Partial<DeviceLocale> = {}) {
  return {
    clock: new FakeClock(),
    dialogs: new FakeDialogService(),
    export: {
      sharePdf: jest.fn(async (_document: PdfDocument) => {}),
      shareTextFile: jest.fn(async (_file: TextFile) => {}),
      shareMessage: jest.fn(async (_message: string) => {}),
    },
    haptics: { playLightImpact: jest.fn() },
    locale: { getLocale: () => ({ ...TEST_LOCALE, ...locale }) },
    pickers: { presentation: 'dialog', Picker: FakePicker },
    push: new FakePushService(),
    quickActions: { onAddShift: jest.fn((_listener: () => void) => () => {}) },
    sound: { playRestEndSound: jest.fn(async () => {}) },
    storage: new MemoryStorageService(),
    systemUi: { hideSplashScreen: jest.fn(), setThemeMode: jest.fn() },
    generateId: (): string => randomUUID(),
  } satisfies AppServices;
}

export type TestServices = ReturnType<typeof createTestServices>;
