import { range } from 'es-toolkit';

import { buildWaterLog } from '@Tests/support/foodFactories';

import { fromMilliliters, sumWater, toMilliliters } from './water';

test('every tenth of a fluid ounce reads back as entered', () => {
  const changedVolumes = range(1, 1015)
    .map((tenths) => tenths / 10)
    .filter((volume) => fromMilliliters(toMilliliters(volume, 'flOz'), 'flOz') !== volume);

  expect(changedVolumes).toEqual([]);
});

test('eight entries of 8 fl oz total 64', () => {
  const entries = range(8).map(() => buildWaterLog({ ml: toMilliliters(8, 'flOz') }));

  expect(sumWater(entries, 'flOz')).toBe(64);
});
