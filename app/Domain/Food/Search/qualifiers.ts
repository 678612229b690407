import { parseWordSet } from './words';

const COOKED_WORDS = parseWordSet(`
  baked barbecued boiled braised broiled cooked fried grilled microwaved poached roast roasted
  sauteed seared smoked steamed stewed toasted`);
const UNCOOKED_WORDS = parseWordSet('dry raw uncooked');
const STATE_WORDS = parseWordSet('frozen mashed salted unsalted unsweetened');
const MINOR_WORDS = parseWordSet(`
  one two three four five six half big extra jumbo large medium mini regular small
  can chunks cubes cup fillet fillets glass halves handful piece pieces portion scoop serving
  slice slices tbsp tsp
  air boneless chopped cold deep diced fresh grated hot iced lean melted natural organic oven pan
  peeled plain ripe shredded skinless sliced spicy warm whole
  homemade leftover my only some takeaway takeout
  aldi asda costa costco dunkin heinz kirkland lidl sainsburys starbucks tesco walmart`);

/** Whether `word` describes a food in a way that changes its nutrients: "fried", "raw" or "2%". */
export function isMajorQualifier(word: string): boolean {
  return (
    word.endsWith('%') || [COOKED_WORDS, UNCOOKED_WORDS, STATE_WORDS].some((set) => set.has(word))
  );
}

/** Whether `word` describes a food without naming it. */
export function isQualifier(word: string): boolean {
  return /^\d/.test(word) || MINOR_WORDS.has(word) || isMajorQualifier(word);
}

/** Returns the words that can substitute for `qualifier`: "boiled" for "steamed". */
export function listSubstitutes(qualifier: string): string[] {
  return [...([COOKED_WORDS, UNCOOKED_WORDS].find((set) => set.has(qualifier)) ?? [])];
}
