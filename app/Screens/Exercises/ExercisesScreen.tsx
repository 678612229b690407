import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { useServices } from '@Contexts/ServicesContext';
import { useExercises } from '@Hooks/useExercises';
import type { ScreenProps } from '@Types/routes';

import { ExerciseBrowser } from './Components/ExerciseBrowser';
import { ExerciseRow } from './Components/ExerciseRow';

export function ExercisesScreen({ navigation }: ScreenProps<'Exercises'>): React.ReactNode {
  const { generateId } = useServices();
  const { exercises } = useExercises();
  const createExercise = (initialName?: string): void =>
    navigation.navigate('ExerciseEditor', { exerciseId: generateId(), initialName });

  return (
    <Screen
      title="Exercises"
      isScrollable={false}
      headerActions={<IconButton icon="add" label="New exercise" onPress={createExercise} />}
    >
      <ExerciseBrowser
        exercises={exercises}
        onCreate={createExercise}
        renderExercise={(exercise) => (
          <ExerciseRow
            exercise={exercise}
            onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
          />
        )}
      />
    </Screen>
  );
}
