import { ConflictReviewScreen } from '@Screens/Workouts/ConflictReviewScreen';
import { PlanPreviewScreen } from '@Screens/Workouts/PlanPreviewScreen';
import { WorkoutProfileScreen } from '@Screens/Workouts/WorkoutProfileScreen';

import { Stack } from './Stack';

export const workoutScreens = (
  <>
    <Stack.Screen name="WorkoutProfile" component={WorkoutProfileScreen} />
    <Stack.Screen name="PlanPreview" component={PlanPreviewScreen} />
    <Stack.Screen name="ConflictReview" component={ConflictReviewScreen} />
  </>
);
