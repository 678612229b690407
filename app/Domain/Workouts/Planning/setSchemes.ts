import type { Exercise, Experience } from '../exercise';
import type { WorkoutProfile } from '../workoutProfile';
import { isLoadable } from './loads';

export interface RepRange {
  min: number;
  max: number;
}

export interface SetScheme {
  repRange: RepRange;
  restSeconds: number;
}

const SET_SCHEMES = {
  heavy: { repRange: { min: 4, max: 6 }, restSeconds: 180 },
  strength: { repRange: { min: 6, max: 10 }, restSeconds: 120 },
  standard: { repRange: { min: 8, max: 12 }, restSeconds: 90 },
  accessory: { repRange: { min: 8, max: 12 }, restSeconds: 60 },
  endurance: { repRange: { min: 12, max: 15 }, restSeconds: 60 },
  timed: { repRange: { min: 20, max: 45 }, restSeconds: 45 },
  longTimed: { repRange: { min: 40, max: 60 }, restSeconds: 45 },
} satisfies Record<string, SetScheme>;

const MAX_SET_COUNTS: Record<Experience, { first: number[]; others: number }> = {
  new: { first: [3, 3, 3, 3], others: 2 },
  some: { first: [], others: 3 },
  advanced: { first: [4, 4], others: 3 },
};

/** How many exercises at the start of a workout are trained for strength. */
const LEAD_LIFT_COUNT = 2;

/** Rests shrink with the session, so that a short one still has several exercises. */
const MAX_REST_SECONDS_PER_SESSION_MINUTE = 3;

function selectSchemeName(
  exercise: Exercise,
  index: number,
  { goals, experience }: WorkoutProfile,
): keyof typeof SET_SCHEMES {
  if (exercise.measure === 'seconds') return experience === 'new' ? 'timed' : 'longTimed';
  if (experience === 'new') return exercise.isMultiJoint ? 'standard' : 'accessory';
  if (!exercise.isMultiJoint) return 'endurance';
  if (exercise.station === 'pullUpBar') return 'strength';
  if (goals.includes('strength') && index < LEAD_LIFT_COUNT && isLoadable(exercise)) {
    return exercise.equipment === 'barbell' && index === 0 ? 'heavy' : 'strength';
  }
  return goals.includes('endurance') && !goals.includes('muscle') ? 'endurance' : 'standard';
}

/** `index` is the position of `exercise` in its workout. */
export function getSetScheme(
  exercise: Exercise,
  index: number,
  profile: WorkoutProfile,
): SetScheme {
  const { repRange, restSeconds } = SET_SCHEMES[selectSchemeName(exercise, index, profile)];
  const maxRestSeconds = profile.minutes * MAX_REST_SECONDS_PER_SESSION_MINUTE;
  return { repRange, restSeconds: Math.min(restSeconds, maxRestSeconds) };
}

export function getMaxSetCount(index: number, experience: Experience): number {
  const { first, others } = MAX_SET_COUNTS[experience];
  return first[index] ?? others;
}
