import { buildShift } from '@Tests/support/scheduleFactories';

import { copyWeek } from './copyWeek';

test('copies the source week to the same weekday of each target week', () => {
  const existingShifts = [buildShift({ date: '2027-03-07' }), buildShift({ date: '2027-03-08' })];

  const { addedShifts } = copyWeek({
    sourceWeekStart: '2027-03-01',
    targetWeekStarts: ['2027-03-29', '2027-02-22'],
    existingShifts,
  });

  expect(addedShifts.map(({ date }) => date)).toEqual(['2027-02-28', '2027-04-04']);
});

test("a copy is scheduled and has none of the original's note, rate or pattern", () => {
  const original = buildShift({
    status: 'confirmed',
    note: 'Holiday',
    rateOverride: '40',
    patternId: 'pattern',
  });

  const { addedShifts } = copyWeek({
    sourceWeekStart: '2027-03-01',
    targetWeekStarts: ['2027-03-08'],
    existingShifts: [original],
  });

  expect(addedShifts).toEqual([
    {
      workplaceId: 'depot',
      date: '2027-03-10',
      kind: 'day',
      start: '09:00',
      end: '17:00',
      breakMin: 0,
      status: 'scheduled',
    },
  ]);
});
