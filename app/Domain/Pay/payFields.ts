import { z } from 'zod';

import { createOptionalDecimalField } from '@Utils/numberInput';

import { dateSchema } from '../fieldSchemas';
import type { EffectiveDate } from './rateHistory';

/** High enough for currencies whose hourly rates run to six digits. */
export const MAX_AMOUNT = 10_000_000;

export const effectiveDateFields = {
  effectiveScope: z.enum(['fromDate', 'always']),
  effectiveDate: dateSchema,
};

export type EffectiveDateValues = z.infer<z.ZodObject<typeof effectiveDateFields>>;

export function getEffectiveDate(values: EffectiveDateValues): EffectiveDate {
  return values.effectiveScope === 'always' ? null : values.effectiveDate;
}

export const rateField = createOptionalDecimalField({
  min: 0,
  max: MAX_AMOUNT,
  message: 'Enter an hourly rate from 0 to 10 million.',
});
