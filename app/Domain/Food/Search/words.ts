import { deburr, uniq } from 'es-toolkit';

export function parseWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

const STOP_WORDS = parseWordSet('a an and in n of on or the to with');

/** Removes case, accents and possessive apostrophes, and writes "2 percent" as "2%". */
export function normalizeText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’`]s\b/g, 's')
    .replace(/\bw\//g, 'with ')
    .replace(/(\d) ?(%|percent\b)/g, '$1%');
}

export function splitWords(text: string): string[] {
  return normalizeText(text).match(/\d+(\.\d+)?%?|[\p{L}\p{M}]+\d*/gu) ?? [];
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

function listSingulars(word: string): string[] {
  return word.endsWith('s')
    ? [word.slice(0, -1), word.replace(/([hosx])es$/, '$1').replace(/ies$/, 'y')]
    : [word, word.replace(/oe$/, 'o')];
}

function listPlurals(singular: string): string[] {
  return [`${singular}s`, singular.replace(/[hosx]$/, '$&es').replace(/y$/, 'ies')];
}

/** Returns `word` and its possible singulars and plurals, also for "potatos" and "potatoe". */
export function listInflections(word: string): string[] {
  if (word.length < 3) return [word];
  return uniq(listSingulars(word).flatMap((singular) => [singular, ...listPlurals(singular)]));
}
