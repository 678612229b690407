import { differenceBy, uniq } from 'es-toolkit';
import { useMemo } from 'react';

import type { Timeline } from '@Domain/Workouts/Conflicts/timeline';
import type { PlanDraft } from '@Domain/Workouts/Planning/planDraft';
import type { Session } from '@Domain/Workouts/session';
import { PLAN_DAY_COUNT } from '@Domain/Workouts/workoutPlan';
import { useToday } from '@Hooks/useDeviceState';
import { useReadTimeline } from '@Hooks/useReadTimeline';
import { useRecords } from '@Hooks/useRecords';
import { useSessions } from '@Hooks/useSessions';
import { workoutPlanCollection } from '@Services/Storage/collections/planCollections';
import { buildSaves, type RecordChange } from '@Stores/recordChanges';
import { buildSessionDeletes, buildSessionSaves } from '@Stores/sessionRecords';
import { addDays } from '@Utils/dates';

interface PlanContext {
  /** The next four weeks, without `replacedSessions`. */
  timeline: Timeline<Session>;
  /** The sessions of earlier plans that are still planned. */
  replacedSessions: Session[];
  /** Saves `draft` and deletes `replacedSessions`. */
  buildPlanChanges(draft: PlanDraft): RecordChange[];
}

/** What a new plan is placed around, and what it replaces. */
export function usePlanContext(): PlanContext {
  const today = useToday();
  const sessions = useSessions();
  const plans = useRecords(workoutPlanCollection);
  const readTimeline = useReadTimeline();

  return useMemo(() => {
    // Two phones can each have saved a plan, so the latest is not the only one that can be open.
    const openPlans = uniq([
      ...plans.listUntilDate(today, 1),
      ...sessions.listUpcoming(today).flatMap(({ planId = '' }) => plans.getById(planId) ?? []),
    ]);
    const replacedSessions = openPlans
      .flatMap((plan) => plan.sessions)
      .flatMap((id) => sessions.getById(id) ?? [])
      .filter(({ status }) => status === 'planned');
    const timeline = readTimeline(addDays(today, PLAN_DAY_COUNT));
    const keptSessions = differenceBy(timeline.sessions, replacedSessions, ({ id }) => id);

    return {
      timeline: { ...timeline, sessions: keptSessions },
      replacedSessions,
      buildPlanChanges: (draft) => [
        ...buildSaves(workoutPlanCollection, [draft.plan]),
        ...buildSessionSaves(draft.sessions),
        ...buildSessionDeletes(replacedSessions),
      ],
    };
  }, [plans, readTimeline, sessions, today]);
}
