import { deburr, uniq } from 'es-toolkit';
import Fuse from 'fuse.js';

import {
  type Equipment,
  EQUIPMENT_LABELS,
  type Exercise,
  MOVEMENT_PATTERN_LABELS,
  type MovementPattern,
  type Muscle,
  MUSCLE_LABELS,
} from '../exercise';

const MAX_TYPO_SCORE = 0.2;

/** Gym shorthand, and the catalog's wording for it. */
const SYNONYMS: [RegExp, string][] = [
  [/\b(db|dumbell)s?\b/, 'dumbbell'],
  [/\bbb\b/, 'barbell'],
  [/\bkb\b/, 'kettlebell'],
  [/\brdls?\b/, 'romanian deadlift'],
  [/\b(ohp|military press)\b/, 'overhead press'],
  [/\bpress ?up/, 'push up'],
  [/\bflies\b/, 'fly'],
];

const MUSCLE_KEYWORDS: Partial<Record<Muscle, string>> = {
  chest: 'pecs',
  back: 'lats',
  shoulders: 'delts',
  biceps: 'arms',
  triceps: 'arms',
  core: 'abs',
  glutes: 'legs',
  quads: 'legs',
  hamstrings: 'legs',
  calves: 'legs',
};

export interface ExerciseFilters {
  muscle?: Muscle;
  equipment?: Equipment;
  pattern?: MovementPattern;
}

/** Returns lowercase words without accents or punctuation, separated by single spaces. */
export function normalizeText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s,./()-]+/g, ' ')
    .trim();
}

/** Removes spaces and a plural suffix: "push ups" becomes "pushup". */
function getStem(term: string): string {
  return term.replaceAll(' ', '').replace(/^(.{3,}?)e?s$/, '$1');
}

/** Whether `term` starts at a word of `text`. It may span words: "pushup" is in "Knee push-up". */
function containsTerm(text: string, term: string): boolean {
  const words = normalizeText(text).split(' ');
  const stem = getStem(term);
  return words.some((_, index) => words.slice(index).join('').startsWith(stem));
}

function getSearchText({ name, muscle, equipment, pattern }: Exercise): string {
  return [
    name,
    MUSCLE_LABELS[muscle],
    MUSCLE_KEYWORDS[muscle],
    EQUIPMENT_LABELS[equipment],
    MOVEMENT_PATTERN_LABELS[pattern],
  ].join(' ');
}

export function filterExercises(
  exercises: readonly Exercise[],
  { muscle, equipment, pattern }: ExerciseFilters,
): Exercise[] {
  return exercises.filter(
    (exercise) =>
      (!muscle || exercise.muscle === muscle) &&
      (!equipment || exercise.equipment === equipment) &&
      (!pattern || exercise.pattern === pattern),
  );
}

/**
 * Returns the exact name, the names that contain `query`, then the exercises that have each of its
 * words in their name, muscle, equipment or pattern. With none, returns similar spellings.
 */
export function searchExercises(exercises: readonly Exercise[], query: string): Exercise[] {
  const phrase = SYNONYMS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    normalizeText(query),
  );
  const terms = phrase.split(' ');

  const nameMatches = exercises.filter(({ name }) => containsTerm(name, phrase));
  const exactMatches = nameMatches.filter(
    ({ name }) => getStem(normalizeText(name)) === getStem(phrase),
  );
  const keywordMatches = exercises.filter((exercise) =>
    terms.every((term) => containsTerm(getSearchText(exercise), term)),
  );
  const matches = uniq([...exactMatches, ...nameMatches, ...keywordMatches]);
  if (matches.length > 0) return matches;

  return new Fuse(exercises, { keys: ['name'], threshold: MAX_TYPO_SCORE, ignoreLocation: true })
    .search(phrase)
    .map(({ item }) => item);
}
