import type Decimal from 'decimal.js';

import { getWeekday } from '@Utils/dates';

import type { Shift } from '../Schedule/shift';
import type { Premium, Workplace } from '../Schedule/workplace';
import { getPercentage, PayDecimal, sumDecimals, ZERO } from './decimals';
import type { PaySettings } from './paySettings';
import { getPayTerms } from './rateHistory';

const WEEKEND_WEEKDAYS = [0, 6];

export const PREMIUM_LABELS: Record<Premium['appliesTo'], string> = {
  evening: 'Evening premium',
  night: 'Night premium',
  weekend: 'Weekend premium',
};

export interface HourlyPay {
  baseRate: Decimal;
  premiums: { appliesTo: Premium['appliesTo']; rate: Decimal }[];
  totalRate: Decimal;
  /** If true, the rates are zero and must not be shown. */
  isRateMissing: boolean;
}

function isPremiumEarned({ appliesTo }: Premium, shift: Shift): boolean {
  return appliesTo === 'weekend'
    ? WEEKEND_WEEKDAYS.includes(getWeekday(shift.date))
    : appliesTo === shift.kind;
}

export function getHourlyPay(
  shift: Shift,
  workplace: Workplace,
  paySettings: PaySettings,
): HourlyPay {
  const terms =
    shift.rateOverride === undefined
      ? getPayTerms(workplace, shift.date)
      : { rate: shift.rateOverride, premiums: [] };
  const rate = terms.rate ?? paySettings.rate;
  if (rate === undefined)
    return { baseRate: ZERO, premiums: [], totalRate: ZERO, isRateMissing: true };

  const baseRate = new PayDecimal(rate);
  const premiums = terms.premiums
    .filter((premium) => isPremiumEarned(premium, shift))
    .map(({ appliesTo, type, value }) => ({
      appliesTo,
      rate: type === 'pct' ? getPercentage(baseRate, value) : new PayDecimal(value),
    }));
  const totalRate = baseRate.plus(sumDecimals(premiums, (premium) => premium.rate));
  return { baseRate, premiums, totalRate, isRateMissing: false };
}
