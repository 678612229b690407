import { range } from 'es-toolkit';

import {
  type ClockTime,
  getDatePart,
  type LocalDateTime,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toClockMinutes,
  toMinuteOfDay,
} from '@Utils/clockTimes';
import { addDays } from '@Utils/dates';
import { getClockInterval, hasOverlap, type Interval } from '@Utils/intervals';

import { type CalendarEvent, isTimedEvent } from '../../Schedule/calendarEvent';
import { type Shift, sortByStart } from '../../Schedule/shift';

const SHIFT_BUFFER_MINUTES = 60;
const SLOT_STEP_MINUTES = 15;
const NIGHT_END_MINUTE = 3 * MINUTES_PER_HOUR;

/** A 24-hour shift and its recovery time end at most this many days after its start date. */
export const SHIFT_LOOKBACK_DAYS = 2;

export interface Availability {
  earliestStart: ClockTime;
  /** `00:00` is the end of the day. */
  latestEnd: ClockTime;
  nightRecoveryMinutes: number;
}

export interface SessionSlot {
  scheduledAt: LocalDateTime;
  durationMinutes: number;
}

/** The fields of a session that scheduling reads. */
export interface ScheduledSession extends SessionSlot {
  id: string;
  status: 'planned' | 'inProgress' | 'done' | 'skipped';
}

export interface TimelineInput<Item extends ScheduledSession = ScheduledSession> {
  sessions: readonly Item[];
  shifts: readonly Shift[];
  events: readonly CalendarEvent[];
  now: LocalDateTime;
  availability: Availability;
}

export interface WorkPeriod extends Interval {
  shift: Shift;
  /** Whether the shift overlaps 00:00–03:00, whatever its `kind`. */
  isNight: boolean;
  /** The shift with its buffers and recovery time. A session that overlaps it is flagged. */
  blockedInterval: Interval;
}

/** What occupies the user's time. Times and intervals are in clock minutes. */
export interface Timeline<Item extends ScheduledSession = ScheduledSession> {
  now: number;
  availability: Availability;
  /** In start order. */
  workPeriods: WorkPeriod[];
  eventIntervals: Interval[];
  sessions: readonly Item[];
}

/** Returns the calendar day that contains `clockMinutes`. */
export function getDayInterval(clockMinutes: number): Interval {
  const start = Math.floor(clockMinutes / MINUTES_PER_DAY) * MINUTES_PER_DAY;
  return { start, end: start + MINUTES_PER_DAY };
}

export function getSessionInterval({ scheduledAt, durationMinutes }: SessionSlot): Interval {
  const start = toClockMinutes(scheduledAt);
  return { start, end: start + durationMinutes };
}

/** Returns the training hours as minutes of the day. */
export function getTrainingWindow({ earliestStart, latestEnd }: Availability): Interval {
  return { start: toMinuteOfDay(earliestStart), end: toMinuteOfDay(latestEnd) || MINUTES_PER_DAY };
}

function buildWorkPeriod(shift: Shift, nightRecoveryMinutes: number): WorkPeriod {
  const { start, end } = getClockInterval(shift);
  const startDay = getDayInterval(start);
  const isNight = start < startDay.start + NIGHT_END_MINUTE || end > startDay.end;
  const blockedInterval = {
    start: start - SHIFT_BUFFER_MINUTES,
    end: end + Math.max(SHIFT_BUFFER_MINUTES, isNight ? nightRecoveryMinutes : 0),
  };
  return { start, end, shift, isNight, blockedInterval };
}

export function buildTimeline<Item extends ScheduledSession>({
  sessions,
  shifts,
  events,
  now,
  availability,
}: TimelineInput<Item>): Timeline<Item> {
  const firstDate = addDays(getDatePart(now), -SHIFT_LOOKBACK_DAYS);
  return {
    now: toClockMinutes(now),
    availability,
    sessions,
    workPeriods: sortByStart(shifts.filter(({ date }) => date >= firstDate)).map((shift) =>
      buildWorkPeriod(shift, availability.nightRecoveryMinutes),
    ),
    eventIntervals: events
      .filter(({ date }) => date >= firstDate)
      .filter(isTimedEvent)
      .map(getClockInterval),
  };
}

/** Returns the start of every free slot within `day`, in ascending order. */
export function listFreeStarts(
  { now, availability, workPeriods, eventIntervals, sessions }: Timeline,
  day: Interval,
  durationMinutes: number,
): number[] {
  const busyIntervals = [
    ...workPeriods.map((period) => period.blockedInterval),
    ...eventIntervals,
    ...sessions
      .filter(({ status }) => status === 'planned' || status === 'inProgress')
      .map(getSessionInterval),
  ].filter((interval) => hasOverlap(interval, day));
  const trainingWindow = getTrainingWindow(availability);
  const minStart = Math.max(now, day.start + trainingWindow.start);
  const maxEnd = day.start + trainingWindow.end;

  return range(day.start, day.end, SLOT_STEP_MINUTES).filter((start) => {
    const slot = { start, end: start + durationMinutes };
    return (
      start >= minStart &&
      slot.end <= maxEnd &&
      !busyIntervals.some((interval) => hasOverlap(interval, slot))
    );
  });
}
