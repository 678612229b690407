import { addDays, addMonths, countDaysInRange, type DateRange, type IsoDate } from '@Utils/dates';

export const MAX_RANGE_DAYS = 366;

/** Returns the message for the user if `dateRange` is reversed or longer than `maxDays`. */
export function getDateRangeError(
  dateRange: DateRange,
  maxDays = MAX_RANGE_DAYS,
): string | undefined {
  const dayCount = countDaysInRange(dateRange);
  if (dayCount < 1) return "The last day can't be before the first day.";
  if (dayCount > maxDays) return `That's ${dayCount} days. Choose up to ${maxDays} at a time.`;
  return undefined;
}

/** Returns the last date of the twelve months that begin on `startDate`. */
export function getYearEndFrom(startDate: IsoDate): IsoDate {
  return addDays(addMonths(startDate, 12), -1);
}
