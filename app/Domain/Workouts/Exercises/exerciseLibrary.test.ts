import { buildCustomExercise } from '@Tests/support/exerciseFactories';

import { createExerciseLibrary } from './exerciseLibrary';

test('lists custom exercises last, by name', () => {
  const { exercises } = createExerciseLibrary([
    buildCustomExercise(),
    buildCustomExercise({ id: 'rope', name: 'Jump rope' }),
  ]);

  expect(exercises.slice(-2).map(({ name }) => name)).toEqual(['Jump rope', 'Sled push']);
});

test('does not list an archived exercise', () => {
  const { exercises } = createExerciseLibrary([buildCustomExercise({ isArchived: true })]);

  expect(exercises.map(({ id }) => id)).not.toContain('sled');
});

test('finds an archived exercise by id', () => {
  const { getExercise } = createExerciseLibrary([buildCustomExercise({ isArchived: true })]);

  expect(getExercise('sled').name).toBe('Sled push');
});

test('returns a neutral exercise for an unknown id', () => {
  expect(createExerciseLibrary([]).getExercise('missing')).toMatchObject({
    id: 'missing',
    name: 'Unknown exercise',
  });
});

test('turns each non-empty line of the instructions into a cue', () => {
  const { getExercise } = createExerciseLibrary([
    buildCustomExercise({ instructions: 'Lean in. \r\n\nDrive.' }),
  ]);

  expect(getExercise('sled').cues).toEqual(['Lean in.', 'Drive.']);
});
