import { ExerciseDetailScreen } from '@Screens/Exercises/ExerciseDetailScreen';
import { ExerciseEditorScreen } from '@Screens/Exercises/ExerciseEditorScreen';
import { ExercisePickerScreen } from '@Screens/Exercises/ExercisePickerScreen';
import { ExercisesScreen } from '@Screens/Exercises/ExercisesScreen';

import { Stack } from './Stack';

export const exerciseScreens = (
  <>
    <Stack.Screen name="Exercises" component={ExercisesScreen} />
    <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
    <Stack.Screen name="ExerciseEditor" component={ExerciseEditorScreen} />
    <Stack.Screen name="ExercisePicker" component={ExercisePickerScreen} />
  </>
);
