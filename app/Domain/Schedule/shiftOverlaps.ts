import { toDayNumber } from '@Utils/dates';
import { getClockInterval, hasOverlap } from '@Utils/intervals';
import { formatCount } from '@Utils/text';

import type { ShiftDraft } from './shift';

export interface ShiftAdditions {
  addedShifts: ShiftDraft[];
  skippedShifts: ShiftDraft[];
}

/** Finds overlaps without scanning every shift: one lasts at most 24 hours. */
class OverlapIndex {
  private readonly shiftsByDayNumber = new Map<number, ShiftDraft[]>();

  constructor(shifts: readonly ShiftDraft[]) {
    shifts.forEach((shift) => this.addShift(shift));
  }

  addShift(shift: ShiftDraft): void {
    const dayNumber = toDayNumber(shift.date);
    this.shiftsByDayNumber.set(dayNumber, [
      ...(this.shiftsByDayNumber.get(dayNumber) ?? []),
      shift,
    ]);
  }

  listOverlaps(shift: ShiftDraft): ShiftDraft[] {
    const dayNumber = toDayNumber(shift.date);
    const interval = getClockInterval(shift);
    return [dayNumber - 1, dayNumber, dayNumber + 1]
      .flatMap((nearbyDayNumber) => this.shiftsByDayNumber.get(nearbyDayNumber) ?? [])
      .filter((otherShift) => hasOverlap(interval, getClockInterval(otherShift)));
  }
}

/** Skips each draft that overlaps an existing shift or an earlier draft of its workplace. */
export function planShiftAdditions(
  drafts: readonly ShiftDraft[],
  existingShifts: readonly ShiftDraft[],
): ShiftAdditions {
  const index = new OverlapIndex(existingShifts);
  const additions: ShiftAdditions = { addedShifts: [], skippedShifts: [] };
  for (const draft of drafts) {
    if (index.listOverlaps(draft).some((shift) => shift.workplaceId === draft.workplaceId)) {
      additions.skippedShifts.push(draft);
    } else {
      additions.addedShifts.push(draft);
      index.addShift(draft);
    }
  }
  return additions;
}

export function describeAdditions({ addedShifts, skippedShifts }: ShiftAdditions): string {
  const addedText = `${formatCount(addedShifts.length, 'shift')} added`;
  return skippedShifts.length === 0 ? addedText : `${addedText}, ${skippedShifts.length} skipped`;
}

/** Returns the drafts that overlap a shift at another workplace, which is allowed with a warning. */
export function findOtherWorkplaceOverlaps(
  drafts: readonly ShiftDraft[],
  existingShifts: readonly ShiftDraft[],
): ShiftDraft[] {
  const index = new OverlapIndex(existingShifts);
  return drafts.filter((draft) =>
    index.listOverlaps(draft).some((shift) => shift.workplaceId !== draft.workplaceId),
  );
}
