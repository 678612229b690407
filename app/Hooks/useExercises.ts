import { useMemo } from 'react';

import {
  createExerciseLibrary,
  type ExerciseLibrary,
} from '@Domain/Workouts/Exercises/exerciseLibrary';
import { customExerciseCollection } from '@Services/Storage/collections/exerciseCollections';

import { useRecords } from './useRecords';

/** Returns the bundled exercises and the current account's custom ones. */
export function useExercises(): ExerciseLibrary {
  const reader = useRecords(customExerciseCollection);
  return useMemo(() => createExerciseLibrary(reader.listAll()), [reader]);
}
