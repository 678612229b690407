import { getCurrentCredits } from './credits';

const CREDITS = { used: 90, limit: 100, resetsAt: '2027-04-01T00:00:00Z' };

test('keeps the usage until midnight UTC on the first', () => {
  expect(getCurrentCredits(CREDITS, Date.parse('2027-03-31T23:59:59Z')).used).toBe(90);
});

test('resets cached credits without the server', () => {
  expect(getCurrentCredits(CREDITS, Date.parse('2027-04-01T00:00:00Z'))).toEqual({
    used: 0,
    limit: 100,
    resetsAt: '2027-05-01T00:00:00.000Z',
  });
});
