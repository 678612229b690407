import { useController } from 'react-hook-form';

import { Button } from '@Components/Button';
import { buildChoices, MultiChoiceField } from '@Components/Fields/ChoiceField';
import { FormChoiceField } from '@Components/Fields/FormFields';
import { Screen } from '@Components/Screen';
import { EXPERIENCE_LABELS, OWNED_EQUIPMENT_LABELS } from '@Domain/Workouts/exercise';
import { GOAL_LABELS, workoutProfileFormSchema } from '@Domain/Workouts/workoutProfile';
import { useCommitChanges } from '@Hooks/useCommitChanges';
import { useEditorScreen } from '@Hooks/useEditorScreen';
import { useWorkoutProfile } from '@Hooks/useWorkoutProfile';
import { useZodForm } from '@Hooks/useZodForm';
import { workoutProfileCollection } from '@Services/Storage/collections/planCollections';
import { buildSaves } from '@Stores/recordChanges';
import type { ScreenProps } from '@Types/routes';

import { ProfileTimeFields } from './Components/ProfileTimeFields';

const GOAL_CHOICES = buildChoices(GOAL_LABELS);
const EXPERIENCE_CHOICES = buildChoices(EXPERIENCE_LABELS);
const EQUIPMENT_CHOICES = buildChoices(OWNED_EQUIPMENT_LABELS).filter(
  ({ value }) => value !== 'bodyweight',
);

export function WorkoutProfileScreen({
  navigation,
  route,
}: ScreenProps<'WorkoutProfile'>): React.ReactNode {
  const isForNewPlan = route.params?.isForNewPlan;
  const { profile } = useWorkoutProfile();
  const { control, formState, handleSubmit } = useZodForm(workoutProfileFormSchema, profile);
  const { field: goals } = useController({ control, name: 'goals' });
  const { field: equipment } = useController({ control, name: 'equipment' });
  const { closeScreen, commitAndClose } = useEditorScreen(formState.isDirty);
  const commitChanges = useCommitChanges();

  const saveProfile = handleSubmit((editedProfile) => {
    const changes = buildSaves(workoutProfileCollection, [editedProfile]);
    if (!isForNewPlan) {
      commitAndClose(changes, 'Profile saved');
    } else if (commitChanges(changes)) {
      closeScreen();
      navigation.navigate('PlanPreview');
    }
  });

  return (
    <Screen
      title="Workout profile"
      footer={
        <Button label={isForNewPlan ? 'Preview plan' : 'Save profile'} onPress={saveProfile} />
      }
    >
      <MultiChoiceField
        label="Goals"
        choices={GOAL_CHOICES}
        value={goals.value}
        onChange={goals.onChange}
        error={formState.errors.goals?.message}
      />
      <MultiChoiceField
        label="Equipment"
        hint="Choose none for a bodyweight plan."
        choices={EQUIPMENT_CHOICES}
        value={equipment.value}
        onChange={equipment.onChange}
      />
      <FormChoiceField
        control={control}
        name="experience"
        label="Experience"
        choices={EXPERIENCE_CHOICES}
      />
      <ProfileTimeFields control={control} />
    </Screen>
  );
}
