import type { TimeSpan } from '@Utils/intervals';

import type { ShiftKind } from './shift';

export interface Rotation {
  name: string;
  /** A null kind is a day off. */
  kinds: (ShiftKind | null)[];
  times: Record<ShiftKind, TimeSpan>;
}

const EIGHT_HOUR_TIMES = {
  day: { start: '06:00', end: '14:00' },
  evening: { start: '14:00', end: '22:00' },
  night: { start: '22:00', end: '06:00' },
};
const TWELVE_HOUR_TIMES = {
  ...EIGHT_HOUR_TIMES,
  day: { start: '07:00', end: '19:00' },
  night: { start: '19:00', end: '07:00' },
};
const FULL_DAY_TIMES = { ...EIGHT_HOUR_TIMES, day: { start: '07:00', end: '07:00' } };

const KINDS_BY_LETTER: Record<string, ShiftKind> = { D: 'day', E: 'evening', N: 'night' };

function defineRotation(name: string, sequence: string, times: Rotation['times']): Rotation {
  const letters = [...sequence.replaceAll(' ', '')];
  return { name, times, kinds: letters.map((letter) => KINDS_BY_LETTER[letter] ?? null) };
}

export const BUILT_IN_ROTATIONS = [
  defineRotation('4 on, 4 off', 'DDDDOOOO', TWELVE_HOUR_TIMES),
  defineRotation('2 days, 2 nights, 4 off', 'DDNNOOOO', TWELVE_HOUR_TIMES),
  defineRotation('Pitman (2-2-3)', 'DDOODDD OODDOOO', TWELVE_HOUR_TIMES),
  defineRotation('Rotating Pitman', 'DDOODDD OODDOOO NNOONNN OONNOOO', TWELVE_HOUR_TIMES),
  defineRotation('DuPont', 'NNNNOOO DDDONNN OOODDDD OOOOOOO', TWELVE_HOUR_TIMES),
  defineRotation('Continental', 'DDEEENN OODDDEE NNOOODD EENNNOO', EIGHT_HOUR_TIMES),
  defineRotation('24/48', 'DOO', FULL_DAY_TIMES),
  defineRotation('48/96', 'DDOOOO', FULL_DAY_TIMES),
  defineRotation('Kelly', 'DODODOOOO', FULL_DAY_TIMES),
];

/** The starting point for a user's own pattern. */
export const CUSTOM_ROTATION = defineRotation('My pattern', 'DDDDDOO', EIGHT_HOUR_TIMES);
