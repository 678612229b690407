import { buildShift } from '@Tests/support/scheduleFactories';

import { findOtherWorkplaceOverlaps, planShiftAdditions } from './shiftOverlaps';

test('adds a shift that starts when another ends', () => {
  const draft = buildShift({ start: '15:00', end: '23:00' });

  expect(
    planShiftAdditions([draft], [buildShift({ start: '07:00', end: '15:00' })]).addedShifts,
  ).toEqual([draft]);
});

test("skips a morning shift that overlaps the previous day's night", () => {
  const night = buildShift({ date: '2027-03-01', start: '22:00', end: '06:00' });
  const morning = buildShift({ date: '2027-03-02', start: '05:00', end: '13:00' });

  expect(planShiftAdditions([morning], [night]).skippedShifts).toEqual([morning]);
});

test('treats equal start and end as 24 hours', () => {
  const fullDay = buildShift({ date: '2027-03-01', start: '07:00', end: '07:00' });

  expect(
    planShiftAdditions([fullDay], [buildShift({ date: '2027-03-02', start: '06:59' })])
      .skippedShifts,
  ).toEqual([fullDay]);
});

test('skips a draft that overlaps an earlier draft of the same operation', () => {
  const [first, second] = [buildShift(), buildShift()];

  expect(planShiftAdditions([first, second], [])).toEqual({
    addedShifts: [first],
    skippedShifts: [second],
  });
});

describe('a shift that overlaps one at another workplace', () => {
  const draft = buildShift({ workplaceId: 'clinic' });

  test('is added', () => {
    expect(planShiftAdditions([draft], [buildShift()]).addedShifts).toEqual([draft]);
  });

  test('is reported for a warning', () => {
    expect(findOtherWorkplaceOverlaps([draft], [buildShift()])).toEqual([draft]);
  });
});
