import { sumBy } from 'es-toolkit';
import type { z } from 'zod';

import { createNumberField, toNumberInput } from '@Utils/numberInput';

import { createTextField, nameField, nutrientFields, toNutrientValues } from './foodFields';
import { type FoodItem, MAX_BRAND_LENGTH, MAX_SERVING_LABEL_LENGTH } from './foodItem';
import { KCAL_PER_GRAM, MACROS, scaleNutrients } from './nutrients';
import { buildDefaultPortion, REFERENCE_GRAMS } from './portion';
import { GRAM_LIMITS } from './portionField';
import { DEFAULT_SERVING_LABEL } from './recipe';

// A package label may round each of the three macros up by half a gram.
const ROUNDING_TOLERANCE_GRAMS = 1.5;

/** Nutrients are typed per serving, as on a package label. */
export const customFoodFormSchema = nutrientFields
  .extend({
    name: nameField,
    brand: createTextField(MAX_BRAND_LENGTH),
    servingLabel: createTextField(MAX_SERVING_LABEL_LENGTH),
    grams: createNumberField(GRAM_LIMITS),
  })
  .transform(
    ({ name, brand, servingLabel, grams, ...nutrients }, context): Omit<FoodItem, 'id'> => {
      const maxMacroGrams = grams + ROUNDING_TOLERANCE_GRAMS;
      if (sumBy(MACROS, (macro) => nutrients[macro]) > maxMacroGrams) {
        const message = 'Protein, carbs and fat add up to more than this.';
        context.addIssue({ code: 'custom', path: ['grams'], message });
      }
      if (nutrients.kcal > maxMacroGrams * KCAL_PER_GRAM.fat) {
        const message = `That's too many for ${grams} g of food. Check the weight, and use kcal, not kJ.`;
        context.addIssue({ code: 'custom', path: ['kcal'], message });
      }
      const hasServing = servingLabel !== '' || grams !== REFERENCE_GRAMS;
      return {
        name,
        brand: brand || undefined,
        per100g: scaleNutrients(nutrients, REFERENCE_GRAMS / grams),
        servings: hasServing ? [{ label: servingLabel || DEFAULT_SERVING_LABEL, grams }] : [],
      };
    },
  );

export function toCustomFoodValues(
  food: FoodItem | undefined,
  initialName = '',
): z.input<typeof customFoodFormSchema> {
  const portion = food && buildDefaultPortion(food);
  return {
    name: food?.name ?? initialName,
    brand: food?.brand ?? '',
    servingLabel: portion?.serving?.label ?? '',
    grams: toNumberInput(portion?.grams ?? REFERENCE_GRAMS),
    ...toNutrientValues(portion?.nutrients),
  };
}
