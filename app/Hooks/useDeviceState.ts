import { useStore } from 'zustand';

import { useDeviceStateStore } from '@Contexts/DeviceStateProvider';
import type { DeviceLocale } from '@Services/Locale/LocaleService';
import { getDatePart, type LocalDateTime } from '@Utils/clockTimes';
import type { IsoDate } from '@Utils/dates';
import type { Formatters } from '@Utils/formatters';

/** Re-renders every minute. Prefer `useToday` where the date is enough. */
export function useNow(): LocalDateTime {
  return useStore(useDeviceStateStore(), (state) => state.now);
}

export function useToday(): IsoDate {
  return useStore(useDeviceStateStore(), (state) => getDatePart(state.now));
}

export function useLocale(): DeviceLocale {
  return useStore(useDeviceStateStore(), (state) => state.locale);
}

export function useFormatters(): Formatters {
  return useStore(useDeviceStateStore(), (state) => state.formatters);
}
