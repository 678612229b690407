import { countDaysInRange, listDatesInRange } from '@Utils/dates';

import { MAX_RANGE_DAYS } from './dateRangeLimits';
import { MAX_CYCLE_DAYS, type Pattern } from './pattern';
import { buildScheduledDraft, type ShiftDraft } from './shift';
import { planShiftAdditions, type ShiftAdditions } from './shiftOverlaps';

function assertIntegerUpTo(name: string, value: number, max: number): void {
  if (!Number.isInteger(value) || value < 1 || value > max) {
    throw new RangeError(`${name} must be between 1 and ${max}, received ${value}`);
  }
}

/** Returns the shifts of `pattern` over its inclusive date range. */
export function expandPattern({
  pattern,
  existingShifts,
}: {
  pattern: Pattern;
  existingShifts: readonly ShiftDraft[];
}): ShiftAdditions {
  assertIntegerUpTo('cycleDays', pattern.cycleDays, MAX_CYCLE_DAYS);
  assertIntegerUpTo('days from startDate to endDate', countDaysInRange(pattern), MAX_RANGE_DAYS);

  const drafts = listDatesInRange(pattern).flatMap((date, dayIndex) => {
    const slot = pattern.slots[dayIndex % pattern.cycleDays];
    return slot ? { ...buildScheduledDraft(slot, date), patternId: pattern.id } : [];
  });
  return planShiftAdditions(drafts, existingShifts);
}
