import { partition, uniqBy } from 'es-toolkit';

import { isMajorQualifier, isQualifier, listSubstitutes } from './qualifiers';
import { listWordsWithPrefix, type WordIndex } from './wordIndex';
import { listInflections } from './words';

export type Match = { itemIndex: number; score: number; hasAllWords: boolean };

type ScoresByDocument = Map<number, number>;

const MAX_MATCH_COUNT = 40;
const PREFIX_FACTOR = 0.5;
const COMPLETE_WORD_PREFIX_FACTOR = 0.1;
const QUALIFIER_PENALTIES = { missingMinor: -30, substituted: -65, missingMajor: -90 };

/** Raises each document's score in `scores` to its weight for any of `words`, times `factor`. */
function collectScores(
  index: WordIndex,
  words: readonly string[],
  factor = 1,
  scores: ScoresByDocument = new Map(),
): ScoresByDocument {
  for (const word of words) {
    const [documentIndexes, weights] = index.postings.get(word) ?? [[], []];
    documentIndexes.forEach((documentIndex, position) => {
      const score = (weights[position] ?? 0) * factor;
      if (score > (scores.get(documentIndex) ?? 0)) scores.set(documentIndex, score);
    });
  }
  return scores;
}

function scoreRequiredWord(index: WordIndex, word: string, wordCount: number): ScoresByDocument {
  // Beside other words a keyword is probably complete: "raw egg" is not "raw eggplant".
  const isComplete = wordCount > 1 && index.keywords.has(word);
  const factor = isComplete ? COMPLETE_WORD_PREFIX_FACTOR : PREFIX_FACTOR;
  const completions = listWordsWithPrefix(index, word);
  const exactScores = collectScores(index, listInflections(word));
  return collectScores(index, completions, factor, exactScores);
}

function createQualifierScorer(index: WordIndex, word: string): (documentIndex: number) => number {
  const { missingMinor, substituted, missingMajor } = QUALIFIER_PENALTIES;
  const exactScores = collectScores(index, listInflections(word));
  const substituteScores = collectScores(index, listSubstitutes(word));
  const missingPenalty = isMajorQualifier(word) ? missingMajor : missingMinor;
  return (documentIndex) =>
    exactScores.get(documentIndex) ??
    (substituteScores.has(documentIndex) ? substituted : missingPenalty);
}

/**
 * Returns the best items with a document that has all of `words`. A document may lack qualifiers,
 * at a penalty, unless every word is one.
 */
export function findMatches(index: WordIndex, words: readonly string[]): Match[] {
  const hasFoodWord = !words.every(isQualifier);
  const [qualifiers, requiredWords] = partition(words, (word) => hasFoodWord && isQualifier(word));
  const qualifierScorers = qualifiers.map((word) => createQualifierScorer(index, word));
  const requiredScores = requiredWords.map((word) => scoreRequiredWord(index, word, words.length));

  const matches: Match[] = [];
  requiredScores[0]?.forEach((_, documentIndex) => {
    let score = index.boosts[documentIndex] ?? 0;
    for (const scores of requiredScores) score += scores.get(documentIndex) ?? -Infinity;
    if (score === -Infinity) return;
    let hasAllWords = true;
    for (const scoreQualifier of qualifierScorers) {
      const qualifierScore = scoreQualifier(documentIndex);
      score += qualifierScore;
      hasAllWords &&= qualifierScore > 0;
    }
    matches.push({ itemIndex: index.itemIndexes[documentIndex] ?? 0, score, hasAllWords });
  });
  matches.sort((first, second) => second.score - first.score || first.itemIndex - second.itemIndex);
  return uniqBy(matches, ({ itemIndex }) => itemIndex).slice(0, MAX_MATCH_COUNT);
}
