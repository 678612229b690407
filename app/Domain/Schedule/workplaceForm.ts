import { isEqual, pickBy } from 'es-toolkit';
import { z } from 'zod';

import type { IsoDate } from '@Utils/dates';
import { createOptionalDecimalField, toNumberInput } from '@Utils/numberInput';

import { effectiveDateFields, getEffectiveDate, MAX_AMOUNT, rateField } from '../Pay/payFields';
import { changePayTerms, getPayTerms, type PayTerms } from '../Pay/rateHistory';
import { MAX_WORKPLACE_NAME_LENGTH, premiumSchema, type Workplace } from './workplace';

const premiumValueField = createOptionalDecimalField({
  min: 0,
  max: MAX_AMOUNT,
  message: 'Enter an amount of 0 or more.',
});

const payTermsFormSchema = z.object({
  rate: rateField,
  premiums: z
    .array(premiumSchema.extend({ value: premiumValueField }))
    .transform((rows) =>
      rows.flatMap(({ value, ...row }) => (value === undefined ? [] : { ...row, value })),
    ),
});

export const workplaceFormSchema = payTermsFormSchema.extend({
  name: z
    .string()
    .trim()
    .min(1, 'Give this workplace a name.')
    .max(MAX_WORKPLACE_NAME_LENGTH, `A name can be up to ${MAX_WORKPLACE_NAME_LENGTH} characters.`),
  color: z.string(),
  paySettingsId: z.string().min(1, 'Choose one, so overtime is counted correctly.'),
  ...effectiveDateFields,
});

export type WorkplaceFormValues = z.input<typeof workplaceFormSchema>;

/** The form shows the pay terms that apply `today`. */
export function toWorkplaceFormValues(workplace: Workplace, today: IsoDate): WorkplaceFormValues {
  const { name, color, paySettingsId } = workplace;
  const terms = getPayTerms(workplace, today);
  const premiums = premiumSchema.shape.appliesTo.options.map((appliesTo) => {
    const premium = terms.premiums.find((item) => item.appliesTo === appliesTo);
    return { appliesTo, type: premium?.type ?? 'fixed', value: toNumberInput(premium?.value) };
  });
  return {
    name,
    color,
    paySettingsId,
    premiums,
    rate: toNumberInput(terms.rate),
    effectiveScope: 'fromDate',
    effectiveDate: today,
  };
}

/** With `hasPastPay`, edited pay terms apply from the chosen date; otherwise to every shift. */
export function applyWorkplaceForm(
  workplace: Workplace,
  values: z.output<typeof workplaceFormSchema>,
  { shownTerms, hasPastPay }: { shownTerms: PayTerms; hasPastPay: boolean },
): Workplace {
  const { name, color, paySettingsId, rate, premiums } = values;
  const editedWorkplace = { ...workplace, name, color, paySettingsId };
  const update = pickBy({ rate, premiums }, (value, key) => !isEqual(value, shownTerms[key]));
  if (Object.keys(update).length === 0) return editedWorkplace;
  return changePayTerms(editedWorkplace, update, hasPastPay ? getEffectiveDate(values) : null);
}
