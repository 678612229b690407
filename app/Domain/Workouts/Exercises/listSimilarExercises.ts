import { sortBy } from 'es-toolkit';

import type { Exercise } from '../exercise';

/**
 * Returns the `candidates` that can replace `exercise`: first those with its pattern and primary
 * muscle, then its pattern alone, then its muscle alone. Ties keep the order of `candidates`.
 */
export function listSimilarExercises(
  exercise: Exercise,
  candidates: readonly Exercise[],
): Exercise[] {
  const hasSamePattern = ({ pattern }: Exercise): boolean =>
    pattern === exercise.pattern && pattern !== 'other';
  const hasSameMuscle = ({ muscle }: Exercise): boolean => muscle === exercise.muscle;

  return sortBy(
    candidates.filter(
      (item) => item.id !== exercise.id && (hasSamePattern(item) || hasSameMuscle(item)),
    ),
    [(item) => (hasSamePattern(item) ? 0 : 1), (item) => (hasSameMuscle(item) ? 0 : 1)],
  );
}
