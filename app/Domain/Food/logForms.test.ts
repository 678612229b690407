import { buildPortion } from '@Tests/support/foodFactories';

import { mealServingFormSchema } from './logForms';

test('names the food that several servings of a meal take over 5000 g', () => {
  const items = [buildPortion({ name: 'Soup', grams: 600 })];
  const values = { date: '2027-03-01', slot: 'lunch', items, servingCount: '9' };

  expect(mealServingFormSchema.safeParse(values).error?.issues[0]?.message).toBe(
    "That's more than 5000 g of Soup.",
  );
});
