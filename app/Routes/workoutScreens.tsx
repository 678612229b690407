import { ConflictReviewScreen } from '@Screens/Workouts/ConflictReviewScreen';
import { WorkoutProfileScreen } from '@Screens/Workouts/WorkoutProfileScreen';

import { Stack } from './Stack';

export const workoutScreens = (
  <>
    <Stack.Screen name="WorkoutProfile" component={WorkoutProfileScreen} />
    <Stack.Screen name="ConflictReview" component={ConflictReviewScreen} />
  </>
);
