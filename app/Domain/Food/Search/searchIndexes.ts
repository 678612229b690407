import { maxBy } from 'es-toolkit';

import { findMatches, type Match } from './findMatches';
import { parseQuery } from './parseQuery';
import {
  isIndexed,
  listCorrectedVariants,
  listJoinedVariants,
  listSplitVariants,
  type QueryVariant,
} from './queryVariants';
import type { WordIndex } from './wordIndex';

type VariantResult = QueryVariant & { matchesByIndex: Match[][]; score: number };

// A partial word whose best match scores less may be a misspelling instead.
const MIN_PREFIX_MATCH_SCORE = 50;

/** Returns one list of matches per index, for the variant of `query` with the best match. */
export function searchIndexes(indexes: readonly WordIndex[], query: string): VariantResult {
  const searchVariant = (variant: QueryVariant): VariantResult => {
    const matchesByIndex = indexes.map((index) => findMatches(index, variant.words));
    const bestScore = Math.max(...matchesByIndex.map(([best]) => best?.score ?? -Infinity));
    return { ...variant, matchesByIndex, score: bestScore - variant.penalty };
  };
  const selectBestResult = (current: VariantResult, variants: QueryVariant[]): VariantResult =>
    maxBy([current, ...variants.map(searchVariant)], ({ score }) => score);

  const words = parseQuery(query);
  const result = selectBestResult(
    searchVariant({ words, penalty: 0 }),
    listJoinedVariants(indexes, words),
  );
  // Any match of indexed words is accepted, so that "toffee" never becomes "coffee".
  const isAccepted = words.every((word) => isIndexed(indexes, word))
    ? result.score > -Infinity
    : result.score >= MIN_PREFIX_MATCH_SCORE;
  if (isAccepted) return result;

  return selectBestResult(result, [
    ...listSplitVariants(indexes, words),
    ...listCorrectedVariants(indexes, words),
  ]);
}
