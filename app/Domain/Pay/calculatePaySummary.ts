import { MINUTES_PER_HOUR } from '@Utils/clockTimes';
import { type DateRange, isDateInRange } from '@Utils/dates';
import type Decimal from 'decimal.js';
import { sumBy } from 'es-toolkit';

import type { Shift } from '../Schedule/shift';
import type { Workplace } from '../Schedule/workplace';
import { calculateShiftPay, type ShiftPay } from './calculateShiftPay';
import { divideBy60, getPercentage, PayDecimal, sumDecimals } from './decimals';
import { getCalculationRange, getOvertimeWindow } from './payPeriods';
import type { Deduction, PaySettings } from './paySettings';

export interface PaySummaryInput {
  /** The shifts of one employer, in any order, including those outside `period`. */
  shifts: readonly Shift[];
  workplaces: readonly Workplace[];
  paySettings: PaySettings;
  period: DateRange;
}

/** Values are not rounded to cents. */
export interface PaySummary {
  /** Includes `overtimeHours`. */
  paidHours: Decimal;
  overtimeHours: Decimal;
  paidMinutes: number;
  overtimeMinutes: number;
  gross: Decimal;
  deductions: { name: string; amount: Decimal }[];
  deductionTotal: Decimal;
  tax: Decimal;
  net: Decimal;
  hasMissingRate: boolean;
  /** The shifts that start in the period, in start order. */
  shiftPays: ShiftPay[];
}

function getDeductionRateMinutes({ type, value }: Deduction, grossRateMinutes: Decimal): Decimal {
  return type === 'pct'
    ? getPercentage(grossRateMinutes, value)
    : new PayDecimal(value).times(MINUTES_PER_HOUR);
}

/** Overtime is paid at the window's average rate, so it needs the rate of every shift in it. */
function isMissingRate(
  shiftPay: ShiftPay,
  unratedPays: ShiftPay[],
  paySettings: PaySettings,
): boolean {
  if (shiftPay.overtimeMinutes.isZero()) return shiftPay.hourlyPay.isRateMissing;
  const window = getOvertimeWindow(shiftPay.shift.date, paySettings);
  return unratedPays.some(({ shift }) => isDateInRange(shift.date, window));
}

export function calculatePaySummary({
  shifts,
  workplaces,
  paySettings,
  period,
}: PaySummaryInput): PaySummary {
  const calculationRange = getCalculationRange(period, paySettings);
  const windowShifts = shifts.filter((shift) => isDateInRange(shift.date, calculationRange));
  const windowPays = calculateShiftPay(windowShifts, workplaces, paySettings);
  const unratedPays = windowPays.filter(({ hourlyPay }) => hourlyPay.isRateMissing);
  const shiftPays = windowPays.filter(({ shift }) => isDateInRange(shift.date, period));

  const paidMinutes = sumBy(shiftPays, (shiftPay) => shiftPay.paidMinutes);
  const overtimeMinutes = sumDecimals(shiftPays, (shiftPay) => shiftPay.overtimeMinutes);
  const grossRateMinutes = sumDecimals(shiftPays, (shiftPay) => shiftPay.grossRateMinutes);
  const taxRateMinutes = getPercentage(grossRateMinutes, paySettings.taxPct);
  const deductions = (paidMinutes > 0 ? paySettings.deductions : []).map((deduction) => ({
    name: deduction.name,
    rateMinutes: getDeductionRateMinutes(deduction, grossRateMinutes),
  }));
  const deductionRateMinutes = sumDecimals(deductions, ({ rateMinutes }) => rateMinutes);

  return {
    paidHours: divideBy60(new PayDecimal(paidMinutes)),
    overtimeHours: divideBy60(overtimeMinutes),
    paidMinutes,
    overtimeMinutes: overtimeMinutes.toNumber(),
    gross: divideBy60(grossRateMinutes),
    deductions: deductions.map(({ name, rateMinutes }) => ({
      name,
      amount: divideBy60(rateMinutes),
    })),
    deductionTotal: divideBy60(deductionRateMinutes),
    tax: divideBy60(taxRateMinutes),
    net: divideBy60(grossRateMinutes.minus(deductionRateMinutes).minus(taxRateMinutes)),
    hasMissingRate: shiftPays.some((shiftPay) => isMissingRate(shiftPay, unratedPays, paySettings)),
    shiftPays,
  };
}
