import * as fc from 'fast-check';

import { shiftKindSchema } from '@Domain/Schedule/shift';
import { fromClockMinutes, getTimePart } from '@Utils/clockTimes';
import { addDays } from '@Utils/dates';

import { buildShift } from './scheduleFactories';

export const SEEDED = { seed: 20270301, numRuns: 60 };

const timeArbitrary = fc.nat(287).map((step) => getTimePart(fromClockMinutes(step * 5)));

export const templateArbitrary = fc.record({
  workplaceId: fc.constantFrom('depot', 'clinic'),
  kind: fc.constantFrom(...shiftKindSchema.options),
  start: timeArbitrary,
  end: timeArbitrary,
  breakMin: fc.nat(4),
});

/** A date within `dayCount` days from 1 January 2027. */
export function createDateArbitrary(dayCount: number) {
  return fc.nat(dayCount - 1).map((offset) => addDays('2027-01-01', offset));
}

export function createShiftsArbitrary(dayCount: number) {
  const shiftArbitrary = fc
    .tuple(templateArbitrary, createDateArbitrary(dayCount))
    .map(([template, date]) => buildShift({ ...template, date }));
  return fc.array(shiftArbitrary, { maxLength: dayCount, size: 'max' });
}
