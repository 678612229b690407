import { range, sortBy } from 'es-toolkit';
import Fuse from 'fuse.js';

import type { WordIndex } from './wordIndex';

/** `penalty` is subtracted from the score of a query that uses `word`. */
export type Spelling = { word: string; penalty: number };

const EDIT_PENALTY = 40;
const INITIAL_EDIT_PENALTY = 10;
const MIN_LENGTH_FOR_INITIAL_EDIT = 6;
const MAX_LENGTH_DIFFERENCE = 2;
const MAX_SUGGESTION_COUNT = 3;
const FUSE_OPTIONS = { threshold: 0.5, ignoreLocation: true, ignoreFieldNorm: true };

/** Counts insertions, deletions, substitutions and swaps of adjacent letters. */
function countEdits(source: string, target: string): number {
  const rows = [range(target.length + 1)];
  const getCost = (row: number, column: number): number => rows[row]?.[column] ?? Infinity;
  for (let row = 1; row <= source.length; row += 1) {
    const costs = [row];
    rows.push(costs);
    for (let column = 1; column <= target.length; column += 1) {
      const isEqual = source[row - 1] === target[column - 1];
      const isSwap =
        source[row - 1] === target[column - 2] && source[row - 2] === target[column - 1];
      costs.push(
        Math.min(
          getCost(row - 1, column) + 1,
          getCost(row, column - 1) + 1,
          getCost(row - 1, column - 1) + (isEqual ? 0 : 1),
          isSwap ? getCost(row - 2, column - 2) + 1 : Infinity,
        ),
      );
    }
  }
  return getCost(source.length, target.length);
}

/** All mistakes in doubled letters together count as half an edit: "brocolli". */
function measureDistance(typedWord: string, word: string): number {
  const collapseRepeats = (text: string): string => text.replace(/(.)\1+/g, '$1');
  return Math.min(
    countEdits(typedWord, word),
    countEdits(collapseRepeats(typedWord), collapseRepeats(word)) + 0.5,
  );
}

/** Limits Fuse's input to keywords of similar length with the same first letter or remainder. */
function listCandidates(index: WordIndex, typedWord: string): string[] {
  const ending = typedWord.length < MIN_LENGTH_FOR_INITIAL_EDIT ? undefined : typedWord.slice(1);
  return Array.from(index.keywords.keys()).filter(
    (word) =>
      (word[0] === typedWord[0] || (ending && word.endsWith(ending))) &&
      Math.abs(word.length - typedWord.length) <= MAX_LENGTH_DIFFERENCE,
  );
}

/** Returns the keywords of `index` that `typedWord` may be a misspelling of, likeliest first. */
export function suggestSpellings(
  index: WordIndex,
  typedWord: string,
  maxEditCount: number,
): Spelling[] {
  // Fuse also matches inside longer words, so the edit distance decides among its results.
  const spellings = new Fuse(listCandidates(index, typedWord), FUSE_OPTIONS)
    .search(typedWord)
    .map(({ item }) => ({ word: item, distance: measureDistance(typedWord, item) }))
    .filter(({ distance }) => Math.floor(distance) <= maxEditCount)
    .map(({ word, distance }) => ({
      word,
      penalty: distance * EDIT_PENALTY + (word[0] === typedWord[0] ? 0 : INITIAL_EDIT_PENALTY),
    }))
    .filter(({ word, penalty }) => (index.keywords.get(word) ?? 0) >= penalty);
  return sortBy(spellings, ['penalty']).slice(0, MAX_SUGGESTION_COUNT);
}
