import { createRestTimer, formatRestTime, getRemainingSeconds } from './restTimer';

test.each([
  [60_000, 30],
  [89_001, 1],
  [200_000, 0],
])('after %i ms, a 90-second rest has %i seconds left', (elapsedMilliseconds, expectedSeconds) => {
  const timer = createRestTimer('session', 90, 0);

  expect(getRemainingSeconds(timer, elapsedMilliseconds)).toBe(expectedSeconds);
});

test('pads the seconds to two digits', () => {
  expect(formatRestTime(125)).toBe('2:05');
});
