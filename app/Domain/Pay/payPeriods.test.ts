import { getPayPeriod } from './payPeriods';
import { createDefaultPaySettings } from './paySettings';

test('an empty app has weekly periods from Monday, and no overtime, tax or deductions', () => {
  const paySettings = createDefaultPaySettings('employer', 'USD', '2027-03-07');

  expect(paySettings).toMatchObject({
    periodType: 'weekly',
    anchorDate: '2027-03-01',
    taxPct: '0',
    deductions: [],
  });
  expect(paySettings).not.toHaveProperty('overtimeAfterHrs');
});

test.each([
  ['semimonthly', '2027-01-31', '2027-02-15', '2027-02-01', '2027-02-15'],
  ['semimonthly', '2027-01-31', '2027-02-16', '2027-02-16', '2027-02-28'],
  ['monthly', '2027-01-31', '2027-03-30', '2027-02-28', '2027-03-30'],
  ['monthly', '2027-01-31', '2027-03-31', '2027-03-31', '2027-04-29'],
  ['biweekly', '2027-03-01', '2027-02-28', '2027-02-15', '2027-02-28'],
  ['fourWeekly', '2027-03-01', '2027-03-29', '2027-03-29', '2027-04-25'],
] as const)(
  '%s from %s puts %s in %s to %s',
  (periodType, anchorDate, date, startDate, endDate) => {
    expect(getPayPeriod(date, { periodType, anchorDate })).toEqual({ startDate, endDate });
  },
);
