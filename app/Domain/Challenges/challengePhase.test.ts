import { buildBoard } from '@Tests/support/challengeFactories';

import { describeTimeLeft } from './challengePhase';

test.each([
  ['2027-02-26', false, 'Starts in 3 days'],
  ['2027-02-28', false, 'Starts tomorrow'],
  ['2027-03-01', false, '7 days left'],
  ['2027-03-07', false, 'Last day'],
  ['2027-03-08', false, 'Waiting for the last scores'],
  ['2027-03-11', true, 'Final result'],
])('on %s, a challenge of 1 to 7 March with isFinal %s reads "%s"', (today, isFinal, expected) => {
  expect(describeTimeLeft(buildBoard({ isFinal }).challenge, today)).toBe(expected);
});
