import { z } from 'zod';

import type { IsoDate } from '@Utils/dates';
import { createDecimalField, createOptionalDecimalField, toNumberInput } from '@Utils/numberInput';

import type { Workplace } from '../Schedule/workplace';
import type { Employer } from './employers';
import { effectiveDateFields, getEffectiveDate, MAX_AMOUNT, rateField } from './payFields';
import {
  deductionSchema,
  MAX_OVERTIME_WINDOW_DAYS,
  type PaySettings,
  paySettingsSchema,
} from './paySettings';
import { preserveEmployerRate } from './rateHistory';

const MAX_DEDUCTION_NAME_LENGTH = 40;

const deductionFormSchema = deductionSchema
  .extend({
    name: z
      .string()
      .trim()
      .min(1, 'Give this deduction a name.')
      .max(
        MAX_DEDUCTION_NAME_LENGTH,
        `A name can be up to ${MAX_DEDUCTION_NAME_LENGTH} characters.`,
      ),
    value: createDecimalField({
      min: 0,
      max: MAX_AMOUNT,
      message: 'Enter an amount of 0 or more.',
    }),
  })
  .refine(({ type, value }) => type === 'fixed' || Number(value) <= 100, {
    path: ['value'],
    message: 'A percentage can be up to 100.',
  });

export const paySettingsFormSchema = paySettingsSchema.extend({
  rate: rateField,
  overtimeAfterHrs: createOptionalDecimalField({
    min: 0,
    isMinExclusive: true,
    max: MAX_OVERTIME_WINDOW_DAYS * 24,
    message: 'Enter hours above 0, or leave it empty for no overtime.',
  }),
  overtimeMult: createDecimalField({
    min: 1,
    max: 10,
    message: 'Enter a multiplier from 1 to 10, like 1.5.',
  }),
  dailyOvertimeAfterHrs: createOptionalDecimalField({
    min: 0,
    isMinExclusive: true,
    max: 24,
    message: 'Enter up to 24 hours, or leave it empty.',
  }),
  taxPct: createOptionalDecimalField({
    min: 0,
    max: 60,
    message: 'Enter a tax rate from 0 to 60%.',
  }).transform((value) => value ?? '0'),
  deductions: z.array(deductionFormSchema),
  ...effectiveDateFields,
});

export function toPaySettingsFormValues(
  paySettings: PaySettings,
  today: IsoDate,
): z.input<typeof paySettingsFormSchema> {
  return {
    ...paySettings,
    rate: toNumberInput(paySettings.rate),
    overtimeAfterHrs: toNumberInput(paySettings.overtimeAfterHrs),
    overtimeMult: toNumberInput(paySettings.overtimeMult),
    dailyOvertimeAfterHrs: toNumberInput(paySettings.dailyOvertimeAfterHrs),
    taxPct: toNumberInput(paySettings.taxPct),
    deductions: paySettings.deductions.map((deduction) => ({
      ...deduction,
      value: toNumberInput(deduction.value),
    })),
    effectiveScope: 'fromDate',
    effectiveDate: today,
  };
}

/** Returns the new settings, and the workplaces that keep the previous rate for earlier shifts. */
export function applyPaySettingsForm(
  employer: Employer,
  values: z.output<typeof paySettingsFormSchema>,
): { paySettings: PaySettings; workplaces: Workplace[] } {
  const previousRate = employer.paySettings.rate;
  const fromDate = getEffectiveDate(values);
  const isDatedRateChange =
    previousRate !== undefined && previousRate !== values.rate && fromDate !== null;
  return {
    paySettings: paySettingsSchema.parse(values),
    workplaces: isDatedRateChange
      ? employer.workplaces.map((workplace) =>
          preserveEmployerRate(workplace, previousRate, fromDate),
        )
      : [],
  };
}
