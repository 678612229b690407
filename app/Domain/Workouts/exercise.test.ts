import { hasRequiredEquipment, hasRequiredExperience, type OwnedEquipment } from './exercise';
import { createExerciseLibrary } from './Exercises/exerciseLibrary';

const { getExercise } = createExerciseLibrary([]);

test.each<[string, OwnedEquipment[], boolean]>([
  ['push-up', [], true],
  ['goblet-squat', ['bands'], false],
  ['dumbbell-floor-press', ['dumbbells'], true],
  ['dumbbell-bench-press', ['dumbbells'], false],
  ['dumbbell-bench-press', ['dumbbells', 'bench'], true],
  ['pull-up', ['bodyweight'], false],
  ['pull-up', ['pullUpBar'], true],
])('whether %s can be done with %j is %s', (exerciseId, ownedEquipment, expected) => {
  expect(hasRequiredEquipment(getExercise(exerciseId), ownedEquipment)).toBe(expected);
});

test.each([
  ['new', false],
  ['some', true],
  ['advanced', true],
] as const)(
  'whether experience "%s" suits an intermediate exercise is %s',
  (experience, expected) => {
    expect(hasRequiredExperience(getExercise('barbell-deadlift'), experience)).toBe(expected);
  },
);
