import { MemoryStorageService } from '@Tests/support/MemoryStorageService';
import { renderApp } from '@Tests/support/renderApp';

import { openAccountFiles } from './openAccountFiles';

const KEYS = ['event/2027-03-01/a', 'foodLog/2027-03-01/b', 'waterLog/2027-03-01/c'];

test('an empty prefix lists the keys of files that are not open yet', () => {
  const storage = new MemoryStorageService();
  KEYS.forEach((key) => openAccountFiles(storage, 'guest').set(key, '{}'));

  expect(openAccountFiles(storage, 'guest').listKeys('')).toEqual(KEYS);
});

test('start-up opens neither the food file nor the water file', async () => {
  const { storage } = await renderApp();

  expect([...storage.instances.keys()]).toEqual(['device', 'account-guest']);
});
