import { mapValues, pickBy, xor } from 'es-toolkit';

import { BUNDLED_EXERCISES } from '@Domain/Workouts/Exercises/bundledExercises';

import { solveFrames } from '../animation';
import { ARM_BONE_LENGTH, type BodySide, LEG_BONE_LENGTH } from '../skeleton';
import { getDistance } from '../vectors';
import { ANIMATIONS } from './allAnimations';

const sidesById = mapValues(ANIMATIONS, (animation) =>
  solveFrames(animation).flatMap(({ near, far }) => [near, far]),
);

/** Returns the ids of the animations with a frame that fails `isValid`. */
function listFailingIds(isValid: (side: BodySide) => boolean) {
  return Object.keys(pickBy(sidesById, (sides) => !sides.every(isValid)));
}

test('animates exactly the bundled exercises', () => {
  expect(
    xor(
      Object.keys(ANIMATIONS),
      BUNDLED_EXERCISES.map(({ id }) => id),
    ),
  ).toEqual([]);
});

test('stretches no arm by more than 5% to reach its hand', () => {
  expect(
    listFailingIds(({ shoulder, elbow }) => getDistance(shoulder, elbow) <= ARM_BONE_LENGTH * 1.05),
  ).toEqual([]);
});

test('stretches no leg by more than 5% to reach its foot', () => {
  expect(
    listFailingIds(({ hip, knee }) => getDistance(hip, knee) <= LEG_BONE_LENGTH * 1.05),
  ).toEqual([]);
});

test('keeps every joint above the floor', () => {
  expect(listFailingIds((side) => Object.values(side).every(([, height]) => height > 0))).toEqual(
    [],
  );
});
