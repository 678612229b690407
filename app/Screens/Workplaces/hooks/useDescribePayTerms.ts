import type { PayTerms } from '@Domain/Pay/rateHistory';
import type { Workplace } from '@Domain/Schedule/workplace';
import { useFormatters, useLocale } from '@Hooks/useDeviceState';
import { useRecords } from '@Hooks/useRecords';
import { paySettingsCollection } from '@Services/Storage/collections/scheduleCollections';
import { joinDetails } from '@Utils/text';

/** Returns the function that words pay terms, as in "$20.00 an hour · nights +15%". */
export function useDescribePayTerms(): (workplace: Workplace, terms: PayTerms) => string {
  const reader = useRecords(paySettingsCollection);
  const { formatRate } = useFormatters();
  const { currencyCode } = useLocale();

  return (workplace, terms) => {
    const paySettings = reader.getById(workplace.paySettingsId);
    const currency = paySettings?.currency ?? currencyCode;
    const rate = terms.rate ?? paySettings?.rate;
    return joinDetails(
      rate === undefined ? 'No rate yet' : `${formatRate(rate, currency)} an hour`,
      ...terms.premiums.map(
        ({ appliesTo, type, value }) =>
          `${appliesTo}s +${type === 'pct' ? `${value}%` : formatRate(value, currency)}`,
      ),
    );
  };
}
