import { ExerciseProgressScreen } from '@Screens/Sessions/ExerciseProgressScreen';
import { SessionEditorScreen } from '@Screens/Sessions/SessionEditorScreen';
import { SessionScreen } from '@Screens/Sessions/SessionScreen';
import { WorkoutHistoryScreen } from '@Screens/Sessions/WorkoutHistoryScreen';

import { Stack } from './Stack';

export const sessionScreens = (
  <>
    <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
    <Stack.Screen name="Session" component={SessionScreen} />
    <Stack.Screen name="WorkoutHistory" component={WorkoutHistoryScreen} />
    <Stack.Screen name="ExerciseProgress" component={ExerciseProgressScreen} />
  </>
);
