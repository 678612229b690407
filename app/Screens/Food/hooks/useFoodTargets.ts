import { createDefaultTargets, FOOD_TARGETS_ID, type FoodTargets } from '@Domain/Food/foodTargets';
import { usePreferences } from '@Hooks/usePreferences';
import { useRecords } from '@Hooks/useRecords';
import { foodTargetsCollection } from '@Services/Storage/collections/foodCollections';

export function useFoodTargets(): FoodTargets {
  const { volumeUnit } = usePreferences();
  const storedTargets = useRecords(foodTargetsCollection).getById(FOOD_TARGETS_ID);
  return storedTargets ?? createDefaultTargets(volumeUnit);
}
