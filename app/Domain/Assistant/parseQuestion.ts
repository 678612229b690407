import {
  FILLER_WORDS,
  type Period,
  PERIOD_PHRASES,
  SYNONYMS,
  type Topic,
  TOPIC_RULES,
  type TopicRule,
} from './questionGrammar';

export interface Question {
  topic: Topic;
  period?: Period;
}

function createPhraseRegExp(pattern: string): RegExp {
  return new RegExp(`\\b(?:${pattern})\\b`, 'g');
}

function normalizeText(input: string): string {
  return input
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s?!.,:;"“”&+/-]+/g, ' ')
    .trim();
}

function matchesRule(text: string, { patterns, words }: TopicRule): boolean {
  const knownWords = `PERIOD ${FILLER_WORDS} ${words}`.split(' ');
  return (
    text.split(' ').every((word) => knownWords.includes(word)) &&
    patterns.every((pattern) => pattern.test(text))
  );
}

/** Returns undefined unless every word of `input` belongs to one rule-based question. */
export function parseQuestion(input: string): Question | undefined {
  let text = normalizeText(input);
  const periods: Period[] = [];
  for (const [pattern, period] of PERIOD_PHRASES) {
    const replacedText = text.replace(createPhraseRegExp(pattern), 'PERIOD');
    if (replacedText !== text) periods.push(period);
    text = replacedText;
  }
  if (periods.length > 1) return undefined;
  for (const [word, pattern] of Object.entries(SYNONYMS)) {
    text = text.replace(createPhraseRegExp(pattern), word);
  }

  const [period] = periods;
  const rule = TOPIC_RULES.find(
    (candidate) => matchesRule(text, candidate) && (!period || candidate.acceptsPeriod(period)),
  );
  return rule && { topic: rule.topic, period };
}
