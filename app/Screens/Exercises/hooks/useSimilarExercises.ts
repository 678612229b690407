import { type Exercise, hasRequiredEquipment } from '@Domain/Workouts/exercise';
import { listSimilarExercises } from '@Domain/Workouts/Exercises/listSimilarExercises';
import { useExercises } from '@Hooks/useExercises';
import { useWorkoutProfile } from '@Hooks/useWorkoutProfile';

/** Once a workout profile is saved, returns only the exercises that its equipment allows. */
export function useSimilarExercises(exerciseId: string | undefined): Exercise[] {
  const { exercises, getExercise } = useExercises();
  const { profile, isSaved } = useWorkoutProfile();
  if (exerciseId === undefined) return [];

  return listSimilarExercises(getExercise(exerciseId), exercises).filter(
    (exercise) => !isSaved || hasRequiredEquipment(exercise, profile.equipment),
  );
}
