import {
  DEFAULT_WORKOUT_PROFILE,
  WORKOUT_PROFILE_ID,
  type WorkoutProfile,
} from '@Domain/Workouts/workoutProfile';
import { workoutProfileCollection } from '@Services/Storage/collections/planCollections';

import { useRecords } from './useRecords';

/** `profile` holds the defaults until the user saves one. */
export function useWorkoutProfile(): { profile: WorkoutProfile; isSaved: boolean } {
  const profile = useRecords(workoutProfileCollection).getById(WORKOUT_PROFILE_ID);
  return { profile: profile ?? DEFAULT_WORKOUT_PROFILE, isSaved: profile !== undefined };
}
