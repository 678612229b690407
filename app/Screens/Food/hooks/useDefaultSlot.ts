import { useStore } from 'zustand';

import { useDeviceStateStore } from '@Contexts/DeviceStateProvider';
import { getDefaultSlot, type MealSlot } from '@Domain/Food/foodLog';
import { getTimePart } from '@Utils/clockTimes';

export function useDefaultSlot(): MealSlot {
  return useStore(useDeviceStateStore(), ({ now }) => getDefaultSlot(getTimePart(now)));
}
