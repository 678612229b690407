import type { Collection, StoredRecord } from '../Storage/Collection';
import { customExerciseCollection } from '../Storage/collections/exerciseCollections';
import {
  customFoodCollection,
  foodLogCollection,
  foodTargetsCollection,
  recipeCollection,
  savedMealCollection,
  waterLogCollection,
} from '../Storage/collections/foodCollections';
import {
  workoutPlanCollection,
  workoutProfileCollection,
} from '../Storage/collections/planCollections';
import { eventCollection } from '../Storage/collections/scheduleCollections';
import {
  sessionLogCollection,
  sessionScheduleCollection,
} from '../Storage/collections/sessionCollections';

/** In the order of a first upload: what other records refer to comes first, and history last. */
export const SYNCED_COLLECTIONS: readonly Collection<StoredRecord>[] = [
  workoutProfileCollection,
  foodTargetsCollection,
  customExerciseCollection,
  customFoodCollection,
  savedMealCollection,
  recipeCollection,
  eventCollection,
  workoutPlanCollection,
  sessionScheduleCollection,
  sessionLogCollection,
  waterLogCollection,
  foodLogCollection,
];

export function findSyncedCollection(name: string): Collection<StoredRecord> | undefined {
  return SYNCED_COLLECTIONS.find((collection) => collection.name === name);
}
