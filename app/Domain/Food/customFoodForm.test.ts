import { customFoodFormSchema, toCustomFoodValues } from './customFoodForm';

const VALUES = {
  name: 'Oat bar',
  brand: '',
  servingLabel: '1 bar',
  grams: '40',
  kcal: '180',
  protein: '4',
  carbs: '24',
  fat: '7',
};

test('converts a serving to values per 100 g', () => {
  expect(customFoodFormSchema.parse(VALUES).per100g).toEqual({
    kcal: 450,
    protein: 10,
    carbs: 60,
    fat: 17.5,
  });
});

test('reads a label back as entered', () => {
  const values = { ...VALUES, grams: '37', protein: '4.1' };

  expect(toCustomFoodValues({ ...customFoodFormSchema.parse(values), id: 'bar' })).toEqual(values);
});

test('gives a food entered per 100 g no serving', () => {
  const values = { ...VALUES, servingLabel: '', grams: '100' };

  expect(customFoodFormSchema.parse(values).servings).toEqual([]);
});

test('accepts the rounded label of a spoon of oil', () => {
  const values = { ...VALUES, grams: '13.5', kcal: '120', protein: '', carbs: '', fat: '14' };

  expect(customFoodFormSchema.safeParse(values).success).toBe(true);
});

test.each([
  [{ grams: '0' }, 'Enter more than 0 and no more than 5000 g.'],
  [{ kcal: '' }, 'Enter 0 to 10000 kcal.'],
  [{ carbs: '60' }, 'Protein, carbs and fat add up to more than this.'],
  [{ kcal: '753' }, "That's too many for 40 g of food. Check the weight, and use kcal, not kJ."],
])('refuses %j', (overrides, expectedMessage) => {
  const { error } = customFoodFormSchema.safeParse({ ...VALUES, ...overrides });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});
