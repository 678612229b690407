import { at, differenceBy, intersectionBy, once, partition, union } from 'es-toolkit';

import type { BundledFood } from './foodItem';
import type { Match } from './Search/findMatches';
import { loadFoodIndex, loadFoodRows, loadSynonyms, toBundledFood } from './Search/foodTable';
import { searchIndexes } from './Search/searchIndexes';
import { buildWordIndex, type WordIndex } from './Search/wordIndex';

type OwnItem = { id: string; name: string; brand?: string };

export type FoodSearchResult<Item> = {
  ownMatches: Item[];
  /** Excludes the ids in `ownMatches`. */
  bundledMatches: BundledFood[];
  /** Set if the matches are for a corrected spelling of the query. */
  correctedQuery?: string;
};

// High enough that every word of an own item is a keyword.
const OWN_ITEM_BOOST = 50;

const loadRowsById = once(() => new Map(loadFoodRows().map((row) => [row[0], row])));

export function getBundledFood(id: string): BundledFood | undefined {
  const row = loadRowsById().get(id);
  return row && toBundledFood(row);
}

const ownIndexCache = new WeakMap<readonly OwnItem[], WordIndex>();

function getOwnIndex(ownItems: readonly OwnItem[]): WordIndex {
  const cachedIndex = ownIndexCache.get(ownItems);
  if (cachedIndex) return cachedIndex;

  const documents = ownItems.map(({ name, brand = '' }, itemIndex) => ({
    text: `${name} (${brand})`,
    itemIndex,
    boost: OWN_ITEM_BOOST,
  }));
  const index = buildWordIndex(documents, loadSynonyms());
  ownIndexCache.set(ownItems, index);
  return index;
}

function getMatchedItems<Item>(items: readonly Item[], matches: Match[]): Item[] {
  const itemIndexes = matches.map(({ itemIndex }) => itemIndex);
  return at(items, itemIndexes);
}

/** Scores ignore word order, so this separates "chocolate milk" from "milk chocolate". */
function prioritizePhrase(foods: BundledFood[], words: string[]): BundledFood[] {
  if (words.length < 2) return foods;
  return partition(foods, ({ name }) => name.toLowerCase() === words.join(' ')).flat();
}

/** Searches `ownItems` and the bundled table. Pass the same `ownItems` array between keystrokes. */
export function searchFoods<Item extends OwnItem>({
  query,
  ownItems,
}: {
  query: string;
  ownItems: readonly Item[];
}): FoodSearchResult<Item> {
  if (query.trim() === '') return { ownMatches: [], bundledMatches: [] };

  const indexes = [getOwnIndex(ownItems), loadFoodIndex()];
  const { words, isCorrected, matchesByIndex } = searchIndexes(indexes, query);
  const [itemMatches = [], rowMatches = []] = matchesByIndex;
  const foods = getMatchedItems(loadFoodRows(), rowMatches).map(toBundledFood);

  // A recent "Almond milk" must not outrank the table's exact match for "whole milk".
  const nameMatches = itemMatches.filter(
    ({ hasAllWords }) => hasAllWords || !rowMatches[0]?.hasAllWords,
  );
  // A recent bundled food also matches through its aliases.
  const ownMatches = union(
    getMatchedItems(ownItems, nameMatches),
    intersectionBy(ownItems, foods, ({ id }) => id),
  );
  return {
    ownMatches,
    bundledMatches: differenceBy(prioritizePhrase(foods, words), ownMatches, ({ id }) => id),
    correctedQuery: isCorrected ? words.join(' ') : undefined,
  };
}

/** Returns the bundled foods that match `query`, best first. */
export function searchBundledFoods(query: string): BundledFood[] {
  return searchFoods({ query, ownItems: [] }).bundledMatches;
}
