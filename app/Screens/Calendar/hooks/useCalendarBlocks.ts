import { getWorkplace } from '@Domain/Schedule/workplace';
import { useRecords } from '@Hooks/useRecords';
import { useWorkplaces } from '@Hooks/useWorkplaces';
import {
  eventCollection,
  shiftCollection,
} from '@Services/Storage/collections/scheduleCollections';
import type { DateRange } from '@Utils/dates';
import { useMemo } from 'react';

import { buildEventBlock, buildShiftBlock, type CalendarBlock } from '../calendarBlocks';

export function useCalendarBlocks({ startDate, endDate }: DateRange): CalendarBlock[] {
  const shifts = useRecords(shiftCollection);
  const events = useRecords(eventCollection);
  const workplaces = useWorkplaces();

  return useMemo(() => {
    const dateRange = { startDate, endDate };
    return [
      ...shifts
        .listInRange(dateRange)
        .map((shift) => buildShiftBlock(shift, getWorkplace(workplaces, shift.workplaceId))),
      ...events.listInRange(dateRange).map(buildEventBlock),
    ];
  }, [endDate, events, shifts, startDate, workplaces]);
}
