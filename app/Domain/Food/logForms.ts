/** The forms that log food. Each one yields a `LogDraft`. */
import { z } from 'zod';

import { createNumberField } from '@Utils/numberInput';

import { createTextField, nutrientFields } from './foodFields';
import { MAX_FOOD_NAME_LENGTH, MAX_GRAMS } from './foodItem';
import { type LogTarget, logTargetSchema } from './foodLog';
import { type Portion, portionSchema, scalePortion } from './portion';
import { portionField, SERVING_LIMITS } from './portionField';

export const QUICK_ADD_NAME = 'Quick add';

export type LogDraft = LogTarget & { portions: Portion[] };

export const servingFormSchema = logTargetSchema
  .extend({ item: portionField })
  .transform(({ item, ...target }): LogDraft => ({ ...target, portions: [item] }));

export const quickAddFormSchema = logTargetSchema
  .extend({ name: createTextField(MAX_FOOD_NAME_LENGTH), ...nutrientFields.shape })
  .transform(({ date, slot, name, ...nutrients }): LogDraft => ({
    date,
    slot,
    portions: [{ name: name || QUICK_ADD_NAME, nutrients }],
  }));

export const mealServingFormSchema = logTargetSchema
  .extend({ items: z.array(portionSchema), servingCount: createNumberField(SERVING_LIMITS) })
  .transform(({ items, servingCount, ...target }, context): LogDraft => {
    const portions = items.map((item) => scalePortion(item, servingCount));
    const oversizedPortion = portions.find(({ grams = 0 }) => grams > MAX_GRAMS);
    if (oversizedPortion) {
      const message = `That's more than ${MAX_GRAMS} g of ${oversizedPortion.name}.`;
      context.addIssue({ code: 'custom', path: ['servingCount'], message });
    }
    return { ...target, portions };
  });
