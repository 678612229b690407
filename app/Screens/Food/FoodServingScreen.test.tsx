import { screen } from '@testing-library/react-native';

import { listStoredEntries, renderFoodTab } from '@Tests/support/foodActions';
import { buildCustomFood, buildFoodLog, buildSavedMeal } from '@Tests/support/foodFactories';
import { fillField, pickValue, pressControl } from '@Tests/support/userActions';

async function openEntry(entry = buildFoodLog()) {
  const services = await renderFoodTab({ entries: [entry], customFoods: [buildCustomFood()] });
  await pressControl(/^Rice/);
  return services;
}

test('updates the nutrients as the amount is typed', async () => {
  await openEntry();

  await fillField('Amount', '65,5');

  expect(screen.getByText('131 kcal')).toBeOnTheScreen();
});

test.each(['0', '5001'])('explains why %s g is refused and keeps the text', async (amount) => {
  await openEntry();

  await fillField('Amount', amount);
  await pressControl('Save entry');

  expect(await screen.findByText('Enter more than 0 and no more than 5000 g.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(amount);
});

test('changes an entry from servings to grams', async () => {
  await openEntry(buildFoodLog({ serving: { label: '1 cup', grams: 100 } }));

  await pressControl('grams');
  await fillField('Amount', '5000');
  await pressControl('Save entry');

  expect(await screen.findByText('5,000 g')).toBeOnTheScreen();
});

test("scales an entry's own nutrients, not its food's current ones", async () => {
  const services = await openEntry(buildFoodLog({ foodId: 'bar' }));

  await fillField('Amount', '50');
  await pressControl('Save entry');

  expect(listStoredEntries(services)).toMatchObject([{ nutrients: { kcal: 100 } }]);
});

test('edits the calories of a quick add', async () => {
  const services = await openEntry(buildFoodLog({ grams: undefined }));

  await fillField('Calories', '275');
  await pressControl('Save entry');

  expect(listStoredEntries(services)).toMatchObject([{ nutrients: { kcal: 275, carbs: 44 } }]);
});

test('moves an entry to another day and meal', async () => {
  const services = await openEntry();

  await pressControl('Dinner');
  await pickValue('Date', '2027-02-28');
  await pressControl('Save entry');

  expect(listStoredEntries(services)).toEqual([]);
  expect(listStoredEntries(services, '2027-02-28')).toMatchObject([{ slot: 'dinner', grams: 100 }]);
});

test('deletes an entry', async () => {
  const services = await openEntry();

  await pressControl('Delete entry');

  expect(listStoredEntries(services)).toEqual([]);
});

test('Undo restores a deleted entry', async () => {
  await openEntry();

  await pressControl('Delete entry');
  await pressControl('Undo');

  expect(await screen.findByText('200 of 2,000 kcal')).toBeOnTheScreen();
});

test('asks before discarding a typed amount', async () => {
  const services = await openEntry();

  await fillField('Amount', '80');
  await pressControl('Back');
  await services.dialogs.answerDialog('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('80');
});

test('two servings of a 400 kcal meal are 800', async () => {
  await renderFoodTab({ meals: [buildSavedMeal()] });

  await pressControl('Add food');
  await pressControl('My foods');
  await pressControl(/^Lunch box/);
  await fillField('Servings', '2');
  await pressControl('Add to log');
  await pressControl('Done');

  expect(await screen.findByText('800 of 2,000 kcal')).toBeOnTheScreen();
});
