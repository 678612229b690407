/** The fixture is what format version 1 stored. It never changes: migrate it instead. */
import { globSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import type { Collection, StoredRecord } from '@Services/Storage/Collection';
import { RecordStores } from '@Stores/RecordStores';

import storedFiles from './fixtures/storageFormat1.json';
import { createTestServices } from './support/createTestServices';
import { launchApp, listStoredRecords } from './support/renderApp';
import { SyncTestPhone } from './support/syncFactories';
import { openTab } from './support/userActions';

const COLLECTIONS = globSync(`${__dirname}/../app/Services/Storage/collections/*.ts`).flatMap(
  (modulePath) => Object.values<Collection<StoredRecord>>(jest.requireActual(modulePath)),
);

/** The records of the device and of its signed-in account, as [collection name, record] pairs. */
const STORED_RECORDS = Object.entries(storedFiles)
  .filter(([fileName]) => fileName !== 'account-guest')
  .flatMap(([, values]) => Object.entries(values))
  .filter(([key]) => key.includes('/') && !key.includes('/deleted/'))
  .map(([key, value]) => [key.split('/').at(-3), JSON.parse(value).record]);

function createStoredServices() {
  const services = createTestServices();
  for (const [fileName, values] of Object.entries(storedFiles)) {
    services.storage.instances.set(fileName, new Map(Object.entries(values)));
  }
  return services;
}

test.each(STORED_RECORDS)('a stored %s keeps every field', (collectionName, record) => {
  const collection = COLLECTIONS.find(({ name }) => name === collectionName)!;

  expect(listStoredRecords(createStoredServices(), collection)).toContainEqual(record);
});

test('unsent edits stay queued in order', () => {
  const { account } = new RecordStores(createStoredServices()).activeOwnerStore.getState();

  expect([...account.changeQueue.iterateChanges()]).toMatchObject([
    { collection: 'event', id: 'cancelled' },
    { collection: 'waterLog', id: 'unsent' },
  ]);
});

test("the guest's records show after signing out", () => {
  const phone = new SyncTestPhone(createStoredServices());

  phone.session.signOut();

  expect(phone.listTitles()).toEqual(['Guest event']);
});

test.each([
  ['Workouts', 'Push day'],
  ['Food', /^400 of 2,400 kcal/],
  ['Hours', '$150.00 gross'],
])('the %s tab shows the stored data', async (tabName, expectedText) => {
  await launchApp(createStoredServices());

  await openTab(tabName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
