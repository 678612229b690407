import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Caption } from '@Components/Caption';
import { IconButton } from '@Components/IconButton';
import { Column } from '@Components/Layout';
import { Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import type { CustomExercise } from '@Domain/Workouts/Exercises/customExercise';
import { listSimilarExercises } from '@Domain/Workouts/Exercises/listSimilarExercises';
import { useEditorScreen } from '@Hooks/useEditorScreen';
import { useExercises } from '@Hooks/useExercises';
import { useRecords } from '@Hooks/useRecords';
import { customExerciseCollection } from '@Services/Storage/collections/exerciseCollections';
import { buildSaves } from '@Stores/recordChanges';
import type { ScreenProps } from '@Types/routes';

import { ExerciseCues } from './Components/ExerciseCues';
import { ExerciseFacts } from './Components/ExerciseFacts';
import { ExercisePreview } from './Components/ExercisePreview';
import { ExerciseRow } from './Components/ExerciseRow';

const MAX_SIMILAR_COUNT = 4;

export function ExerciseDetailScreen({
  navigation,
  route,
}: ScreenProps<'ExerciseDetail'>): React.ReactNode {
  const { exerciseId } = route.params;
  const { exercises, getExercise } = useExercises();
  const customExercise = useRecords(customExerciseCollection).getById(exerciseId);
  const { commitAndClose } = useEditorScreen(false);

  const exercise = getExercise(exerciseId);
  const similarExercises = listSimilarExercises(exercise, exercises).slice(0, MAX_SIMILAR_COUNT);
  const isEditable = customExercise?.isArchived === false;

  const archiveExercise = (record: CustomExercise): void =>
    commitAndClose(
      buildSaves(customExerciseCollection, [{ ...record, isArchived: true }]),
      'Exercise deleted',
    );

  return (
    <Screen
      title={exercise.name}
      headerActions={
        isEditable && (
          <IconButton
            icon="create-outline"
            label="Edit exercise"
            onPress={() => navigation.navigate('ExerciseEditor', { exerciseId })}
          />
        )
      }
    >
      {customExercise?.isArchived && (
        <Banner message="You deleted this exercise. Workouts that already have it keep it." />
      )}
      <ExercisePreview exercise={exercise} />
      <ExerciseCues cues={exercise.cues} />
      <ExerciseFacts exercise={exercise} />
      {similarExercises.length > 0 && (
        <Section title="Similar exercises">
          <Column>
            {similarExercises.map((item) => (
              <ExerciseRow
                key={item.id}
                exercise={item}
                onPress={() => navigation.push('ExerciseDetail', { exerciseId: item.id })}
              />
            ))}
          </Column>
        </Section>
      )}
      {isEditable && (
        <Button
          variant="danger"
          label="Delete exercise"
          onPress={() => archiveExercise(customExercise)}
        />
      )}
      <Caption align="center">General guidance, not medical advice. Stop if it hurts.</Caption>
    </Screen>
  );
}
