import moment from 'moment-timezone';

import { MILLISECONDS_PER_MINUTE } from '@Utils/clockTimes';
import { getClockInterval, getSpanMinutes, type Interval } from '@Utils/intervals';

import type { Shift } from '../Schedule/shift';

type ShiftTimes = Pick<Shift, 'date' | 'start' | 'end'>;

/**
 * Converts clock minutes in `timeZone`. With moment-timezone's defaults, a repeated clock
 * time means its first occurrence and a skipped one moves forward.
 */
export function toEpochMinutes(clockMinutes: number, timeZone: string): number {
  // A name that is not in the IANA database is a fixed offset, such as GMT+05:00.
  const zone = moment.tz.zone(timeZone);
  return clockMinutes + (zone?.parse(clockMinutes * MILLISECONDS_PER_MINUTE) ?? 0);
}

export function getEpochInterval(shift: ShiftTimes, timeZone: string): Interval {
  const { start, end } = getClockInterval(shift);
  return { start: toEpochMinutes(start, timeZone), end: toEpochMinutes(end, timeZone) };
}

function getElapsedMinutes(shift: ShiftTimes, timeZone: string): number {
  const { start, end } = getEpochInterval(shift, timeZone);
  return end - start;
}

/** Never negative, although a clock change can make a shift shorter than its break. */
export function getPaidMinutes(
  shift: ShiftTimes & Pick<Shift, 'breakMin'>,
  timeZone: string,
): number {
  return Math.max(getElapsedMinutes(shift, timeZone) - shift.breakMin, 0);
}

export function hasClockChange(shift: ShiftTimes, timeZone: string): boolean {
  return getElapsedMinutes(shift, timeZone) !== getSpanMinutes(shift);
}
