import { round, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { dateSchema, idSchema } from '../fieldSchemas';
import type { VolumeUnit } from '../Preferences/preferences';

export const MAX_WATER_ML = 3000;

export const waterLogSchema = z.object({
  id: idSchema,
  date: dateSchema,
  ml: z.int().min(1).max(MAX_WATER_ML),
  /** Epoch milliseconds. Orders the entries of a day. */
  createdAt: z.int().nonnegative(),
});

export type WaterLog = z.infer<typeof waterLogSchema>;

export const VOLUME_UNITS = {
  ml: { label: 'ml', mlPerUnit: 1, fractionDigits: 0, presets: [250, 500, 750] },
  flOz: { label: 'fl oz', mlPerUnit: 29.5735, fractionDigits: 1, presets: [8, 16, 24] },
} as const;

export function toMilliliters(volume: number, unit: VolumeUnit): number {
  return Math.round(volume * VOLUME_UNITS[unit].mlPerUnit);
}

export function fromMilliliters(ml: number, unit: VolumeUnit): number {
  const { mlPerUnit, fractionDigits } = VOLUME_UNITS[unit];
  return round(ml / mlPerUnit, fractionDigits);
}

/** Converts each entry before adding, so that eight entries of 8 fl oz total 64 and not 64.1. */
export function sumWater(entries: readonly WaterLog[], unit: VolumeUnit): number {
  const total = sumBy(entries, ({ ml }) => fromMilliliters(ml, unit));
  return round(total, VOLUME_UNITS[unit].fractionDigits);
}
