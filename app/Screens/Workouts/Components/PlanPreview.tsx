import { useNavigation } from '@react-navigation/native';

import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Caption } from '@Components/Caption';
import { ListRow } from '@Components/ListRow';
import { Screen } from '@Components/Screen';
import { EXPERIENCE_LABELS } from '@Domain/Workouts/exercise';
import { listPlanWeeks } from '@Domain/Workouts/Planning/planDraft';
import type { PlanSource } from '@Domain/Workouts/workoutPlan';
import { GOAL_LABELS } from '@Domain/Workouts/workoutProfile';
import { useWorkoutProfile } from '@Hooks/useWorkoutProfile';
import { formatCount, formatDuration, joinDetails } from '@Utils/text';

import { usePlanPreview } from '../hooks/usePlanPreview';
import { PlanWeekSection } from './PlanWeekSection';

const SOURCE_DESCRIPTIONS: Record<PlanSource, string> = {
  trial: 'In a trial plan you choose the weights. With a membership, they adapt to what you log.',
  member: 'Weights and reps adapt to what you log, up to the moment you start each workout.',
};

export function PlanPreview({ source }: { source: PlanSource }): React.ReactNode {
  const { navigate } = useNavigation();
  const { goals, experience, daysPerWeek, minutes } = useWorkoutProfile().profile;
  const { draft, timeline, replacedCount, savePlan } = usePlanPreview(source);

  return (
    <Screen
      title="New plan"
      footer={
        <Button label="Save plan" isDisabled={draft.sessions.length === 0} onPress={savePlan} />
      }
    >
      <ListRow
        icon="options-outline"
        title={goals.map((goal) => GOAL_LABELS[goal]).join(', ')}
        subtitle={joinDetails(
          EXPERIENCE_LABELS[experience],
          formatCount(daysPerWeek, 'day'),
          `up to ${formatDuration(minutes)}`,
        )}
        onPress={() => navigate('WorkoutProfile')}
      />
      <Caption>{SOURCE_DESCRIPTIONS[source]}</Caption>
      {replacedCount > 0 && (
        <Banner
          message={`This replaces the ${formatCount(replacedCount, 'workout')} left in your last plan.`}
        />
      )}
      {listPlanWeeks(draft).map((week, index) => (
        <PlanWeekSection
          key={week.startDate}
          title={`Week ${index + 1}`}
          week={week}
          plan={draft.plan}
          timeline={timeline}
          daysPerWeek={daysPerWeek}
        />
      ))}
      <Caption>General wellness guidance, not medical advice. Stop if something hurts.</Caption>
    </Screen>
  );
}
