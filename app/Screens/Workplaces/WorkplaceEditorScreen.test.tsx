import { screen } from '@testing-library/react-native';

import {
  paySettingsCollection,
  workplaceCollection,
} from '@Services/Storage/collections/scheduleCollections';
import type { RecordChange } from '@Stores/recordChanges';
import { listStoredRecords, renderApp } from '@Tests/support/renderApp';
import { buildScheduleRecords, buildShift } from '@Tests/support/scheduleFactories';
import { fillField, openTab, pickValue, pressControl } from '@Tests/support/userActions';

async function openEditor(controlName: string | RegExp, records: RecordChange[] = []) {
  const services = await renderApp({ records });
  await openTab('More');
  await pressControl(/Workplaces/);
  await pressControl(controlName);
  return services;
}

test.each([
  ['  ', '20', 'Give this workplace a name.'],
  ['x'.repeat(41), '20', 'A name can be up to 40 characters.'],
  ['Depot', 'abc', 'Use numbers only, like 20 or 20.5.'],
  ['Depot', '-5', 'Enter an hourly rate from 0 to 10 million.'],
])('the name %p with the rate %p gets a message and keeps both', async (name, rate, message) => {
  await openEditor('Add workplace');
  await fillField('Name', name);
  await fillField('Hourly rate', rate);

  await pressControl('Save workplace');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(['Name', 'Hourly rate'].map((label) => screen.getByLabelText(label).props.value)).toEqual([
    name,
    rate,
  ]);
});

test('accepts a rate with a decimal comma', async () => {
  const services = await openEditor('Add workplace');
  await fillField('Name', 'Depot');
  await fillField('Hourly rate', '20,50');

  await pressControl('Save workplace');

  expect(listStoredRecords(services, workplaceCollection)).toMatchObject([
    { name: 'Depot', defaultRate: '20.5' },
  ]);
});

test.each([
  ['Same as Depot', 1],
  ['A different employer', 2],
])('the answer %p leaves %i pay settings', async (answer, expectedCount) => {
  const services = await openEditor('Add workplace', buildScheduleRecords());
  await fillField('Name', 'Clinic');

  await pressControl(answer);
  await pressControl('Save workplace');

  expect(listStoredRecords(services, workplaceCollection)).toHaveLength(2);
  expect(listStoredRecords(services, paySettingsCollection)).toHaveLength(expectedCount);
});

describe('a workplace with shifts', () => {
  const records = buildScheduleRecords({ shifts: [buildShift()] });

  test('takes a new rate from a date', async () => {
    const services = await openEditor(/Depot/, records);

    await fillField('Hourly rate', '22');
    await pickValue('New pay starts', '2027-04-01');
    await pressControl('Save workplace');

    expect(listStoredRecords(services, workplaceCollection)).toMatchObject([
      { defaultRate: '20', rateChanges: [{ effectiveDate: '2027-04-01', rate: '22' }] },
    ]);
  });

  test('takes a premium for all shifts', async () => {
    const services = await openEditor(/Depot/, records);

    await fillField('Night premium', '15');
    await pressControl('Night premium: %');
    await pressControl('All shifts, past too');
    await pressControl('Save workplace');

    expect(listStoredRecords(services, workplaceCollection)).toMatchObject([
      { premiums: [{ appliesTo: 'night', type: 'pct', value: '15' }], rateChanges: [] },
    ]);
  });

  test('is archived instead of deleted', async () => {
    const services = await openEditor(/Depot/, records);
    expect(screen.queryByText('Delete workplace')).toBeNull();

    await pressControl(/Archive workplace/);

    expect(listStoredRecords(services, workplaceCollection)).toMatchObject([{ archived: true }]);
  });
});
