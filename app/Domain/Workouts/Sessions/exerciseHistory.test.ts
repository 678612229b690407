import {
  buildFinishedSession,
  buildSession,
  buildSessionExercise,
  buildSet,
} from '@Tests/support/sessionFactories';

import { listSets } from '../session';
import { collectResults, listLastSets, prefillSession } from './exerciseHistory';

test('last time is the latest session in which a set was completed', () => {
  const history = collectResults([
    buildFinishedSession([{ weightKg: '70', done: false }]),
    buildFinishedSession([{ weightKg: '60' }]),
  ]);

  expect(listLastSets(history, 'barbell-bench-press')).toMatchObject([{ weightKg: '60' }]);
});

test('an exercise that appears twice in a session has one result', () => {
  const entry = buildSessionExercise({ sets: [buildSet({ done: true })] });
  const history = collectResults([buildSession({ exercises: [entry, entry] })]);

  expect(history.get('barbell-bench-press')).toMatchObject([{ sets: [{ reps: 8 }, { reps: 8 }] }]);
});

test("prefills each set from the same set last time, and extra sets from last time's final set", () => {
  const history = collectResults([buildFinishedSession([{ weightKg: '50' }, { weightKg: '60' }])]);
  const exercises = [buildSessionExercise({ sets: [buildSet(), buildSet(), buildSet()] })];

  const session = prefillSession(buildSession({ exercises }), history);

  expect(listSets(session).map((set) => set.weightKg)).toEqual(['50', '60', '60']);
});

test('keeps a prescribed weight, even zero', () => {
  const history = collectResults([buildFinishedSession([{ weightKg: '50' }])]);
  const exercises = [buildSessionExercise({ sets: [buildSet({ weightKg: '0' })] })];

  const session = prefillSession(buildSession({ exercises }), history);

  expect(listSets(session)).toMatchObject([{ weightKg: '0' }]);
});

test.each([
  ["last time's reps without a rep range", undefined, 5],
  ['the planned reps with a rep range', { min: 8, max: 12 }, 8],
])('a prefilled set has %s', (_description, repRange, expectedReps) => {
  const history = collectResults([buildFinishedSession([{ weightKg: '50', reps: 5 }])]);
  const exercises = [buildSessionExercise({ repRange })];

  const session = prefillSession(buildSession({ exercises }), history);

  expect(listSets(session)[0]?.reps).toBe(expectedReps);
});
