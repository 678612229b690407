import type { SessionExercise, SessionSet } from '../session';
import type { Prescription } from '../workoutPlan';

export function buildSets({
  setCount,
  reps,
  weightKg,
}: Omit<Prescription, 'exerciseId'>): SessionSet[] {
  return Array.from({ length: setCount }, () => ({ reps, weightKg, done: false }));
}

/** Describes each exercise by its first set. */
export function listPrescriptions(exercises: readonly SessionExercise[]): Prescription[] {
  return exercises.flatMap(({ exerciseId, sets }) => {
    const [set] = sets;
    return set ? { exerciseId, setCount: sets.length, reps: set.reps, weightKg: set.weightKg } : [];
  });
}

export function matchesPrescription(
  { exerciseId, sets }: SessionExercise,
  prescription: Prescription,
): boolean {
  return (
    exerciseId === prescription.exerciseId &&
    sets.length === prescription.setCount &&
    sets.every(
      ({ reps, weightKg }) => reps === prescription.reps && weightKg === prescription.weightKg,
    )
  );
}
