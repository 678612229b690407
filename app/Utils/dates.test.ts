import { execSync } from 'node:child_process';

import { getCycleRange, getMonthGridRange, getWeekRange } from './dates';

test.each(['America/New_York', 'Europe/London', 'Pacific/Auckland', 'Asia/Kathmandu'])(
  'dates do not depend on the time zone %s',
  (timeZone) => {
    const output = execSync('npx tsx tests/support/printDateCases.ts', {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(JSON.parse(output)).toEqual({
      daysAfterClockChanges: [
        '2027-03-15',
        '2027-03-29',
        '2027-04-05',
        '2027-09-27',
        '2027-11-01',
        '2027-11-08',
      ],
      leapFebruary: { startDate: '2028-02-01', endDate: '2028-02-29' },
      monthAfterJanuary31: '2028-02-29',
      yearEndWeek: { startDate: '2026-12-28', endDate: '2027-01-03' },
      monthlyPeriod: { startDate: '2027-10-31', endDate: '2027-11-29' },
      distinctPatternDateCount: 366,
      monthCount: 12,
      midnightRoundTrip: '2027-01-01T00:05',
      formattedDate: 'Friday, January 1',
    });
  },
);

test.each([
  [0, '2027-03-07'],
  [1, '2027-03-01'],
  [6, '2027-03-06'],
])('with first weekday %i, the week of Sunday 7 March starts on %s', (firstWeekday, expected) => {
  expect(getWeekRange('2027-03-07', firstWeekday).startDate).toBe(expected);
});

test('counts cycles backward from a later anchor', () => {
  expect(getCycleRange('2027-02-28', '2027-03-29', 14)).toEqual({
    startDate: '2027-02-15',
    endDate: '2027-02-28',
  });
});

test('pads a month to whole weeks', () => {
  expect(getMonthGridRange('2027-05-15', 1)).toEqual({
    startDate: '2027-04-26',
    endDate: '2027-06-06',
  });
});
