import { sum } from 'es-toolkit';

import { isStopWord, listInflections, splitWords } from './words';

/** A name that has all of `words` is also found by `alternativeWords`. */
export type Synonym = [words: string[], alternativeWords: string[]];

const TOTAL_WEIGHT = 100;
const NOTE_WEIGHT = 1;

// USDA descriptions run from general to specific: "Rice, brown, long-grain, cooked".
const SEGMENT_WEIGHTS = [1, 0.8, 0.4];
const DETAIL_WEIGHT = 0.15;

const PARENTHESES = /\([^)]*\)/g;
const PLAIN_SEGMENT = /^ ?(raw|cooked|fresh|plain)$/;

function addSynonyms(weights: Map<string, number>, synonyms: readonly Synonym[]): void {
  const inflectedWeights = new Map(
    [...weights].flatMap(([word, weight]) => listInflections(word).map((form) => [form, weight])),
  );
  for (const [words, alternativeWords] of synonyms) {
    if (!words.every((word) => inflectedWeights.has(word))) continue;
    const phraseWeight = sum(words.map((word) => inflectedWeights.get(word) ?? 0));
    for (const word of alternativeWords) {
      if (!weights.has(word)) weights.set(word, phraseWeight / alternativeWords.length);
    }
  }
}

/** Returns each word's share of `name`. The words outside parentheses add up to 100. */
export function calculateWordWeights(
  name: string,
  synonyms: readonly Synonym[],
): Map<string, number> {
  const weights = new Map<string, number>();
  const addWords = (text: string, weight: number): void => {
    for (const word of splitWords(text)) {
      if (!isStopWord(word) && !weights.has(word)) weights.set(word, weight);
    }
  };

  const segments = name.replace(PARENTHESES, '').split(',');
  segments.forEach((segment, index) => {
    const weight = PLAIN_SEGMENT.test(segment) ? undefined : SEGMENT_WEIGHTS[index];
    addWords(segment, weight ?? DETAIL_WEIGHT);
  });
  const scale = TOTAL_WEIGHT / Math.max(1, sum([...weights.values()]));
  weights.forEach((weight, word) => weights.set(word, weight * scale));
  name.match(PARENTHESES)?.forEach((note) => addWords(note, NOTE_WEIGHT));
  addSynonyms(weights, synonyms);
  return weights;
}
