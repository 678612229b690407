import { createDefaultTargets, FOOD_TARGETS_ID, type FoodTargets } from '@Domain/Food/foodTargets';
import { foodTargetsCollection } from '@Services/Storage/collections/foodCollections';

import { usePreferences } from './usePreferences';
import { useRecords } from './useRecords';

export function useFoodTargets(): FoodTargets {
  const { volumeUnit } = usePreferences();
  const storedTargets = useRecords(foodTargetsCollection).getById(FOOD_TARGETS_ID);
  return storedTargets ?? createDefaultTargets(volumeUnit);
}
