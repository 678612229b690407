import { calculateWordWeights, type Synonym } from './wordWeights';

/** One name of an item. `boost` is added to the score of every match. */
export type SearchDocument = { text: string; itemIndex: number; boost: number };

/** Parallel arrays: the documents that have a word, and the word's weight in each. */
type Postings = [documentIndexes: number[], weights: number[]];

export type WordIndex = {
  /** By document index. */
  itemIndexes: number[];
  /** By document index. */
  boosts: number[];
  postings: Map<string, Postings>;
  /** The words that are a main part of some name, each with its best score. */
  keywords: Map<string, number>;
};

const MIN_KEYWORD_SCORE = 40;

// A shorter prefix would match a detail of most USDA descriptions.
const MIN_DETAIL_PREFIX_LENGTH = 3;

export function buildWordIndex(
  documents: readonly SearchDocument[],
  synonyms: readonly Synonym[],
): WordIndex {
  const postings = new Map<string, Postings>();
  const keywords = new Map<string, number>();
  documents.forEach(({ text, boost }, documentIndex) => {
    calculateWordWeights(text, synonyms).forEach((exactWeight, word) => {
      const weight = Math.ceil(exactWeight);
      const [documentIndexes, weights] = postings.get(word) ?? [[], []];
      documentIndexes.push(documentIndex);
      weights.push(weight);
      postings.set(word, [documentIndexes, weights]);
      const score = weight + boost;
      if (score >= (keywords.get(word) ?? MIN_KEYWORD_SCORE)) keywords.set(word, score);
    });
  });
  return {
    itemIndexes: documents.map(({ itemIndex }) => itemIndex),
    boosts: documents.map(({ boost }) => boost),
    postings,
    keywords,
  };
}

export function listWordsWithPrefix({ postings, keywords }: WordIndex, prefix: string): string[] {
  const vocabulary = prefix.length < MIN_DETAIL_PREFIX_LENGTH ? keywords : postings;
  return Array.from(vocabulary.keys()).filter((word) => word.startsWith(prefix) && word !== prefix);
}
