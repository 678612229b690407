import { deburr } from 'es-toolkit';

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

/** Returns `word` and its possible singulars and plurals, including forms that are not words. */
export function listInflections(word: string): string[] {
  if (word.length < 3) return [word];
  return word.endsWith('s')
    ? [word, word.slice(0, -1), word.replace(/es$/, ''), word.replace(/ies$/, 'y')]
    : [word, `${word}s`, `${word}es`, word.replace(/y$/, 'ies'), word.replace(/oe$/, 'o')];
}
