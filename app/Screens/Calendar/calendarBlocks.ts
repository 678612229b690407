import { groupBy, sortBy } from 'es-toolkit';

import { CATEGORY_COLORS } from '@Constants/ItemColors';
import { type CalendarEvent, EVENT_TYPES, isTimedEvent } from '@Domain/Schedule/calendarEvent';
import { SHIFT_KINDS, type ShiftDraft } from '@Domain/Schedule/shift';
import type { Workplace } from '@Domain/Schedule/workplace';
import type { Session } from '@Domain/Workouts/session';
import type { IconName } from '@Types/icons';
import { getDatePart, toClockMinutes } from '@Utils/clockTimes';
import type { IsoDate } from '@Utils/dates';
import { getClockInterval, type Interval } from '@Utils/intervals';

/** One shift, event or workout, as the month and week views draw it. */
export interface CalendarBlock {
  date: IsoDate;
  color: string;
  icon: IconName;
  isShift?: boolean;
  title: string;
  /** For screen readers. */
  description: string;
  /** In clock minutes. Absent for an all-day entry. */
  interval?: Interval;
}

export type BlocksByDate = Partial<Record<IsoDate, CalendarBlock[]>>;

export function buildShiftBlock(shift: ShiftDraft, workplace: Workplace): CalendarBlock {
  const { label, icon } = SHIFT_KINDS[shift.kind];
  return {
    date: shift.date,
    color: workplace.color,
    icon,
    isShift: true,
    title: workplace.name,
    description: `${label} shift at ${workplace.name}`,
    interval: getClockInterval(shift),
  };
}

export function buildEventBlock(event: CalendarEvent): CalendarBlock {
  return {
    date: event.date,
    color: CATEGORY_COLORS[event.type],
    icon: EVENT_TYPES[event.type].icon,
    title: event.title,
    description: event.title,
    interval: isTimedEvent(event) ? getClockInterval(event) : undefined,
  };
}

export function buildSessionBlock({ title, scheduledAt, durationMinutes }: Session): CalendarBlock {
  const start = toClockMinutes(scheduledAt);
  return {
    date: getDatePart(scheduledAt),
    color: CATEGORY_COLORS.workout,
    icon: 'barbell',
    title,
    description: `Workout: ${title}`,
    interval: { start, end: start + durationMinutes },
  };
}

/** Within a date, shifts come first, so that a full cell never hides one. */
export function groupBlocksByDate(blocks: CalendarBlock[]): BlocksByDate {
  const sortedBlocks = sortBy(blocks, [
    ({ isShift }) => (isShift ? 0 : 1),
    ({ interval }) => interval?.start ?? 0,
  ]);
  return groupBy(sortedBlocks, ({ date }) => date);
}
