import { getDatePart, getTimePart, type LocalDateTime } from '@Utils/clockTimes';
import { joinDetails } from '@Utils/text';

import { useFormatters } from './useDeviceState';

/** Returns the function that formats a session's start, as in "Wed, Mar 3 · 18:00". */
export function useFormatStart(): (startAt: LocalDateTime) => string {
  const { formatDate, formatTime } = useFormatters();
  return (startAt) =>
    joinDetails(formatDate(getDatePart(startAt), 'short'), formatTime(getTimePart(startAt)));
}
