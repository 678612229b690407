import { once } from 'es-toolkit';

import type { BundledFood } from '../foodItem';
import type { WordIndex } from './wordIndex';
import type { Synonym } from './wordWeights';

/** Nutrients are per 100 g. `name` is absent if it equals `sourceName`. */
export type FoodRow = [
  id: string,
  sourceName: string,
  kcal: number,
  protein: number,
  carbs: number,
  fat: number,
  servings: [label: string, grams: number][],
  name?: string,
];

export const loadFoodRows = (): FoodRow[] => require('@Assets/Data/foods.json');

export const loadSynonyms = (): Synonym[] => require('@Assets/Data/foodSynonyms.json');

export const loadFoodIndex = once((): WordIndex => {
  const [itemIndexes, boosts, keywords, ...postings] = require('@Assets/Data/foodIndex.json');
  return { itemIndexes, boosts, keywords: new Map(keywords), postings: new Map(postings) };
});

export function toBundledFood(row: FoodRow): BundledFood {
  const [id, sourceName, kcal, protein, carbs, fat, servings, name = sourceName] = row;
  return {
    id,
    name,
    sourceName,
    per100g: { kcal, protein, carbs, fat },
    servings: servings.map(([label, grams]) => ({ label, grams })),
  };
}
