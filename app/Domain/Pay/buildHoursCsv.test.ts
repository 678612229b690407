import { buildPaySettings, buildShift, buildWorkplace } from '@Tests/support/scheduleFactories';

import type { Shift } from '../Schedule/shift';
import type { Workplace } from '../Schedule/workplace';
import { buildHoursCsv } from './buildHoursCsv';
import { calculateShiftPay } from './calculateShiftPay';

function buildCsv(shift: Partial<Shift>, workplace: Partial<Workplace> = {}) {
  return buildHoursCsv(
    calculateShiftPay([buildShift(shift)], [buildWorkplace(workplace)], buildPaySettings()),
    'USD',
  );
}

test('writes a byte order mark, a header and one row per shift', () => {
  expect(buildCsv({ breakMin: 30 }, { name: 'Hôpital' }).split('\r\n')).toEqual([
    '\uFEFFDate,Workplace,Shift,Start,End,Break minutes,Paid hours,Overtime hours,Hourly pay,Estimated gross,Currency,Status,Note',
    '2027-03-03,Hôpital,Day,09:00,17:00,30,7.50,0.00,20,150.00,USD,Scheduled,',
  ]);
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['=1+1\nsecond line', `"'=1+1\nsecond line"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['a,"b"', '"a,""b"""'],
])('keeps the note %p as one text cell', (note, expectedCell) => {
  expect(buildCsv({ note }).split('Scheduled,')[1]).toBe(expectedCell);
});

test('leaves the pay cells of a shift without a rate empty', () => {
  expect(buildCsv({}, { defaultRate: undefined })).toContain('8.00,0.00,,,USD');
});
