import { screen } from '@testing-library/react-native';

import { renderFoodTab } from '@Tests/support/foodActions';
import { buildCustomFood } from '@Tests/support/foodFactories';
import { fillField, pressControl } from '@Tests/support/userActions';

async function openCustomFood() {
  await renderFoodTab({ customFoods: [buildCustomFood()] });
  await pressControl('My foods');
  await pressControl(/^Oat bar/);
}

test('shows an edit in the list', async () => {
  await openCustomFood();

  await fillField('Calories', '210');
  await pressControl('Save food');

  expect(await screen.findByText('210 kcal · 1 bar · 50 g')).toBeOnTheScreen();
});

test('deletes a food', async () => {
  await openCustomFood();

  await pressControl('Delete food');

  expect(await screen.findByText('No foods of your own yet')).toBeOnTheScreen();
});
