import { useMemo } from 'react';

import type { ShiftTemplate } from '@Domain/Schedule/shift';
import { listShiftPresets } from '@Domain/Schedule/shiftQueries';
import { getWorkplace } from '@Domain/Schedule/workplace';
import { shiftCollection } from '@Services/Storage/collections/scheduleCollections';
import { addDays, type IsoDate } from '@Utils/dates';

import { useRecords } from './useRecords';
import { useWorkplaces } from './useWorkplaces';

const NEARBY_DATE_COUNT = 15;

/** Returns the shifts that the user works around `date`, at workplaces that are not archived. */
export function useShiftPresets(date: IsoDate): ShiftTemplate[] {
  const shifts = useRecords(shiftCollection);
  const workplaces = useWorkplaces();

  return useMemo(() => {
    const nearbyShifts = [
      ...shifts.listUntilDate(date, NEARBY_DATE_COUNT).reverse(),
      ...shifts.listFromDate(addDays(date, 1), NEARBY_DATE_COUNT),
    ];
    return listShiftPresets(
      nearbyShifts.filter(({ workplaceId }) => !getWorkplace(workplaces, workplaceId).archived),
    );
  }, [date, shifts, workplaces]);
}
