import { uniq } from 'es-toolkit';

import { MAX_FOOD_NAME_LENGTH } from '../foodItem';
import { isStopWord, normalizeText, splitWords } from './words';

const NUMBER = '(?:\\b\\d+(?:[.,/]\\d+)?|[¼½¾⅓⅔]|\\b(?:an?|half|one|two|three|four|five|six) )';
const UNIT = `(?:${[
  'g|gr|gram|kg|oz|fl oz|ounce|lb|pound|ml|cl|l|liter|litre|pint|tsp|teaspoon|tbsp|tablespoon',
  'bag|bar|bottle|bowl|box|bunch|can|cup|glass|handful|mug|pack|packet|piece|plate|portion|pot',
  'rasher|scoop|serving|shot|slice|splash|spoon|spoonful|square|stick|strip|tin|tub|x',
].join('|')})(?:e?s)?`;

// A unit counts only beside a number or "of": "pound cake" and "fish sticks" are foods.
const QUANTITY = new RegExp(`${NUMBER} ?${UNIT}\\b|\\b${UNIT} of\\b|\\bx ?\\d+`, 'g');
const FILLER_PHRASE = /\b(free.range|grass.fed|store.bought|wild.caught)\b| (no|without) \w+/g;

/** Returns the distinct words of `query`, without quantities, fillers and stop words. */
export function parseQuery(query: string): string[] {
  const text = normalizeText(query.trim().slice(0, MAX_FOOD_NAME_LENGTH));
  const words = uniq(splitWords(text.replace(QUANTITY, ' ').replace(FILLER_PHRASE, ' ')));
  // A stop word on its own is the start of a longer word: "on" for "onion".
  return words.length === 1 ? words : words.filter((word) => !isStopWord(word));
}
