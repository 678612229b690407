import type { SearchDocument } from '@Domain/Food/Search/wordIndex';

import { type CommonFood, splitNote } from './commonFoods';
import type { UsdaFood } from './usdaFoods';

type FoodDocument = Omit<SearchDocument, 'itemIndex'>;

const BOOSTS = {
  topStaple: 34,
  staple: 30,
  dish: 20,
  stapleDescription: 10,
  branded: -15,
  specialty: -70,
  alias: -3,
};

// staples.csv starts with the most common foods.
const TOP_STAPLE_COUNT = 60;

// Baby foods, and American Indian and Alaska Native foods.
const SPECIALTY_GROUP_CODES = ['0300', '3500'];

// USDA writes brands in capitals.
const BRAND = /[A-Z]{3,}/;

// Leading segments that classify a food without naming it.
const CATEGORY_PREFIX =
  /^(beverages|candies|cereals(?: ready-to-eat)?|crustaceans|desserts|fast foods?|fish|game meat|leavening agents|mollusks|nuts|restaurant, [^,]+|seeds|snacks?|spices), (.*)/i;

const IRRELEVANT_NOTE = /\([^)]*(previously frozen|USDA)[^)]*\)/;

/** Turns "Fish, salmon, raw" into "salmon, raw (Fish)", so that the head noun weighs most. */
function buildSearchText(description: string): string {
  return description.replace(IRRELEVANT_NOTE, '').replace(CATEGORY_PREFIX, '$2 ($1)');
}

export function buildUsdaDocument({ sourceName, groupCode }: UsdaFood): FoodDocument {
  const text = buildSearchText(sourceName);
  if (SPECIALTY_GROUP_CODES.includes(groupCode)) return { text, boost: BOOSTS.specialty };
  return { text, boost: BRAND.test(sourceName) ? BOOSTS.branded : 0 };
}

/** An alias takes the name's note, so that "cooked basmati" finds "White rice (cooked)". */
function listNameDocuments({ name, aliases }: CommonFood, boost: number): FoodDocument[] {
  const { note } = splitNote(name);
  return [
    { text: name, boost },
    ...aliases.map((alias) => ({ text: `${alias} (${note})`, boost: boost + BOOSTS.alias })),
  ];
}

export function listStapleDocuments(staple: CommonFood, rowIndex: number): FoodDocument[] {
  return [
    ...listNameDocuments(staple, rowIndex < TOP_STAPLE_COUNT ? BOOSTS.topStaple : BOOSTS.staple),
    { text: buildSearchText(staple.sourceName), boost: BOOSTS.stapleDescription },
  ];
}

export function listDishDocuments(dish: CommonFood): FoodDocument[] {
  return listNameDocuments(dish, BOOSTS.dish);
}
