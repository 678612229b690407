import { groupBy, orderBy } from 'es-toolkit';

import { type LocalDateTime, MINUTES_PER_HOUR, toClockMinutes } from '@Utils/clockTimes';
import { getClockInterval } from '@Utils/intervals';

import { getShiftTemplate, type Shift, type ShiftTemplate, sortByStart } from './shift';

const MIN_REST_MINUTES = 11 * MINUTES_PER_HOUR;
const MAX_PRESET_COUNT = 4;

export function hasShiftEnded(shift: Shift, now: LocalDateTime): boolean {
  return getClockInterval(shift).end <= toClockMinutes(now);
}

/** Returns the shift in progress at `now`, else the next one to start. */
export function findNextShift(shifts: readonly Shift[], now: LocalDateTime): Shift | undefined {
  return sortByStart(shifts).find((shift) => !hasShiftEnded(shift, now));
}

/**
 * Returns the minutes of rest before each shift that follows under 11 hours, by shift id. Shifts
 * without a gap are one stretch of work.
 */
export function findShortRests(shifts: readonly Shift[]): Map<string, number> {
  const restMinutesById = new Map<string, number>();
  let latestEnd = -Infinity;
  for (const shift of sortByStart(shifts)) {
    const { start, end } = getClockInterval(shift);
    const restMinutes = start - latestEnd;
    if (restMinutes > 0 && restMinutes < MIN_REST_MINUTES)
      restMinutesById.set(shift.id, restMinutes);
    latestEnd = Math.max(latestEnd, end);
  }
  return restMinutesById;
}

/** Returns the most frequent templates of `shifts`. Equal frequencies keep the order given. */
export function listShiftPresets(shifts: readonly Shift[]): ShiftTemplate[] {
  const groups = groupBy(shifts.map(getShiftTemplate), (template) => JSON.stringify(template));
  return orderBy(Object.values(groups), ['length'], ['desc'])
    .slice(0, MAX_PRESET_COUNT)
    .flatMap((templates) => templates.slice(0, 1));
}
