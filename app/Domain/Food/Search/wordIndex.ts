import { calculateWordWeights, type Synonym } from './wordWeights';

/** One name of an item. `boost` is added to the score of every match. */
export type SearchDocument = { text: string; itemIndex: number; boost: number };

/** Parallel arrays: the documents that have a word, and the word's weight in each. */
export type Postings = [documentIndexes: number[], weights: number[]];

/** `itemIndexes` and `boosts` have one value per document. */
export type WordIndex = {
  itemIndexes: number[];
  boosts: number[];
  postings: Map<string, Postings>;
};

export function buildWordIndex(
  documents: readonly SearchDocument[],
  synonyms: readonly Synonym[],
): WordIndex {
  const postings = new Map<string, Postings>();
  documents.forEach(({ text }, documentIndex) => {
    calculateWordWeights(text, synonyms).forEach((weight, word) => {
      const [documentIndexes, weights] = postings.get(word) ?? [[], []];
      documentIndexes.push(documentIndex);
      weights.push(Math.ceil(weight));
      postings.set(word, [documentIndexes, weights]);
    });
  });
  return {
    itemIndexes: documents.map(({ itemIndex }) => itemIndex),
    boosts: documents.map(({ boost }) => boost),
    postings,
  };
}
