import type Decimal from 'decimal.js';
import { groupBy, sortBy, sumBy } from 'es-toolkit';

import { MINUTES_PER_HOUR } from '@Utils/clockTimes';
import type { IsoDate } from '@Utils/dates';

import type { Shift } from '../Schedule/shift';
import { getWorkplace, type Workplace } from '../Schedule/workplace';
import { PayDecimal, sumDecimals, ZERO } from './decimals';
import { getHourlyPay, type HourlyPay } from './hourlyPay';
import { getEpochInterval, getPaidMinutes } from './paidTime';
import { getOvertimeWindow } from './payPeriods';
import type { PaySettings } from './paySettings';

interface RatedShift {
  shift: Shift;
  workplace: Workplace;
  startEpochMinutes: number;
  paidMinutes: number;
  hourlyPay: HourlyPay;
}

/** Amounts are in rate-minutes, so that a total is divided by 60 only once. */
export interface ShiftPay extends RatedShift {
  overtimeMinutes: Decimal;
  /** What overtime earns on top of the hourly pay. */
  overtimeRateMinutes: Decimal;
  grossRateMinutes: Decimal;
  /** The shift has no rate, or its overtime depends on another shift that has none. */
  isPayUnknown: boolean;
}

/** Returns how many of `minutes` lie above the threshold when they follow `earlierMinutes`. */
function getMinutesAboveThreshold(
  minutes: Decimal,
  earlierMinutes: Decimal,
  thresholdHours: string | undefined,
): Decimal {
  if (thresholdHours === undefined) return ZERO;
  const thresholdMinutes = new PayDecimal(thresholdHours).times(MINUTES_PER_HOUR);
  return earlierMinutes.plus(minutes).minus(thresholdMinutes).clamp(0, minutes);
}

function getStraightRateMinutes({ hourlyPay, paidMinutes }: RatedShift): Decimal {
  return hourlyPay.totalRate.times(paidMinutes);
}

/** `ratedShifts` are all shifts of one overtime window, in start order. */
function calculateWindowPay(ratedShifts: RatedShift[], paySettings: PaySettings): ShiftPay[] {
  const { overtimeMult, overtimeAfterHrs, dailyOvertimeAfterHrs } = paySettings;
  const windowMinutes = sumBy(ratedShifts, ({ paidMinutes }) => paidMinutes);
  const averageRate =
    windowMinutes === 0
      ? ZERO
      : sumDecimals(ratedShifts, getStraightRateMinutes).div(windowMinutes);
  const extraOvertimeRate = averageRate.times(new PayDecimal(overtimeMult).minus(1));

  const isAverageUnknown = ratedShifts.some(({ hourlyPay }) => hourlyPay.isRateMissing);

  const minutesByDate = new Map<IsoDate, Decimal>();
  let countedMinutes = ZERO;

  return ratedShifts.map((ratedShift) => {
    const minutes = new PayDecimal(ratedShift.paidMinutes);
    const earlierDateMinutes = minutesByDate.get(ratedShift.shift.date) ?? ZERO;
    const dailyOvertime = getMinutesAboveThreshold(
      minutes,
      earlierDateMinutes,
      dailyOvertimeAfterHrs,
    );
    const otherMinutes = minutes.minus(dailyOvertime);
    const windowOvertime = getMinutesAboveThreshold(otherMinutes, countedMinutes, overtimeAfterHrs);
    minutesByDate.set(ratedShift.shift.date, earlierDateMinutes.plus(minutes));
    countedMinutes = countedMinutes.plus(otherMinutes);

    const overtimeMinutes = dailyOvertime.plus(windowOvertime);
    const overtimeRateMinutes = extraOvertimeRate.times(overtimeMinutes);
    const grossRateMinutes = getStraightRateMinutes(ratedShift).plus(overtimeRateMinutes);
    const isPayUnknown = overtimeMinutes.isZero()
      ? ratedShift.hourlyPay.isRateMissing
      : isAverageUnknown;
    return { ...ratedShift, overtimeMinutes, overtimeRateMinutes, grossRateMinutes, isPayUnknown };
  });
}

/** Returns each shift's pay in start order. `shifts` must cover whole overtime windows. */
export function calculateShiftPay(
  shifts: readonly Shift[],
  workplaces: readonly Workplace[],
  paySettings: PaySettings,
): ShiftPay[] {
  const ratedShifts = shifts.map((shift): RatedShift => {
    const workplace = getWorkplace(workplaces, shift.workplaceId);
    return {
      shift,
      workplace,
      startEpochMinutes: getEpochInterval(shift, workplace.timeZone).start,
      paidMinutes: getPaidMinutes(shift, workplace.timeZone),
      hourlyPay: getHourlyPay(shift, workplace, paySettings),
    };
  });
  const windows = groupBy(
    sortBy(ratedShifts, ['startEpochMinutes', ({ shift }) => shift.id]),
    ({ shift }) => getOvertimeWindow(shift.date, paySettings).startDate,
  );
  return Object.values(windows).flatMap((windowShifts) =>
    calculateWindowPay(windowShifts, paySettings),
  );
}
