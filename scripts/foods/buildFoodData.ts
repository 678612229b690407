import { differenceBy } from 'es-toolkit';

import { type BundledFood, foodItemSchema } from '@Domain/Food/foodItem';
import type { FoodRow } from '@Domain/Food/Search/foodTable';
import { buildWordIndex } from '@Domain/Food/Search/wordIndex';
import { splitWords } from '@Domain/Food/Search/words';
import type { Synonym } from '@Domain/Food/Search/wordWeights';

import { buildDishes, buildStaples } from './commonFoods';
import { synonymRows } from './curatedTables';
import { buildUsdaDocument, listDishDocuments, listStapleDocuments } from './searchDocuments';
import { readUsdaFoods } from './usdaFoods';

function toFoodRow(food: BundledFood): FoodRow {
  const { id, name, per100g, servings } = foodItemSchema.parse(food);
  const { kcal, protein, carbs, fat } = per100g;
  const servingPairs = servings.map(({ label, grams }): [string, number] => [label, grams]);
  const row = [id, food.sourceName, kcal, protein, carbs, fat, servingPairs] as const;
  return name === food.sourceName ? [...row] : [...row, name];
}

/** Writes one element a line, so that a diff shows the rows that changed. */
function formatJsonArray(elements: readonly unknown[]): string {
  return `[\n${elements.map((element) => JSON.stringify(element)).join(',\n')}\n]\n`;
}

/** Returns the text of each file in assets/Data, by file name. */
export function buildFoodData(): Record<string, string> {
  const usdaFoods = readUsdaFoods();
  const staples = buildStaples(usdaFoods);
  const dishes = buildDishes(usdaFoods, staples);
  const otherFoods = differenceBy([...usdaFoods.values()], staples, ({ id }) => id);
  const synonyms = synonymRows.flatMap(({ phrase, alternatives }) =>
    alternatives.map((alternative): Synonym => [splitWords(phrase), splitWords(alternative)]),
  );

  // Search breaks ties by this order.
  const entries = [
    ...staples.map((food, index) => ({ food, documents: listStapleDocuments(food, index) })),
    ...dishes.map((food) => ({ food, documents: listDishDocuments(food) })),
    ...otherFoods.map((food) => ({ food, documents: [buildUsdaDocument(food)] })),
  ];
  const { itemIndexes, boosts, keywords, postings } = buildWordIndex(
    entries.flatMap(({ documents }, itemIndex) =>
      documents.map((document) => ({ ...document, itemIndex })),
    ),
    synonyms,
  );

  return {
    'foods.json': formatJsonArray(entries.map(({ food }) => toFoodRow(food))),
    'foodIndex.json': formatJsonArray([itemIndexes, boosts, [...keywords], ...postings]),
    'foodSynonyms.json': formatJsonArray(synonyms),
  };
}
