import { createFormatters } from './formatters';

const american = createFormatters({ languageTag: 'en-US', uses24HourClock: false });
const british = createFormatters({ languageTag: 'en-GB', uses24HourClock: true });

test('rounds half a cent up where binary floating point would round down', () => {
  expect(american.formatMoney('1.005', 'USD')).toBe('$1.01');
});

test('rounds to whole units in a currency without cents', () => {
  expect(american.formatMoney('1200.5', 'JPY')).toBe('¥1,201');
});

test('keeps four decimals of an hourly rate', () => {
  expect(british.formatRate('12.3456', 'GBP')).toBe('£12.3456');
});

test("follows the phone's 12-hour clock", () => {
  expect(american.formatTime('00:30')).toMatch(/^12:30\sAM$/);
});

test('shows a range of one day as that date', () => {
  expect(british.formatDateRange({ startDate: '2027-02-01', endDate: '2027-02-01' })).toBe(
    '1 Feb 2027',
  );
});

test('names both years of a range across the year end', () => {
  expect(british.formatDateRange({ startDate: '2026-12-28', endDate: '2027-01-03' })).toBe(
    '28 Dec 2026 – 3 Jan 2027',
  );
});
