import { addDays, countDaysBetween, type IsoDate } from '@Utils/dates';

import { type Pattern, rotateSlots } from './pattern';
import type { Shift } from './shift';

export interface PatternEnding {
  /** Null if no day of the pattern remains. */
  remainingPattern: Pattern | null;
  removedShifts: Shift[];
}

/** Ends `pattern` before `fromDate`. Confirmed and individually edited shifts stay. */
export function endPattern(
  pattern: Pattern,
  fromDate: IsoDate,
  shifts: readonly Shift[],
): PatternEnding {
  const endDate = fromDate > pattern.endDate ? pattern.endDate : addDays(fromDate, -1);
  return {
    remainingPattern: endDate < pattern.startDate ? null : { ...pattern, endDate },
    removedShifts: shifts.filter(
      (shift) =>
        shift.patternId === pattern.id && shift.date >= fromDate && shift.status === 'scheduled',
    ),
  };
}

/** Returns the part of `pattern` from the day after its end to `endDate`, in the same phase. */
export function getPatternExtension(pattern: Pattern, endDate: IsoDate): Pattern {
  const startDate = addDays(pattern.endDate, 1);
  const slots = rotateSlots(pattern.slots, countDaysBetween(pattern.startDate, startDate));
  return { ...pattern, slots, startDate, endDate };
}
