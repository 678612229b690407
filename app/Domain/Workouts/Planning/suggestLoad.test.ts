import { BUNDLED_LIBRARY } from '@Tests/support/planFactories';
import { buildSession, buildSet } from '@Tests/support/sessionFactories';

import type { WeightUnit } from '../../Preferences/preferences';
import type { SessionSet } from '../session';
import { fromKilograms, toKilograms } from '../weights';
import { suggestLoad } from './suggestLoad';

const REP_RANGE = { min: 8, max: 12 };

function buildDoneSets(weightKg: string | undefined, ...repCounts: number[]) {
  return repCounts.map((reps) => buildSet({ reps, weightKg, done: true }));
}

/** `setsBySession` is latest first. Every session is on 1 March. */
function getSuggestion(
  setsBySession: SessionSet[][],
  {
    exerciseId = 'barbell-bench-press',
    today = '2027-03-03',
    weightUnit = 'kg' as WeightUnit,
    repRange = REP_RANGE,
  } = {},
) {
  const sessions = setsBySession.map((sets) =>
    buildSession({ status: 'done', exercises: [{ exerciseId, sets, repRange }] }),
  );
  const exercise = BUNDLED_LIBRARY.getExercise(exerciseId);
  return suggestLoad(exercise, REP_RANGE, { sessions, today, weightUnit });
}

test('suggests nothing for an exercise with no done set', () => {
  expect(getSuggestion([[buildSet({ weightKg: '60' })]])).toBeUndefined();
});

describe('progression', () => {
  test('adds the smallest step once every set reaches the top of the range', () => {
    expect(getSuggestion([buildDoneSets('60', 12, 12, 12)])).toEqual({
      reps: 8,
      weightKg: '62.5',
      reason: 'addWeight',
    });
  });

  test('adds a rep while one set is below the top of the range', () => {
    expect(getSuggestion([buildDoneSets('60', 12, 12, 10)])).toMatchObject({
      reps: 11,
      weightKg: '60',
    });
  });

  test('takes a step of exactly 10%', () => {
    expect(getSuggestion([buildDoneSets('25', 12, 12)])?.weightKg).toBe('27.5');
  });

  test('adds a rep when the step exceeds 10%', () => {
    expect(getSuggestion([buildDoneSets('10', 12, 12)], { exerciseId: 'dumbbell-curl' })).toEqual({
      reps: 13,
      weightKg: '10',
      reason: 'stepTooLarge',
    });
  });

  test.each([
    ['10', '12'],
    ['12.5', '15'],
  ])('moves from %s kg dumbbells to %s kg after eight extra reps', (weightKg, expected) => {
    const sets = buildDoneSets(weightKg, 20, 20);

    expect(getSuggestion([sets], { exerciseId: 'dumbbell-curl' })?.weightKg).toBe(expected);
  });

  test('suggests a loadable weight in kilograms after one logged in pounds', () => {
    expect(getSuggestion([buildDoneSets(toKilograms(150, 'lb'), 8, 8)])?.weightKg).toBe('67.5');
  });

  test('ignores warm-up sets', () => {
    const sets = [...buildDoneSets('20', 5), ...buildDoneSets('60', 12, 12)];

    expect(getSuggestion([sets])?.weightKg).toBe('62.5');
  });

  test('adds a rep to a bodyweight exercise that is still below the range', () => {
    const sets = buildDoneSets(undefined, 6, 5);

    expect(getSuggestion([sets, sets], { exerciseId: 'push-up' })).toEqual({
      reps: 6,
      reason: 'addReps',
    });
  });

  test('adds five seconds to a timed exercise', () => {
    expect(getSuggestion([buildDoneSets(undefined, 30)], { exerciseId: 'plank' })?.reps).toBe(35);
  });

  test('converts a heavy triple to a weight for eight reps', () => {
    const suggestion = getSuggestion([buildDoneSets('100', 3, 3)], {
      repRange: { min: 1, max: 3 },
    });

    expect(suggestion).toEqual({ reps: 8, weightKg: '85', reason: 'newRepRange' });
  });
});

describe('reduction', () => {
  test('repeats the weight after one failed session', () => {
    expect(getSuggestion([buildDoneSets('60', 8, 6), buildDoneSets('60', 8, 8)])).toEqual({
      reps: 8,
      weightKg: '60',
      reason: 'repeat',
    });
  });

  test('reduces 140 lb to 125 lb after two failed sessions', () => {
    const sets = buildDoneSets(toKilograms(140, 'lb'), 8, 6);

    const suggestion = getSuggestion([sets, sets], { weightUnit: 'lb' });

    expect(fromKilograms(suggestion!.weightKg!, 'lb')).toBe(125);
  });

  test('counts an unfinished set as a failure', () => {
    const sets = [...buildDoneSets('60', 12), buildSet({ weightKg: '60' })];

    expect(getSuggestion([sets, sets])?.reason).toBe('failedTwice');
  });

  test('does not count the failure before a reduction again', () => {
    expect(getSuggestion([buildDoneSets('52.5', 6), buildDoneSets('60', 6)])?.weightKg).toBe(
      '52.5',
    );
  });

  test('does not go below the empty bar', () => {
    expect(getSuggestion([buildDoneSets('20', 6), buildDoneSets('20', 6)])?.weightKg).toBe('20');
  });

  test.each([
    ['2027-03-22', '62.5'],
    ['2027-03-23', '52.5'],
  ])('reduces only after a break of over three weeks (%s)', (today, expected) => {
    expect(getSuggestion([buildDoneSets('60', 12, 12)], { today })?.weightKg).toBe(expected);
  });
});
