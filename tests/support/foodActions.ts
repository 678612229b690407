import { sortBy } from 'es-toolkit';

import { foodLogCollection } from '@Services/Storage/collections/foodCollections';

import type { TestServices } from './createTestServices';
import { buildFoodRecords } from './foodFactories';
import { listStoredRecords, renderApp, type RenderOptions } from './renderApp';
import { openTab } from './userActions';

export async function renderFoodTab(
  foodRecords: Parameters<typeof buildFoodRecords>[0] = {},
  { records = [], ...options }: RenderOptions = {},
) {
  const services = await renderApp({
    ...options,
    records: [...records, ...buildFoodRecords(foodRecords)],
  });
  await openTab('Food');
  return services;
}

export function listStoredEntries(services: TestServices, date = '2027-03-01') {
  const entries = listStoredRecords(services, foodLogCollection);
  return sortBy(entries, ['createdAt']).filter((entry) => entry.date === date);
}
