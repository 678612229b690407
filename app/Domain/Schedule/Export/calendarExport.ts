import type { DateRange } from '@Utils/dates';

import { type CalendarEvent, EVENT_TYPES, isTimeOff } from '../calendarEvent';
import { type Shift, sortByStart } from '../shift';
import { getWorkplace, type Workplace } from '../workplace';

export interface ExportOptions {
  dateRange: DateRange;
  workplaceIds: string[];
  includesNotes: boolean;
  includesEvents: boolean;
}

/** Has no pay field, so no export format can show pay. */
export interface ExportedShift extends Pick<
  Shift,
  'id' | 'date' | 'kind' | 'start' | 'end' | 'note'
> {
  workplace: Pick<Workplace, 'id' | 'name' | 'color' | 'timeZone'>;
}

export interface CalendarExport {
  dateRange: DateRange;
  shifts: ExportedShift[];
  events: CalendarEvent[];
}

/** Keeps what the user chose to share, of the `shifts` and `events` in the date range. */
export function buildCalendarExport(
  {
    shifts,
    events,
    workplaces,
  }: { shifts: Shift[]; events: CalendarEvent[]; workplaces: Workplace[] },
  { dateRange, workplaceIds, includesNotes, includesEvents }: ExportOptions,
): CalendarExport {
  return {
    dateRange,
    shifts: sortByStart(shifts)
      .filter((shift) => workplaceIds.includes(shift.workplaceId))
      .map(({ id, date, kind, start, end, note, workplaceId }) => ({
        id,
        date,
        kind,
        start,
        end,
        note: includesNotes ? note : undefined,
        workplace: getWorkplace(workplaces, workplaceId),
      })),
    // The title of a day off is as private as a personal event, so only its type is shared.
    events: includesEvents
      ? events
      : events
          .filter(isTimeOff)
          .map((event) => ({ ...event, title: EVENT_TYPES[event.type].label })),
  };
}
