import { screen } from '@testing-library/react-native';

import { workoutProfileCollection } from '@Services/Storage/collections/planCollections';
import { buildSaves, type RecordChange } from '@Stores/recordChanges';
import { buildWorkoutProfile } from '@Tests/support/planFactories';
import { renderApp } from '@Tests/support/renderApp';
import { fillField, pressControl } from '@Tests/support/userActions';

async function openPicker(records: RecordChange[] = []) {
  await renderApp({ records });
  await pressControl('Add');
  await pressControl('Workout');
  await pressControl('Add exercises');
}

async function openBenchPressSwap(records: RecordChange[] = []) {
  await openPicker(records);
  await pressControl('Barbell bench press');
  await pressControl('Add 1 exercise');
  await pressControl('Options for Barbell bench press');
  await pressControl(/Swap exercise/);
}

/** Returns what follows `prefix` in the names of the buttons that start with it. */
function listNamesAfter(prefix: RegExp) {
  return screen
    .getAllByRole('button', { name: prefix })
    .map(({ props }) => props.accessibilityLabel.replace(prefix, ''));
}

test('adds exercises from several searches in the order of selection', async () => {
  await openPicker();

  await fillField('Search exercises', 'plank');
  await pressControl('Plank');
  await fillField('Search exercises', 'goblet');
  await pressControl('Goblet squat');
  await pressControl('Add 2 exercises');

  expect(listNamesAfter(/^Options for /)).toEqual(['Plank', 'Goblet squat']);
});

test('selects an exercise that is created from the picker', async () => {
  await openPicker();

  await pressControl('New exercise');
  await fillField('Name', 'Sled push');
  await pressControl('Quads');
  await pressControl('Machines');
  await pressControl('Save exercise');

  expect(await screen.findByRole('checkbox', { name: 'Sled push' })).toBeChecked();
});

test('swaps an exercise with one tap', async () => {
  await openBenchPressSwap();

  await pressControl('Dumbbell bench press');

  expect(listNamesAfter(/^Options for /)).toEqual(['Dumbbell bench press']);
});

test("starts a swap with similar exercises for the profile's equipment", async () => {
  await openBenchPressSwap(
    buildSaves(workoutProfileCollection, [buildWorkoutProfile({ equipment: ['bands'] })]),
  );

  expect(listNamesAfter(/^About /).slice(0, 3)).toEqual([
    'Push-up',
    'Band chest press',
    'Knee push-up',
  ]);
});
