import { compact, isEqual, mapValues, uniq } from 'es-toolkit';

import type { DateRange } from '@Utils/dates';
import type { TimeSpan } from '@Utils/intervals';

import { getDateRangeError } from './dateRangeLimits';
import { type Pattern, rotateSlots } from './pattern';
import { CUSTOM_ROTATION, type Rotation } from './rotations';
import type { ShiftKind } from './shift';
import { MISSING_WORKPLACE_MESSAGE, parseBreakInput } from './shiftForm';

export interface KindTimes extends TimeSpan {
  /** As typed. */
  breakMin: string;
}

/** The state of the pattern builder. */
export interface PatternDraft {
  rotation: Rotation;
  workplaceId: string;
  kinds: Rotation['kinds'];
  times: Record<ShiftKind, KindTimes>;
  /** The index in `kinds` that falls on the first date. */
  startIndex: number;
  dateRange: DateRange;
}

export type PatternDraftErrors = Partial<
  Record<'workplaceId' | 'kinds' | 'dateRange' | ShiftKind, string>
>;

export function createPatternDraft(
  rotation: Rotation,
  workplaceId: string,
  dateRange: DateRange,
): PatternDraft {
  const times = mapValues(rotation.times, (span) => ({ ...span, breakMin: '0' }));
  return { rotation, workplaceId, kinds: rotation.kinds, times, startIndex: 0, dateRange };
}

export function listUsedKinds(draft: PatternDraft): ShiftKind[] {
  return uniq(compact(draft.kinds));
}

export function validatePatternDraft(draft: PatternDraft): PatternDraftErrors {
  const usedKinds = listUsedKinds(draft);
  const errors: PatternDraftErrors = {
    workplaceId: draft.workplaceId === '' ? MISSING_WORKPLACE_MESSAGE : undefined,
    kinds: usedKinds.length === 0 ? 'Every day is off. Tap a day to give it a shift.' : undefined,
    dateRange: getDateRangeError(draft.dateRange),
  };
  for (const kind of usedKinds) errors[kind] = parseBreakInput(draft.times[kind]).error;
  return errors;
}

/** `draft` must have no validation errors. */
export function buildPattern(draft: PatternDraft, id: string): Pattern {
  const { rotation, workplaceId, kinds, times, startIndex, dateRange } = draft;
  const slots = rotateSlots(kinds, startIndex).map(
    (kind) =>
      kind && {
        ...times[kind],
        workplaceId,
        kind,
        breakMin: Number(parseBreakInput(times[kind]).value),
      },
  );
  const hasSameWorkdays = isEqual(kinds.map(Boolean), rotation.kinds.map(Boolean));
  const { name } = hasSameWorkdays ? rotation : CUSTOM_ROTATION;
  return { id, name, cycleDays: slots.length, slots, ...dateRange };
}
