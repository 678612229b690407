import { z } from 'zod';

import { DAYS_PER_WEEK, getWeekRange, type IsoDate } from '@Utils/dates';

import { dateSchema, decimalSchema, idSchema } from '../fieldSchemas';

export const MAX_OVERTIME_WINDOW_DAYS = 28;
const MONDAY = 1;

export const deductionSchema = z.object({
  name: z.string(),
  type: z.enum(['fixed', 'pct']),
  value: decimalSchema,
});

/** The pay rules of one employer. A percentage of `'20'` means 20%. */
export const paySettingsSchema = z.object({
  id: idSchema,
  /** Applies to workplaces without a rate of their own. */
  rate: decimalSchema.optional(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  periodType: z.enum(['weekly', 'biweekly', 'fourWeekly', 'semimonthly', 'monthly']),
  /** The first day of any pay period. */
  anchorDate: dateSchema,
  overtimeAfterHrs: decimalSchema.optional(),
  overtimeMult: decimalSchema,
  /** The first day of any overtime window. */
  overtimeAnchorDate: dateSchema,
  overtimeWindowDays: z.int().min(DAYS_PER_WEEK).max(MAX_OVERTIME_WINDOW_DAYS),
  dailyOvertimeAfterHrs: decimalSchema.optional(),
  taxPct: decimalSchema,
  deductions: z.array(deductionSchema),
});

export type PaySettings = z.infer<typeof paySettingsSchema>;

export const PERIOD_TYPE_LABELS: Record<PaySettings['periodType'], string> = {
  weekly: 'Weekly',
  biweekly: 'Every 2 weeks',
  fourWeekly: 'Every 4 weeks',
  semimonthly: 'Twice a month',
  monthly: 'Monthly',
};

export function createDefaultPaySettings(
  id: string,
  currency: string,
  today: IsoDate,
): PaySettings {
  const anchorDate = getWeekRange(today, MONDAY).startDate;
  return {
    id,
    currency,
    periodType: 'weekly',
    anchorDate,
    overtimeMult: '1.5',
    overtimeAnchorDate: anchorDate,
    overtimeWindowDays: DAYS_PER_WEEK,
    taxPct: '0',
    deductions: [],
  };
}
