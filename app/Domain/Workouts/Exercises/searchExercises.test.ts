import { buildCustomExercise } from '@Tests/support/exerciseFactories';

import { BUNDLED_EXERCISES } from './bundledExercises';
import { toExercise } from './customExercise';
import { filterExercises, searchExercises } from './searchExercises';

const searchNames = (query: string, exercises = BUNDLED_EXERCISES) =>
  searchExercises(exercises, query).map(({ name }) => name);

test.each([
  ['  PLANK ', 'Plank'],
  ['pushups', 'Push-up'],
  ['push ups', 'Push-up'],
  ['press-ups', 'Push-up'],
  ['lat pull down', 'Lat pulldown'],
  ['crunches', 'Crunch'],
  ['farmer’s', "Farmer's carry"],
  ['gobl', 'Goblet squat'],
  ['bench', 'Barbell bench press'],
  ['press incline', 'Incline dumbbell press'],
  ['db rdl', 'Dumbbell Romanian deadlift'],
  ['bicep curls', 'Dumbbell curl'],
  ['tricep pushdown', 'Cable pushdown'],
  ['dumbell press', 'Incline dumbbell press'],
  ['bulgarien', 'Bulgarian split squat'],
  ['squat', 'Barbell back squat'],
  ['ohp', 'Barbell overhead press'],
  ['abs', 'Plank'],
])('ranks first for "%s": %s', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test('matches muscle and equipment words together', () => {
  expect(searchNames('bands back')).toEqual(['Seated band row', 'Band pulldown']);
});

test.each([
  ['developpe', 'Développé couché'],
  ['тяга', 'Становая тяга'],
])('"%s" finds the custom exercise "%s"', (query, name) => {
  expect(
    searchNames(query, [...BUNDLED_EXERCISES, toExercise(buildCustomExercise({ name }))]),
  ).toEqual([name]);
});

test.each(['sled push', '[*'])('finds nothing for "%s"', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('applies every filter that is set', () => {
  const exercises = filterExercises(BUNDLED_EXERCISES, {
    muscle: 'shoulders',
    equipment: 'bands',
    pattern: 'verticalPush',
  });

  expect(exercises.map(({ name }) => name)).toEqual(['Band overhead press']);
});
