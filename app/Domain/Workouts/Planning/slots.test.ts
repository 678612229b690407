import { buildTestTimeline } from '@Tests/support/planFactories';
import { buildShift } from '@Tests/support/scheduleFactories';

import { findBestSlot } from './slots';

test('picks the middle of the training hours on a free day', () => {
  expect(findBestSlot(buildTestTimeline(), '2027-03-03', 45)).toBe('2027-03-03T14:00');
});

test('leaves half an hour after recovery time', () => {
  const shifts = [buildShift({ date: '2027-03-02', start: '22:00', end: '06:00' })];

  expect(findBestSlot(buildTestTimeline({ shifts }), '2027-03-03', 45)).toBe('2027-03-03T15:30');
});

test('prefers a slot outside the gap of a split shift', () => {
  const shifts = [
    buildShift({ start: '08:00', end: '11:00' }),
    buildShift({ start: '16:00', end: '19:00' }),
  ];

  expect(findBestSlot(buildTestTimeline({ shifts }), '2027-03-03', 45)).toBe('2027-03-03T20:30');
});

test('finds nothing on a full day', () => {
  const shifts = [buildShift({ start: '06:00', end: '22:00' })];

  expect(findBestSlot(buildTestTimeline({ shifts }), '2027-03-03', 45)).toBeUndefined();
});
