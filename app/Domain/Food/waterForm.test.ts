import { createWaterFormSchema } from './waterForm';

test.each([
  ['1', 'ml', 1],
  ['3000', 'ml', 3000],
  [' 65,5 ', 'ml', 66],
  ['16.9', 'flOz', 500],
  ['101.4', 'flOz', 2999],
] as const)('accepts "%s" %s as %d ml', (volume, unit, expectedMl) => {
  expect(createWaterFormSchema(unit).parse({ volume })).toEqual({ ml: expectedMl });
});

test.each([
  ['0', 'ml', 'Enter 1 to 3000 ml.'],
  ['3001', 'ml', 'Enter 1 to 3000 ml.'],
  ['', 'ml', 'Enter 1 to 3000 ml.'],
  ['1,250', 'ml', '1,250 could mean two things. Type 1250 or 1,25.'],
  ['101.5', 'flOz', 'Enter 0.1 to 101.4 fl oz.'],
] as const)('refuses "%s" %s', (volume, unit, expectedMessage) => {
  const { error } = createWaterFormSchema(unit).safeParse({ volume });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});
