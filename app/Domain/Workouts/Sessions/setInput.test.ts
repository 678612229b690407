import { parseRepsInput, parseWeightInput } from './setInput';

test.each([
  [' 65,5 ', '65.5'],
  ['0', '0'],
  ['', undefined],
])('reads the weight "%s" as %s kg', (text, weightKg) => {
  expect(parseWeightInput(text, 'kg')).toEqual({ update: { weightKg } });
});

test.each([
  ['1,250', '1,250 could mean two things. Type 1250 or 1,25.'],
  ['1001', 'Enter a weight from 0 to 1000 kg.'],
  ['-5', 'Enter a weight from 0 to 1000 kg.'],
  ['20.1234', 'Use up to two decimals, like 61.25.'],
])('refuses the weight "%s"', (text, error) => {
  expect(parseWeightInput(text, 'kg')).toEqual({ error });
});

test.each([
  ['', 'Enter the reps, from 0 to 9999.'],
  ['8.5', 'Use a whole number.'],
])('refuses "%s" reps', (text, error) => {
  expect(parseRepsInput(text, 'reps')).toEqual({ error });
});
