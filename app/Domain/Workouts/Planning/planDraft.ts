import { range, uniq } from 'es-toolkit';

import { getDatePart, type LocalDateTime } from '@Utils/clockTimes';
import { addDays, type DateRange, DAYS_PER_WEEK, isDateInRange } from '@Utils/dates';

import type { Session } from '../session';
import { PLAN_WEEK_COUNT, type PlanSource, type WorkoutPlan } from '../workoutPlan';
import { buildPlannedSession, type Placement } from './placeWorkouts';
import { listPrescriptions } from './prescriptions';

/** The records of a plan that is not saved yet. */
export interface PlanDraft {
  plan: WorkoutPlan;
  sessions: Session[];
}

export interface PlanWeek extends DateRange {
  sessions: Session[];
}

export function buildPlanDraft(
  placements: readonly Placement[],
  { source, now, generateId }: { source: PlanSource; now: LocalDateTime; generateId(): string },
): PlanDraft {
  const planId = generateId();
  const entries = placements.map((placement) => ({ ...placement, id: generateId() }));
  const workouts = uniq(placements.map(({ workout }) => workout)).map((workout) => ({
    sessionIds: entries.filter((entry) => entry.workout === workout).map(({ id }) => id),
    prescriptions: listPrescriptions(workout.exercises),
  }));

  return {
    plan: { id: planId, source, createdAt: now, sessions: entries.map(({ id }) => id), workouts },
    sessions: entries.map((entry) => ({ ...buildPlannedSession(entry, entry.id), planId })),
  };
}

export function listPlanWeeks({ plan, sessions }: PlanDraft): PlanWeek[] {
  return range(PLAN_WEEK_COUNT).map((weekIndex) => {
    const startDate = addDays(getDatePart(plan.createdAt), weekIndex * DAYS_PER_WEEK);
    const week = { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
    return {
      ...week,
      sessions: sessions.filter(({ scheduledAt }) => isDateInRange(getDatePart(scheduledAt), week)),
    };
  });
}
