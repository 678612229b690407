import { z } from 'zod';

import { createNumberField, toNumberInput } from '@Utils/numberInput';

import type { VolumeUnit } from '../Preferences/preferences';
import { type NutrientValues, toNutrientValues } from './foodFields';
import {
  FOOD_TARGETS_ID,
  type FoodTargets,
  MAX_KCAL,
  MAX_MACRO_GRAMS,
  MAX_WATER_TARGET_ML,
} from './foodTargets';
import { fromMilliliters } from './water';
import { createVolumeField } from './waterForm';

type TargetsFormValues = NutrientValues & { water: string };

function createTargetField(max: number, unitLabel: string): z.ZodType<number, string> {
  return createNumberField({ min: 1, max, message: `Enter 1 to ${max} ${unitLabel}.` });
}

const macroField = createTargetField(MAX_MACRO_GRAMS, 'g');

export const macroTargetFields = z.object({
  protein: macroField,
  carbs: macroField,
  fat: macroField,
});

export function createTargetsFormSchema(
  unit: VolumeUnit,
): z.ZodType<FoodTargets, TargetsFormValues> {
  return macroTargetFields
    .extend({
      kcal: createTargetField(MAX_KCAL, 'kcal'),
      water: createVolumeField(unit, MAX_WATER_TARGET_ML),
    })
    .transform(({ water, ...nutrients }) => ({
      ...nutrients,
      id: FOOD_TARGETS_ID,
      waterMl: water,
    }));
}

export function toTargetsFormValues(targets: FoodTargets, unit: VolumeUnit): TargetsFormValues {
  const { kcal, protein, carbs, fat, waterMl } = targets;
  return {
    ...toNutrientValues({ kcal, protein, carbs, fat }),
    water: toNumberInput(fromMilliliters(waterMl, unit)),
  };
}
