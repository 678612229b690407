import type { WeightUnit } from '../../Preferences/preferences';
import type { Equipment, Exercise } from '../exercise';

/** The weights that can be loaded: multiples of `step` from `min` on, in the user's unit. */
export interface LoadGrid {
  step: number;
  min: number;
}

/** The usual step comes first, then the steps of other common sets of weights. */
const LOAD_STEPS: Partial<Record<Equipment, Record<WeightUnit, [number, ...number[]]>>> = {
  barbell: { kg: [2.5], lb: [5] },
  dumbbells: { kg: [2, 2.5, 1], lb: [5, 2.5] },
  kettlebell: { kg: [4, 2], lb: [5] },
  machines: { kg: [2.5], lb: [5] },
};

/** For weight added to a bodyweight or band exercise. */
const PLATE_STEPS: Record<WeightUnit, [number]> = { kg: [2.5], lb: [5] };

const EMPTY_BAR_WEIGHTS: Record<WeightUnit, number> = { kg: 20, lb: 45 };

export function isLoadable({ equipment }: Exercise): boolean {
  return equipment in LOAD_STEPS;
}

/** Picks the step that fits all `loggedWeights`, so that 12.5 kg dumbbells lead to 15 and not 14. */
export function getLoadGrid(
  equipment: Equipment,
  unit: WeightUnit,
  loggedWeights: readonly number[],
): LoadGrid {
  const steps = (LOAD_STEPS[equipment] ?? PLATE_STEPS)[unit];
  const step =
    steps.find((candidate) => loggedWeights.every((weight) => weight % candidate === 0)) ??
    steps[0];
  return { step, min: equipment === 'barbell' ? EMPTY_BAR_WEIGHTS[unit] : step };
}

/** Returns the heaviest loadable weight up to `weight`, or the lightest one if there is none. */
export function roundDownToGrid(weight: number, { step, min }: LoadGrid): number {
  return Math.max(Math.floor(weight / step) * step, min);
}

export function getNextLoad(weight: number, { step }: LoadGrid): number {
  return (Math.floor(weight / step) + 1) * step;
}
