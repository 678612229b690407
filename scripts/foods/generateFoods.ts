/** Writes the bundled food table, its search index and the synonyms to assets/Data. */
import { writeFileSync } from 'node:fs';

import type { BundledFood } from '@Domain/Food/foodItem';
import type { FoodRow } from '@Domain/Food/Search/foodTable';
import { buildWordIndex } from '@Domain/Food/Search/wordIndex';

import { readUsdaFoods } from './usdaFoods';

function toFoodRow({ id, sourceName, per100g, servings }: BundledFood): FoodRow {
  const { kcal, protein, carbs, fat } = per100g;
  return [
    id,
    sourceName,
    kcal,
    protein,
    carbs,
    fat,
    servings.map(({ label, grams }) => [label, grams]),
  ];
}

const foods = readUsdaFoods();
const documents = foods.map(({ name }, itemIndex) => ({ text: name, itemIndex, boost: 0 }));
const index = buildWordIndex(documents, []);

writeFileSync('assets/Data/foods.json', JSON.stringify(foods.map(toFoodRow)));
writeFileSync(
  'assets/Data/foodIndex.json',
  JSON.stringify({ ...index, postings: [...index.postings] }),
);
writeFileSync('assets/Data/foodSynonyms.json', '[]');
