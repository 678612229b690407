import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId } from 'react';

import type { Exercise } from '@Domain/Workouts/exercise';

type PickListener = (exercises: Exercise[]) => void;

// Route params must be serializable, so they carry a request id instead of the listener.
const listenersByRequestId = new Map<string, PickListener>();

export function emitPickedExercises(requestId: string, exercises: Exercise[]): void {
  listenersByRequestId.get(requestId)?.(exercises);
}

/**
 * Returns a function that opens the picker. With `replacedExerciseId`, the picker lists similar
 * exercises first and `onPick` receives exactly one. Going back does not call `onPick`.
 */
export function useExercisePicker(onPick: PickListener): (replacedExerciseId?: string) => void {
  const navigation = useNavigation();
  const requestId = useId();
  const handlePick = useEffectEvent(onPick);

  useEffect(() => {
    listenersByRequestId.set(requestId, (exercises) => handlePick(exercises));
    return () => {
      listenersByRequestId.delete(requestId);
    };
  }, [requestId]);

  return (replacedExerciseId) =>
    navigation.navigate('ExercisePicker', { requestId, replacedExerciseId });
}
