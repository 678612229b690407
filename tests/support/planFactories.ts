import { randomUUID } from 'node:crypto';

import { BUILT_IN_ROTATIONS, type Rotation } from '@Domain/Schedule/rotations';
import { buildTimeline, type TimelineInput } from '@Domain/Workouts/Conflicts/timeline';
import { createExerciseLibrary } from '@Domain/Workouts/Exercises/exerciseLibrary';
import { generatePlan } from '@Domain/Workouts/Planning/generatePlan';
import { buildPlanDraft } from '@Domain/Workouts/Planning/planDraft';
import type { TrainingHistory } from '@Domain/Workouts/Planning/suggestLoad';
import type { Session } from '@Domain/Workouts/session';
import { DEFAULT_WORKOUT_PROFILE, type WorkoutProfile } from '@Domain/Workouts/workoutProfile';
import { workoutProfileCollection } from '@Services/Storage/collections/planCollections';
import { buildSaves } from '@Stores/recordChanges';

export const PLAN_START = '2027-03-01T09:00';
export const BUNDLED_LIBRARY = createExerciseLibrary([]);

export function buildWorkoutProfile(overrides: Partial<WorkoutProfile> = {}): WorkoutProfile {
  return { ...DEFAULT_WORKOUT_PROFILE, ...overrides };
}

export function buildProfileRecords(overrides: Partial<WorkoutProfile> = {}) {
  return buildSaves(workoutProfileCollection, [buildWorkoutProfile(overrides)]);
}

export function getRotation(name: string): Rotation {
  return BUILT_IN_ROTATIONS.find((rotation) => rotation.name === name)!;
}

export function buildNightRotation(name: string): Rotation {
  const rotation = getRotation(name);
  return { ...rotation, kinds: rotation.kinds.map((kind) => kind && 'night') };
}

export function buildTestTimeline(overrides: Partial<TimelineInput<Session>> = {}) {
  return buildTimeline({
    sessions: [],
    shifts: [],
    events: [],
    now: PLAN_START,
    availability: DEFAULT_WORKOUT_PROFILE,
    ...overrides,
  });
}

interface DraftOptions extends Partial<TimelineInput<Session>> {
  profile?: Partial<WorkoutProfile>;
  history?: TrainingHistory;
}

/** Generates a plan from Monday 1 March 2027: a member's with `history`, else a trial plan. */
export function generateTestDraft({ history, now = PLAN_START, ...options }: DraftOptions = {}) {
  const profile = buildWorkoutProfile(options.profile);
  const timeline = buildTestTimeline({ ...options, now, availability: profile });
  return buildPlanDraft(generatePlan({ profile, timeline, library: BUNDLED_LIBRARY, history }), {
    source: history ? 'member' : 'trial',
    now,
    generateId: randomUUID,
  });
}
