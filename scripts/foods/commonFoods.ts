import { round, sumBy, uniqBy } from 'es-toolkit';

import type { BundledFood, Nutrients } from '@Domain/Food/foodItem';

import { dishRows, stapleRows } from './curatedTables';

export type CommonFood = BundledFood & { aliases: string[] };

type FoodsByNdbNumber = ReadonlyMap<string, BundledFood>;

/** Splits "Salmon (cooked)" into the title "Salmon" and the note "cooked". */
export function splitNote(name: string): { title: string; note: string } {
  const [title = '', note = ''] = name.split(/ \(|\)/);
  return { title, note };
}

export function buildStaples(usdaFoods: FoodsByNdbNumber): CommonFood[] {
  return stapleRows.map(({ ndbNumber, name, servings, aliases }) => {
    const food = usdaFoods.get(ndbNumber);
    if (!food) throw new Error(`Staple "${name}" has the unknown ndbNumber ${ndbNumber}`);
    const labeledServings = uniqBy([...servings, ...food.servings], ({ label }) => label);
    return {
      ...food,
      name,
      aliases,
      servings: uniqBy(labeledServings, ({ grams }) => Math.round(grams)),
    };
  });
}

/** An ingredient is an NDB number, or the title or an alias of the first staple that has it. */
export function buildDishes(usdaFoods: FoodsByNdbNumber, staples: CommonFood[]): CommonFood[] {
  const getIngredient = (label: string): BundledFood => {
    const food =
      usdaFoods.get(label) ??
      staples.find(({ name, aliases }) =>
        [splitNote(name).title.toLowerCase(), ...aliases].includes(label),
      );
    if (!food) throw new Error(`Ingredient "${label}" is neither an NDB number nor a staple`);
    return food;
  };

  return dishRows.map(({ key, name, servingLabel, ingredients, aliases }) => {
    const totalGrams = sumBy(ingredients, ({ grams }) => grams);
    const averageNutrient = (nutrient: keyof Nutrients): number =>
      sumBy(ingredients, ({ label, grams }) => getIngredient(label).per100g[nutrient] * grams) /
      totalGrams;
    return {
      id: `dish:${key}`,
      name,
      sourceName: name,
      aliases,
      per100g: {
        kcal: round(averageNutrient('kcal')),
        protein: round(averageNutrient('protein'), 1),
        carbs: round(averageNutrient('carbs'), 1),
        fat: round(averageNutrient('fat'), 1),
      },
      servings: [{ label: servingLabel, grams: totalGrams }],
    };
  });
}
