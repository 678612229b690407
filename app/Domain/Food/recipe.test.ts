import { buildPortion, buildRecipe } from '@Tests/support/foodFactories';

import { buildRecipePortion } from './recipe';

test('a recipe serving is the total divided by the yield', () => {
  const items = [buildPortion({ grams: 700 }), buildPortion({ grams: 500 })];

  expect(buildRecipePortion(buildRecipe({ items, yieldServings: 4 }))).toMatchObject({
    grams: 300,
    nutrients: { kcal: 100, protein: 2, carbs: 22, fat: 0.5 },
  });
});
