import { useMemo } from 'react';

import { getWorkplace } from '@Domain/Schedule/workplace';
import { useRecords } from '@Hooks/useRecords';
import { useSessions } from '@Hooks/useSessions';
import { useWorkplaces } from '@Hooks/useWorkplaces';
import {
  eventCollection,
  shiftCollection,
} from '@Services/Storage/collections/scheduleCollections';
import type { DateRange } from '@Utils/dates';

import {
  buildEventBlock,
  buildSessionBlock,
  buildShiftBlock,
  type CalendarBlock,
} from '../calendarBlocks';

export function useCalendarBlocks({ startDate, endDate }: DateRange): CalendarBlock[] {
  const shifts = useRecords(shiftCollection);
  const events = useRecords(eventCollection);
  const sessions = useSessions();
  const workplaces = useWorkplaces();

  return useMemo(() => {
    const dateRange = { startDate, endDate };
    return [
      ...shifts
        .listInRange(dateRange)
        .map((shift) => buildShiftBlock(shift, getWorkplace(workplaces, shift.workplaceId))),
      ...events.listInRange(dateRange).map(buildEventBlock),
      ...sessions
        .listInRange(dateRange)
        .filter(({ status }) => status !== 'skipped')
        .map(buildSessionBlock),
    ];
  }, [endDate, events, sessions, shifts, startDate, workplaces]);
}
