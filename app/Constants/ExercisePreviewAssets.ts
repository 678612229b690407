// Written by `npm run generate:previews`. Do not edit.
export const EXERCISE_CLIPS: Record<string, number> = {};

export const EXERCISE_STILLS: Record<string, number> = {};
