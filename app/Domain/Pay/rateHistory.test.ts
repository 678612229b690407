import { buildWorkplace } from '@Tests/support/scheduleFactories';

import type { Premium, Workplace } from '../Schedule/workplace';
import { changePayTerms, getPayTerms, preserveEmployerRate } from './rateHistory';

const PREMIUMS: Premium[] = [{ appliesTo: 'night', type: 'fixed', value: '5' }];
const RAISED_IN_JUNE = changePayTerms(buildWorkplace(), { rate: '25' }, '2027-06-01');

function listRates(workplace: Workplace) {
  return ['2027-01-15', '2027-04-15', '2027-07-15'].map(
    (date) => getPayTerms(workplace, date).rate,
  );
}

test('a raise leaves earlier pay unchanged', () => {
  expect(listRates(RAISED_IN_JUNE)).toEqual(['20', '20', '25']);
});

test('an earlier raise does not replace a later one', () => {
  expect(listRates(changePayTerms(RAISED_IN_JUNE, { rate: '22' }, '2027-03-01'))).toEqual([
    '20',
    '22',
    '25',
  ]);
});

test('a premium added before a raise continues after it', () => {
  const workplace = changePayTerms(RAISED_IN_JUNE, { premiums: PREMIUMS }, '2027-03-01');

  expect(getPayTerms(workplace, '2027-07-15')).toEqual({ rate: '25', premiums: PREMIUMS });
});

test('a premium added to all shifts keeps the rate history', () => {
  expect(listRates(changePayTerms(RAISED_IN_JUNE, { premiums: PREMIUMS }, null))).toEqual([
    '20',
    '20',
    '25',
  ]);
});

test("two raises of the employer's rate each keep the rate before them", () => {
  const afterFirstRaise = preserveEmployerRate(
    buildWorkplace({ defaultRate: undefined }),
    '15',
    '2027-03-01',
  );

  expect(listRates(preserveEmployerRate(afterFirstRaise, '16', '2027-06-01'))).toEqual([
    '15',
    '16',
    undefined,
  ]);
});

test("a raise of the employer's rate leaves a workplace with its own rate unchanged", () => {
  expect(preserveEmployerRate(buildWorkplace(), '15', '2027-03-01')).toEqual(buildWorkplace());
});
