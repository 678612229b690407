import { isEqual, omit } from 'es-toolkit';
import { z } from 'zod';

import { getSpanMinutes, type TimeSpan } from '@Utils/intervals';
import { type ParsedNumber, parseLimitedNumber, toNumberInput } from '@Utils/numberInput';
import { formatDuration } from '@Utils/text';

import { rateField } from '../Pay/payFields';
import { MAX_NOTE_LENGTH, type Shift, type ShiftDraft, shiftSchema } from './shift';

export const OVERLAP_MESSAGE = 'You already have a shift at this workplace during these hours.';
export const MISSING_WORKPLACE_MESSAGE = 'Choose or add a workplace.';

/** Parses a typed break, where empty means none. */
export function parseBreakInput(times: TimeSpan & { breakMin: string }): ParsedNumber {
  const shiftMinutes = getSpanMinutes(times);
  return parseLimitedNumber(times.breakMin.trim() || '0', {
    min: 0,
    max: shiftMinutes - 1,
    isInteger: true,
    message: `The break must be shorter than the ${formatDuration(shiftMinutes)} shift, and not negative.`,
  });
}

export const shiftFormSchema = shiftSchema
  .pick({ date: true, kind: true, start: true, end: true, status: true })
  .extend({
    workplaceId: z.string().min(1, MISSING_WORKPLACE_MESSAGE),
    breakMin: z.string(),
    note: z
      .string()
      .trim()
      .max(MAX_NOTE_LENGTH, `A note can be up to ${MAX_NOTE_LENGTH} characters.`),
    rateOverride: rateField,
  })
  .transform((values, context): ShiftDraft => {
    const { value, error } = parseBreakInput(values);
    if (error !== undefined)
      context.addIssue({ code: 'custom', path: ['breakMin'], message: error });
    return { ...values, breakMin: Number(value), note: values.note || undefined };
  });

export type ShiftFormValues = z.input<typeof shiftFormSchema>;

export function toShiftFormValues(shift: ShiftDraft): ShiftFormValues {
  const { workplaceId, date, kind, start, end, status, note = '' } = shift;
  const breakMin = String(shift.breakMin);
  return {
    workplaceId,
    date,
    kind,
    start,
    end,
    status,
    note,
    breakMin,
    rateOverride: toNumberInput(shift.rateOverride),
  };
}

/** Any edit other than the status detaches the shift from its pattern. */
export function applyShiftEdit(shift: Shift, draft: ShiftDraft): Shift {
  const isOnlyStatusEdited = isEqual(
    omit(toShiftFormValues(shift), ['status']),
    omit(toShiftFormValues(draft), ['status']),
  );
  return { ...draft, id: shift.id, patternId: isOnlyStatusEdited ? shift.patternId : undefined };
}
