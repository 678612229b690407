import { cartesianProduct, maxBy, range, sumBy } from 'es-toolkit';

import { findMatches, type Match } from './findMatches';
import { parseQuery } from './parseQuery';
import { isQualifier } from './qualifiers';
import { suggestSpellings } from './spelling';
import type { WordIndex } from './wordIndex';
import { listInflections } from './words';

/** One way to read a query. `penalty` is positive if it corrects a spelling. */
type QueryVariant = { words: string[]; penalty: number };

type VariantResult = {
  words: string[];
  isCorrected: boolean;
  matchesByIndex: Match[][];
  score: number;
};

// A prefix or a split word whose best match scores less may be a misspelling.
const CONFIDENT_SCORE = 50;
const MIN_PART_LENGTH = 3;
const MAX_CORRECTED_WORD_COUNT = 3;

function isIndexed(indexes: readonly WordIndex[], word: string): boolean {
  return indexes.some(({ postings }) => listInflections(word).some((form) => postings.has(form)));
}

/** Joins "water melon" and splits "peanutbutter". */
function listSpacingVariants(indexes: readonly WordIndex[], words: string[]): QueryVariant[] {
  return words.flatMap((word, position) => {
    const splitPoints = isIndexed(indexes, word)
      ? []
      : range(MIN_PART_LENGTH, word.length - MIN_PART_LENGTH + 1);
    const replacements = splitPoints.map((point) => ({
      parts: [word.slice(0, point), word.slice(point)],
      wordCount: 1,
    }));
    const nextWord = words[position + 1];
    if (nextWord) replacements.push({ parts: [word + nextWord], wordCount: 2 });

    return replacements
      .filter(({ parts }) => parts.every((part) => isIndexed(indexes, part)))
      .map(({ parts, wordCount }) => ({
        words: [...words.slice(0, position), ...parts, ...words.slice(position + wordCount)],
        penalty: 0,
      }));
  });
}

function listSpellingVariants(indexes: readonly WordIndex[], words: string[]): QueryVariant[] {
  const suspectWords = words.filter(
    (word) => !isQualifier(word) && !indexes.some(({ keywords }) => keywords.has(word)),
  );
  if (suspectWords.length > MAX_CORRECTED_WORD_COUNT) return [];

  const spellingsPerWord = words.map((word) => [
    { word, penalty: 0 },
    ...indexes.flatMap((index) =>
      suspectWords.includes(word) ? suggestSpellings(index, word) : [],
    ),
  ]);
  return cartesianProduct(...spellingsPerWord)
    .map((spellings) => ({
      words: spellings.map(({ word }) => word),
      penalty: sumBy(spellings, ({ penalty }) => penalty),
    }))
    .filter(({ penalty }) => penalty > 0);
}

/** Returns one list of matches per index, for the variant of `query` with the best match. */
export function searchIndexes(indexes: readonly WordIndex[], query: string): VariantResult {
  const searchVariant = ({ words, penalty }: QueryVariant): VariantResult => {
    const matchesByIndex = indexes.map((index) => findMatches(index, words));
    const score = Math.max(...matchesByIndex.map(([best]) => best?.score ?? -Infinity)) - penalty;
    return { words, isCorrected: penalty > 0, matchesByIndex, score };
  };
  const selectBest = (current: VariantResult, variants: QueryVariant[]): VariantResult =>
    maxBy([current, ...variants.map(searchVariant)], ({ score }) => score);

  const words = parseQuery(query);
  const result = selectBest(
    searchVariant({ words, penalty: 0 }),
    listSpacingVariants(indexes, words),
  );
  // Any match of known words stands, so that "toffee" never becomes "coffee".
  const isFinal = words.every((word) => isIndexed(indexes, word))
    ? result.score > -Infinity
    : result.score >= CONFIDENT_SCORE;
  return isFinal ? result : selectBest(result, listSpellingVariants(indexes, words));
}
