import { type Exercise, MUSCLE_LABELS, muscleSchema } from '@Domain/Workouts/exercise';
import { listSimilarExercises } from '@Domain/Workouts/Exercises/listSimilarExercises';
import { difference, partition } from 'es-toolkit';

/** A section title or an exercise. */
export type ExerciseListItem = string | Exercise;

function buildSection(title: string, exercises: Exercise[]): ExerciseListItem[] {
  return exercises.length > 0 ? [title, ...exercises] : [];
}

/** Lists each exercise once: those similar to `replacedExercise`, custom ones, then by muscle. */
export function buildListItems(
  exercises: Exercise[],
  replacedExercise?: Exercise,
): ExerciseListItem[] {
  const similarExercises = replacedExercise
    ? listSimilarExercises(replacedExercise, exercises)
    : [];
  const [customExercises, bundledExercises] = partition(
    difference(exercises, similarExercises),
    ({ pattern }) => pattern === 'other',
  );

  return [
    ...buildSection('Similar exercises', similarExercises),
    ...buildSection('Your exercises', customExercises),
    ...muscleSchema.options.flatMap((muscle) =>
      buildSection(
        MUSCLE_LABELS[muscle],
        bundledExercises.filter((exercise) => exercise.muscle === muscle),
      ),
    ),
  ];
}
