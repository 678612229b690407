import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  isDateInRange,
  type IsoDate,
} from '@Utils/dates';

import { buildScheduledDraft, type ShiftDraft, sortByStart } from './shift';
import { planShiftAdditions, type ShiftAdditions } from './shiftOverlaps';

/** Copies are scheduled. A note or rate override describes one date, so neither is copied. */
export function copyWeek({
  sourceWeekStart,
  targetWeekStarts,
  existingShifts,
}: {
  sourceWeekStart: IsoDate;
  targetWeekStarts: readonly IsoDate[];
  existingShifts: readonly ShiftDraft[];
}): ShiftAdditions {
  const sourceWeek = {
    startDate: sourceWeekStart,
    endDate: addDays(sourceWeekStart, DAYS_PER_WEEK - 1),
  };
  const sourceShifts = sortByStart(
    existingShifts.filter((shift) => isDateInRange(shift.date, sourceWeek)),
  );
  const drafts = [...targetWeekStarts].sort().flatMap((targetWeekStart) => {
    const dayOffset = countDaysBetween(sourceWeekStart, targetWeekStart);
    return sourceShifts.map((shift) => buildScheduledDraft(shift, addDays(shift.date, dayOffset)));
  });
  return planShiftAdditions(drafts, existingShifts);
}
