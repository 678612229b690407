import { Caption } from '@Components/Caption';
import { ListRow } from '@Components/ListRow';
import { Sheet } from '@Components/Sheet';
import type { Session, SessionExercise } from '@Domain/Workouts/session';
import { formatWeight } from '@Domain/Workouts/weights';
import type { WorkoutPlan } from '@Domain/Workouts/workoutPlan';
import { useGetAdaptation } from '@Hooks/useAdaptSession';
import { useFormatters } from '@Hooks/useDeviceState';
import { useExercises } from '@Hooks/useExercises';
import { usePreferences } from '@Hooks/usePreferences';
import { joinDetails } from '@Utils/text';

import { PlanReasons } from './PlanReasons';

interface WorkoutSheetProps {
  session: Session;
  plan: WorkoutPlan;
  onClose(): void;
}

/** The exercises and reasons of one session in a plan preview. */
export function WorkoutSheet({ session, plan, onClose }: WorkoutSheetProps): React.ReactNode {
  const { getExercise } = useExercises();
  const { weightUnit } = usePreferences();
  const { formatNumber } = useFormatters();
  const adaptation = useGetAdaptation()(session, plan);

  const describeSets = ({ exerciseId, sets, repRange }: SessionExercise): string => {
    const { measure, isPerSide } = getExercise(exerciseId);
    const { reps, weightKg } = sets[0] ?? {};
    const isRangeShown = repRange && !adaptation?.loadReasons.has(exerciseId);
    const target = isRangeShown ? `${repRange.min}–${repRange.max}` : reps;
    return joinDetails(
      `${sets.length} × ${target} ${measure}${isPerSide ? ' each side' : ''}`,
      weightKg && formatWeight(weightKg, weightUnit, formatNumber),
    );
  };

  return (
    <Sheet title={session.title} onClose={onClose}>
      <PlanReasons session={session} draftPlan={plan} />
      {(adaptation?.session ?? session).exercises.map((entry) => (
        <ListRow
          key={entry.exerciseId}
          title={getExercise(entry.exerciseId).name}
          subtitle={describeSets(entry)}
        />
      ))}
      <Caption>
        Warm up for five minutes. For a new lift, pick a weight that leaves you two reps to spare.
      </Caption>
    </Sheet>
  );
}
