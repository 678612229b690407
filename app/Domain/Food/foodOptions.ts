import { orderBy, uniqBy } from 'es-toolkit';

import { type FoodItem, MAX_GRAMS, type Serving } from './foodItem';
import type { FoodLog } from './foodLog';
import { QUICK_ADD_NAME } from './logForms';
import { sumNutrients } from './nutrients';
import { buildDefaultPortion, getAmount, type Portion, resizePortion } from './portion';
import { buildRecipePortion, type Recipe, type SavedMeal } from './recipe';
import { getBundledFood } from './searchBundledFoods';

/** Anything that can be chosen from a list and logged. */
export interface FoodOption {
  id: string;
  kind: 'food' | 'meal' | 'recipe';
  /** Includes the brand. */
  name: string;
  /** The amount that one tap logs. For a meal, the total of `mealItems`. */
  portion: Portion;
  servings: Serving[];
  mealItems?: Portion[];
}

export type OptionsById = ReadonlyMap<string, FoodOption>;

export function getOptionId({ foodId, recipeId, name }: Portion): string {
  return foodId ?? recipeId ?? `name:${name.toLowerCase()}`;
}

export function buildFoodOption(food: FoodItem): FoodOption {
  const { id, name, brand, servings } = food;
  const fullName = brand === undefined ? name : `${name} (${brand})`;
  return { id, kind: 'food', name: fullName, portion: buildDefaultPortion(food), servings };
}

export function findBundledOption(optionId: string): FoodOption | undefined {
  const food = getBundledFood(optionId);
  return food && buildFoodOption(food);
}

/** Returns the servings of the portion's food or recipe. Loads the food table unless it is saved. */
export function listServings(portion: Portion, savedOptions: OptionsById): Serving[] {
  const optionId = getOptionId(portion);
  return (savedOptions.get(optionId) ?? getBundledFood(optionId))?.servings ?? [];
}

function buildPortionOption(portion: Portion): FoodOption {
  const { name, recipeId, serving } = portion;
  const kind = recipeId === undefined ? 'food' : 'recipe';
  return { id: getOptionId(portion), kind, name, portion, servings: serving ? [serving] : [] };
}

function buildMealOption({ id, name, items }: SavedMeal): FoodOption {
  const portion = { name, nutrients: sumNutrients(items) };
  return { id, kind: 'meal', name, portion, servings: [], mealItems: items };
}

/** Returns the same amount of the food or recipe as it is saved now, if it still is. */
export function refreshPortion(portion: Portion, savedOptions: OptionsById): Portion {
  const source = savedOptions.get(getOptionId(portion));
  if (!source) return portion;
  const serving = source.servings.find(({ label }) => label === portion.serving?.label);
  const refreshed = resizePortion(source.portion, getAmount(portion), serving ?? portion.serving);
  return (refreshed.grams ?? 0) <= MAX_GRAMS ? refreshed : source.portion;
}

/** Recipes can contain custom foods, and meals can contain both, so they are built in that order. */
export function buildSavedOptions(saved: {
  customFoods: readonly FoodItem[];
  recipes: readonly Recipe[];
  meals: readonly SavedMeal[];
}): OptionsById {
  const options = new Map<string, FoodOption>();
  const refreshItems = <Dish extends SavedMeal>(dish: Dish): Dish => ({
    ...dish,
    items: dish.items.map((item) => refreshPortion(item, options)),
  });

  for (const food of saved.customFoods) options.set(food.id, buildFoodOption(food));
  for (const recipe of saved.recipes) {
    options.set(recipe.id, buildPortionOption(buildRecipePortion(refreshItems(recipe))));
  }
  for (const meal of saved.meals) options.set(meal.id, buildMealOption(refreshItems(meal)));
  return options;
}

/** Returns each food of `entries` once, at its last amount, most recently logged first. */
export function listRecentOptions(
  entries: readonly FoodLog[],
  savedOptions: OptionsById,
): FoodOption[] {
  const namedEntries = entries.filter(({ name }) => name !== QUICK_ADD_NAME);
  return uniqBy(orderBy(namedEntries, ['createdAt'], ['desc']), getOptionId).map((entry) => ({
    ...(savedOptions.get(getOptionId(entry)) ?? buildPortionOption(entry)),
    portion: refreshPortion(entry, savedOptions),
  }));
}
