import { z } from 'zod';

import { createNumberField } from '@Utils/numberInput';

import type { VolumeUnit } from '../Preferences/preferences';
import { fromMilliliters, MAX_WATER_ML, toMilliliters, VOLUME_UNITS } from './water';

/** A form field that is typed in `unit` and yields whole milliliters. */
export function createVolumeField(unit: VolumeUnit, maxMl: number): z.ZodType<number, string> {
  const { label, fractionDigits } = VOLUME_UNITS[unit];
  const min = 1 / 10 ** fractionDigits;
  const max = fromMilliliters(maxMl, unit);
  return createNumberField({ min, max, message: `Enter ${min} to ${max} ${label}.` }).transform(
    (volume) => toMilliliters(volume, unit),
  );
}

export function createWaterFormSchema(
  unit: VolumeUnit,
): z.ZodType<{ ml: number }, { volume: string }> {
  return z
    .object({ volume: createVolumeField(unit, MAX_WATER_ML) })
    .transform(({ volume }) => ({ ml: volume }));
}
