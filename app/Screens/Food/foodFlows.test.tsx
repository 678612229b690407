import { screen } from '@testing-library/react-native';

import { listStoredEntries, renderFoodTab } from '@Tests/support/foodActions';
import { buildFoodLog } from '@Tests/support/foodFactories';
import { countActions, fillField, pressControl } from '@Tests/support/userActions';

const RECENT_ENTRIES = [
  buildFoodLog({ date: '2027-02-27', name: 'Rice', grams: 150 }),
  buildFoodLog({ date: '2027-02-27', name: 'Beans', grams: 80 }),
];

test('logs water in 1 action', async () => {
  await renderFoodTab();

  const actionCount = await countActions(() => pressControl('Add 250 ml of water'));

  expect(screen.getByText('250 of 2,000 ml')).toBeOnTheScreen();
  expect(actionCount).toBe(1);
});

test('logs a recent food at its last amount in 2 actions', async () => {
  const services = await renderFoodTab({ entries: RECENT_ENTRIES });

  const actionCount = await countActions(async () => {
    await pressControl('Add food');
    await pressControl('Add Rice');
  });

  expect(listStoredEntries(services)).toMatchObject([{ name: 'Rice', grams: 150 }]);
  expect(actionCount).toBe(2);
});

test('logs two recent foods in 3 actions', async () => {
  const services = await renderFoodTab({ entries: RECENT_ENTRIES });

  const actionCount = await countActions(async () => {
    await pressControl('Add food');
    await pressControl('Add Rice');
    await pressControl('Add Beans');
  });

  expect(listStoredEntries(services)).toMatchObject([{ name: 'Rice' }, { name: 'Beans' }]);
  expect(actionCount).toBe(3);
});

test('quick-adds calories in 3 actions', async () => {
  await renderFoodTab();

  const actionCount = await countActions(async () => {
    await pressControl('Quick add');
    await fillField('Calories', '350');
    await pressControl('Add to log');
  });

  expect(await screen.findByText('350 of 2,000 kcal')).toBeOnTheScreen();
  expect(actionCount).toBe(3);
});

test('logs a searched food with a changed amount in 5 actions', async () => {
  const services = await renderFoodTab();

  const actionCount = await countActions(async () => {
    await pressControl('Add food');
    await fillField('Search foods', 'banana');
    await pressControl(/^Banana\s*105 kcal/);
    await fillField('Amount', '2');
    await pressControl('Add to log');
  });

  expect(listStoredEntries(services)).toMatchObject([{ foodId: 'usda:09040', grams: 236 }]);
  expect(actionCount).toBe(5);
});
