import Decimal from 'decimal.js';

import { parseLimitedNumber, toNumberInput } from '@Utils/numberInput';

import type { WeightUnit } from '../../Preferences/preferences';
import type { Measure } from '../exercise';
import { MAX_REPS, type SessionSet } from '../session';
import { fromKilograms, toKilograms, WEIGHT_DECIMAL_PLACES } from '../weights';
import type { SetField } from './exerciseEdits';

const MAX_WEIGHTS: Record<WeightUnit, number> = { kg: 1000, lb: 2200 };

export type ParsedSetInput =
  { update: Partial<SessionSet>; error?: never } | { update?: never; error: string };

export function parseWeightInput(text: string, unit: WeightUnit): ParsedSetInput {
  if (text.trim() === '') return { update: { weightKg: undefined } };
  const max = MAX_WEIGHTS[unit];
  const message = `Enter a weight from 0 to ${max} ${unit}.`;
  const { value, error } = parseLimitedNumber(text, { min: 0, max, message });
  if (error !== undefined) return { error };
  if (new Decimal(value).decimalPlaces() > WEIGHT_DECIMAL_PLACES) {
    return { error: 'Use up to two decimals, like 61.25.' };
  }
  return { update: { weightKg: toKilograms(value, unit) } };
}

export function parseRepsInput(text: string, measure: Measure): ParsedSetInput {
  const message = `Enter the ${measure}, from 0 to ${MAX_REPS}.`;
  const limits = { min: 0, max: MAX_REPS, isInteger: true, message };
  const { value, error } = parseLimitedNumber(text, limits);
  return error === undefined ? { update: { reps: Number(value) } } : { error };
}

export function toSetInput(
  { reps, weightKg }: SessionSet,
  field: SetField,
  unit: WeightUnit,
): string {
  if (field === 'reps') return toNumberInput(reps);
  return weightKg === undefined ? '' : toNumberInput(fromKilograms(weightKg, unit));
}
