import { cartesianProduct, range, sumBy, uniq } from 'es-toolkit';

import { isQualifier } from './qualifiers';
import { type Spelling, suggestSpellings } from './spelling';
import type { WordIndex } from './wordIndex';
import { listInflections } from './words';

/** One way to read a query. `penalty` is subtracted from the score of its best match. */
export type QueryVariant = { words: string[]; penalty: number; isCorrected?: boolean };

// Above the penalty of one edit, so that "pieapple" is not "apple pie".
const SPLIT_PENALTY = 45;
const MIN_PART_LENGTH = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_CORRECTED_WORD_COUNT = 3;

export function isIndexed(indexes: readonly WordIndex[], word: string): boolean {
  return indexes.some(({ postings }) => listInflections(word).some((form) => postings.has(form)));
}

/** Reads "water melon" as "watermelon". */
export function listJoinedVariants(indexes: readonly WordIndex[], words: string[]): QueryVariant[] {
  return words.slice(1).flatMap((nextWord, position) => {
    const joinedWord = `${words[position]}${nextWord}`;
    const variantWords = [...words.slice(0, position), joinedWord, ...words.slice(position + 2)];
    return isIndexed(indexes, joinedWord) ? [{ words: variantWords, penalty: 0 }] : [];
  });
}

/** Reads "peanutbutter" as "peanut butter". */
export function listSplitVariants(indexes: readonly WordIndex[], words: string[]): QueryVariant[] {
  return words
    .filter((word) => !isIndexed(indexes, word))
    .flatMap((unknownWord) =>
      range(MIN_PART_LENGTH, unknownWord.length - MIN_PART_LENGTH + 1)
        .map((length) => [unknownWord.slice(0, length), unknownWord.slice(length)])
        .filter((parts) => parts.every((part) => isIndexed(indexes, part)))
        .map((parts) => ({
          words: words.flatMap((word) => (word === unknownWord ? parts : word)),
          penalty: SPLIT_PENALTY,
        })),
    );
}

/** The other words of a query confirm a correction, so they allow one in a shorter word. */
function getMaxEditCount(word: string, wordCount: number): number {
  if (word.length >= MIN_LENGTH_FOR_TWO_EDITS) return 2;
  const minLength = wordCount > 1 ? 3 : 4;
  return word.length >= minLength ? 1 : 0;
}

/** Reads "chiken" as "chicken". Keywords and qualifiers are never corrected. */
export function listCorrectedVariants(
  indexes: readonly WordIndex[],
  words: string[],
): QueryVariant[] {
  const isCorrectable = (word: string): boolean =>
    !isQualifier(word) && !indexes.some(({ keywords }) => keywords.has(word));
  if (words.filter(isCorrectable).length > MAX_CORRECTED_WORD_COUNT) return [];

  const listCorrections = (word: string): Spelling[] =>
    isCorrectable(word)
      ? indexes.flatMap((index) =>
          suggestSpellings(index, word, getMaxEditCount(word, words.length)),
        )
      : [];
  return cartesianProduct(...words.map((word) => [{ word, penalty: 0 }, ...listCorrections(word)]))
    .map((spellings) => ({
      words: uniq(spellings.map(({ word }) => word)),
      penalty: sumBy(spellings, ({ penalty }) => penalty),
      isCorrected: true,
    }))
    .filter(({ penalty }) => penalty > 0);
}
