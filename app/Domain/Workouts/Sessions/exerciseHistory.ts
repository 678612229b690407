import type { LocalDateTime } from '@Utils/clockTimes';

import type { Session, SessionSet } from '../session';

/** The completed sets of one exercise in one session. */
export interface ExerciseResult {
  sessionId: string;
  performedAt: LocalDateTime;
  sets: SessionSet[];
}

/** Results by exercise id, latest first. */
export type ExerciseHistory = Map<string, ExerciseResult[]>;

/** Appends the results of `sessions`, which are latest first, to `history`. */
export function collectResults(
  sessions: readonly Session[],
  history: ExerciseHistory = new Map(),
): ExerciseHistory {
  for (const { id: sessionId, scheduledAt: performedAt, exercises } of sessions) {
    for (const exercise of exercises) {
      const sets = exercise.sets.filter((set) => set.done);
      if (sets.length === 0) continue;

      const results = history.get(exercise.exerciseId) ?? [];
      const lastResult = results.at(-1);
      if (lastResult?.sessionId === sessionId) lastResult.sets.push(...sets);
      else results.push({ sessionId, performedAt, sets });
      history.set(exercise.exerciseId, results);
    }
  }
  return history;
}

export function isBeforeSession(
  { sessionId, performedAt }: ExerciseResult,
  session: Session,
): boolean {
  return sessionId !== session.id && performedAt <= session.scheduledAt;
}

/** Returns the sets of the latest result, or of the latest one before `laterSession`. */
export function listLastSets(
  history: ExerciseHistory,
  exerciseId: string,
  laterSession?: Session,
): SessionSet[] {
  const results = history.get(exerciseId) ?? [];
  return (
    results.find((result) => !laterSession || isBeforeSession(result, laterSession))?.sets ?? []
  );
}

/**
 * Gives each set without a weight the weight of the same set last time, with its reps unless a plan
 * prescribes them.
 */
export function prefillSession(session: Session, history: ExerciseHistory): Session {
  const exercises = session.exercises.map((exercise) => {
    const lastSets = listLastSets(history, exercise.exerciseId);
    const sets = exercise.sets.map((set, index) => {
      const lastSet = lastSets[index] ?? lastSets.at(-1);
      if (set.weightKg !== undefined || lastSet?.weightKg === undefined) return set;
      const reps = exercise.repRange ? set.reps : lastSet.reps;
      return { ...set, reps, weightKg: lastSet.weightKg };
    });
    return { ...exercise, sets };
  });
  return { ...session, exercises };
}
