import {
  createCustomExercise,
  type CustomExercise,
} from '@Domain/Workouts/Exercises/customExercise';

export function buildCustomExercise(overrides: Partial<CustomExercise> = {}): CustomExercise {
  return { ...createCustomExercise('sled', 'Sled push'), ...overrides };
}
