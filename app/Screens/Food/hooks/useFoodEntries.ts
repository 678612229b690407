import { sortBy } from 'es-toolkit';

import type { FoodLog, MealSlot } from '@Domain/Food/foodLog';
import { useRecords } from '@Hooks/useRecords';
import { foodLogCollection } from '@Services/Storage/collections/foodCollections';
import type { IsoDate } from '@Utils/dates';

/** Returns the entries of one meal, or of the whole day without `slot`, in logging order. */
export function useFoodEntries(filter: { date: IsoDate; slot?: MealSlot } | undefined): FoodLog[] {
  const reader = useRecords(foodLogCollection);
  if (!filter) return [];
  const entries = sortBy(reader.listOnDate(filter.date), ['createdAt']);
  return filter.slot ? entries.filter(({ slot }) => slot === filter.slot) : entries;
}
