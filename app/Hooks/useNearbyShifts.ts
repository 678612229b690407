import { useMemo } from 'react';

import type { Shift } from '@Domain/Schedule/shift';
import { shiftCollection } from '@Services/Storage/collections/scheduleCollections';
import { type DateRange, padRange } from '@Utils/dates';

import { useRecords } from './useRecords';

/** Returns every stored shift that can overlap a shift starting within the date range. */
export function useNearbyShifts({ startDate, endDate }: DateRange): Shift[] {
  const shifts = useRecords(shiftCollection);
  return useMemo(
    () => shifts.listInRange(padRange({ startDate, endDate }, 1)),
    [endDate, shifts, startDate],
  );
}
