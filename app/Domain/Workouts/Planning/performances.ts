import { maxBy, minBy } from 'es-toolkit';

import { getDatePart } from '@Utils/clockTimes';
import type { IsoDate } from '@Utils/dates';

import type { Session, SessionExercise, SessionSet } from '../session';
import type { RepRange } from './setSchemes';

/** What every working set of an exercise reached in one session. */
export interface Performance {
  date: IsoDate;
  reps: number;
  weightKg: string | undefined;
  isEverySetDone: boolean;
  repRange: RepRange | undefined;
}

function getWeight({ weightKg }: SessionSet): number {
  return Number(weightKg ?? 0);
}

function buildPerformance(
  { sets, repRange }: SessionExercise,
  date: IsoDate,
): Performance | undefined {
  const doneSets = sets.filter((set) => set.done);
  const heaviestSet = maxBy(doneSets, getWeight);
  if (!heaviestSet) return undefined;

  // The sets before the heaviest one are warm-ups.
  const workingSets = doneSets.slice(doneSets.indexOf(heaviestSet));
  return {
    date,
    reps: Math.min(...workingSets.map((set) => set.reps)),
    weightKg: minBy(workingSets, getWeight)?.weightKg,
    isEverySetDone: doneSets.length === sets.length,
    repRange,
  };
}

/** Keeps the order of `history`. An exercise with no done set was not performed. */
export function listPerformances(history: readonly Session[], exerciseId: string): Performance[] {
  return history.flatMap(({ exercises, scheduledAt }) =>
    exercises
      .filter((entry) => entry.exerciseId === exerciseId)
      .flatMap((entry) => buildPerformance(entry, getDatePart(scheduledAt)) ?? []),
  );
}
