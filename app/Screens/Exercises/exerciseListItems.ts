import { differenceBy, intersectionBy, partition } from 'es-toolkit';

import { type Exercise, MUSCLE_LABELS, muscleSchema } from '@Domain/Workouts/exercise';

/** A section title or an exercise. */
export type ExerciseListItem = string | Exercise;

function buildSection(title: string, exercises: Exercise[]): ExerciseListItem[] {
  return exercises.length > 0 ? [title, ...exercises] : [];
}

/** Lists each of `exercises` once: the similar ones, the custom ones, then the rest by muscle. */
export function buildListItems(
  exercises: Exercise[],
  similarExercises: Exercise[],
): ExerciseListItem[] {
  const [customExercises, bundledExercises] = partition(
    differenceBy(exercises, similarExercises, ({ id }) => id),
    ({ pattern }) => pattern === 'other',
  );

  return [
    ...buildSection(
      'Similar exercises',
      intersectionBy(similarExercises, exercises, ({ id }) => id),
    ),
    ...buildSection('Your exercises', customExercises),
    ...muscleSchema.options.flatMap((muscle) =>
      buildSection(
        MUSCLE_LABELS[muscle],
        bundledExercises.filter((exercise) => exercise.muscle === muscle),
      ),
    ),
  ];
}
