import { isEqual, pickBy, sortBy } from 'es-toolkit';

import type { IsoDate } from '@Utils/dates';

import type { RateChange, Workplace } from '../Schedule/workplace';

/** An absent `rate` means the employer's rate. */
export type PayTerms = Omit<RateChange, 'effectiveDate'>;

/** The terms' start: a date, or null for every shift, past and future. */
export type EffectiveDate = IsoDate | null;

export function listRateChanges(workplace: Workplace): RateChange[] {
  return sortBy(workplace.rateChanges, ['effectiveDate']);
}

export function getPayTerms(workplace: Workplace, date: IsoDate): PayTerms {
  const change = listRateChanges(workplace).findLast(({ effectiveDate }) => effectiveDate <= date);
  return change
    ? { rate: change.rate, premiums: change.premiums }
    : { rate: workplace.defaultRate, premiums: workplace.premiums };
}

/** Applies `updateTerms` to the initial terms and to every rate change. */
function mapPayTerms(
  workplace: Workplace,
  updateTerms: (terms: PayTerms, effectiveDate: EffectiveDate) => PayTerms,
): Workplace {
  const { rate, premiums } = updateTerms(
    { rate: workplace.defaultRate, premiums: workplace.premiums },
    null,
  );
  const rateChanges = workplace.rateChanges.map(({ effectiveDate, ...terms }) => ({
    effectiveDate,
    ...updateTerms(terms, effectiveDate),
  }));
  return { ...workplace, defaultRate: rate, premiums, rateChanges };
}

/**
 * Changes only the properties present in `update`, so that adding a premium to every shift keeps
 * earlier rates. A dated update lasts until a later rate change alters the same property.
 */
export function changePayTerms(
  workplace: Workplace,
  update: Partial<PayTerms>,
  fromDate: EffectiveDate,
): Workplace {
  if (fromDate === null) return mapPayTerms(workplace, (terms) => ({ ...terms, ...update }));

  const replacedTerms = getPayTerms(workplace, fromDate);
  const history = listRateChanges(workplace);
  const rateChanges = history.filter(({ effectiveDate }) => effectiveDate < fromDate);
  rateChanges.push({ effectiveDate: fromDate, ...replacedTerms, ...update });

  let carriedUpdate = update;
  for (const change of history.filter(({ effectiveDate }) => effectiveDate > fromDate)) {
    carriedUpdate = pickBy(carriedUpdate, (_value, key) =>
      isEqual(change[key], replacedTerms[key]),
    );
    rateChanges.push({ ...change, ...carriedUpdate });
  }
  return { ...workplace, rateChanges };
}

/**
 * Prepares a workplace for a new employer's rate from `fromDate`: wherever it used the employer's
 * rate before that date, it now stores `previousRate` itself.
 */
export function preserveEmployerRate(
  workplace: Workplace,
  previousRate: string,
  fromDate: IsoDate,
): Workplace {
  const isAffected = getPayTerms(workplace, fromDate).rate === undefined;
  return mapPayTerms(
    isAffected ? changePayTerms(workplace, {}, fromDate) : workplace,
    (terms, effectiveDate) =>
      effectiveDate === null || effectiveDate < fromDate
        ? { ...terms, rate: terms.rate ?? previousRate }
        : terms,
  );
}

/** Whether the workplace has no rate of its own at some time, past or future. */
export function usesEmployerRate({ defaultRate, rateChanges }: Workplace): boolean {
  return defaultRate === undefined || rateChanges.some(({ rate }) => rate === undefined);
}
