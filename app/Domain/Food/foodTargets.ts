import { z } from 'zod';

import type { VolumeUnit } from '../Preferences/preferences';
import { toMilliliters } from './water';

export const FOOD_TARGETS_ID = 'targets';
export const MAX_KCAL = 10_000;
export const MAX_MACRO_GRAMS = 2000;
export const MAX_WATER_TARGET_ML = 10_000;

const macroTargetSchema = z.number().positive().max(MAX_MACRO_GRAMS);

/** Daily targets. */
export const foodTargetsSchema = z.object({
  id: z.literal(FOOD_TARGETS_ID),
  kcal: z.number().positive().max(MAX_KCAL),
  protein: macroTargetSchema,
  carbs: macroTargetSchema,
  fat: macroTargetSchema,
  waterMl: z.int().min(1).max(MAX_WATER_TARGET_ML),
});

export type FoodTargets = z.infer<typeof foodTargetsSchema>;

const DEFAULT_WATER_TARGETS: Record<VolumeUnit, number> = { ml: 2000, flOz: 64 };

/** Applies until the user saves targets. The water target is a round figure in `volumeUnit`. */
export function createDefaultTargets(volumeUnit: VolumeUnit): FoodTargets {
  const waterMl = toMilliliters(DEFAULT_WATER_TARGETS[volumeUnit], volumeUnit);
  return { id: FOOD_TARGETS_ID, kcal: 2000, protein: 100, carbs: 250, fat: 67, waterMl };
}
