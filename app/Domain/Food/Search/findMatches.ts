import type { WordIndex } from './wordIndex';
import { listInflections } from './words';

export type Match = { itemIndex: number; score: number };

const PREFIX_FACTOR = 0.7;

function scoreWord(index: WordIndex, queryWord: string): Map<number, number> {
  const inflections = listInflections(queryWord);
  const scores = new Map<number, number>();
  index.postings.forEach(([documentIndexes, weights], word) => {
    if (!inflections.includes(word) && !word.startsWith(queryWord)) return;
    const factor = inflections.includes(word) ? 1 : PREFIX_FACTOR;
    documentIndexes.forEach((documentIndex, position) => {
      const score = (weights[position] ?? 0) * factor;
      scores.set(documentIndex, Math.max(score, scores.get(documentIndex) ?? 0));
    });
  });
  return scores;
}

/** Returns the documents that have all of `words`, best first. */
export function findMatches(index: WordIndex, words: readonly string[]): Match[] {
  const wordScores = words.map((word) => scoreWord(index, word));
  return [...(wordScores[0]?.keys() ?? [])]
    .filter((documentIndex) => wordScores.every((scores) => scores.has(documentIndex)))
    .map((documentIndex) => ({
      itemIndex: index.itemIndexes[documentIndex] ?? 0,
      score: wordScores.reduce(
        (total, scores) => total + (scores.get(documentIndex) ?? 0),
        index.boosts[documentIndex] ?? 0,
      ),
    }))
    .sort((first, second) => second.score - first.score || first.itemIndex - second.itemIndex);
}
