import { at, once, uniq } from 'es-toolkit';

import type { BundledFood } from './foodItem';
import { findMatches } from './Search/findMatches';
import { loadFoodIndex, loadFoodRows, loadSynonyms, toBundledFood } from './Search/foodTable';
import { buildWordIndex, type WordIndex } from './Search/wordIndex';
import { isStopWord, splitWords } from './Search/words';

const MAX_RESULT_COUNT = 40;

type NamedItem = { id: string; name: string };

export type FoodSearchResult<Item> = {
  ownMatches: Item[];
  /** Excludes the ids in `ownMatches`. */
  bundledMatches: BundledFood[];
  /** Set if the matches are for a corrected spelling of the query. */
  correctedQuery?: string;
};

const loadRowsById = once(() => new Map(loadFoodRows().map((row) => [row[0], row])));

export function getBundledFood(id: string): BundledFood | undefined {
  const row = loadRowsById().get(id);
  return row && toBundledFood(row);
}

/** Searches `ownItems` and the bundled table. Pass the same `ownItems` array between keystrokes. */
export function searchFoods<Item extends NamedItem>({
  query,
  ownItems,
}: {
  query: string;
  ownItems: readonly Item[];
}): FoodSearchResult<Item> {
  const words = splitWords(query).filter((word) => !isStopWord(word));
  const findItemIndexes = (index: WordIndex): number[] =>
    uniq(findMatches(index, words).map(({ itemIndex }) => itemIndex)).slice(0, MAX_RESULT_COUNT);
  const ownDocuments = ownItems.map(({ name }, itemIndex) => ({ text: name, itemIndex, boost: 0 }));
  const ownMatches = at(ownItems, findItemIndexes(buildWordIndex(ownDocuments, loadSynonyms())));
  const bundledMatches = at(loadFoodRows(), findItemIndexes(loadFoodIndex()))
    .map(toBundledFood)
    .filter((food) => !ownMatches.some(({ id }) => id === food.id));
  return { ownMatches, bundledMatches };
}

/** Returns the bundled foods that match `query`, best first. */
export function searchBundledFoods(query: string): BundledFood[] {
  return searchFoods({ query, ownItems: [] }).bundledMatches;
}
