import type { CardRow, ChatAnswer } from '@Domain/Assistant/chat';
import { describePeriod, getCalendarRange } from '@Domain/Assistant/periods';
import type { Period } from '@Domain/Assistant/questionGrammar';
import { type Shift, SHIFT_KINDS, sortByStart } from '@Domain/Schedule/shift';
import { findNextShift } from '@Domain/Schedule/shiftQueries';
import { getWorkplace } from '@Domain/Schedule/workplace';
import { useFormatters, useNow } from '@Hooks/useDeviceState';
import { usePreferences } from '@Hooks/usePreferences';
import { useRecords } from '@Hooks/useRecords';
import { useWorkplaces } from '@Hooks/useWorkplaces';
import { shiftCollection } from '@Services/Storage/collections/scheduleCollections';
import { getDatePart, MILLISECONDS_PER_MINUTE, toTimestamp } from '@Utils/clockTimes';
import { addDays } from '@Utils/dates';
import { isOvernight } from '@Utils/intervals';
import { formatCount, formatCountdown, joinDetails } from '@Utils/text';

type ScheduleTopic = 'shifts' | 'nextShift' | 'nextDayOff';

/** The rule-based answers about the calendar. */
export function useScheduleAnswers(): Record<ScheduleTopic, (period?: Period) => ChatAnswer> {
  const now = useNow();
  const today = getDatePart(now);
  const { firstWeekday } = usePreferences();
  const { formatDate, formatTime, formatTimeSpan } = useFormatters();
  const workplaces = useWorkplaces();
  const shifts = useRecords(shiftCollection);

  const buildShiftRow = (shift: Shift): CardRow => ({
    label: joinDetails(
      getWorkplace(workplaces, shift.workplaceId).name,
      SHIFT_KINDS[shift.kind].label,
    ),
    value: joinDetails(formatDate(shift.date, 'short'), formatTimeSpan(shift)),
  });

  return {
    shifts(period = { unit: 'day', offset: 0 }) {
      const periodShifts = shifts.listInRange(getCalendarRange(period, today, firstWeekday));
      const count =
        periodShifts.length > 0 ? formatCount(periodShifts.length, 'shift') : 'no shift';
      return {
        text: `Your calendar has ${count} starting ${describePeriod(period)}.`,
        rows: sortByStart(periodShifts).map(buildShiftRow),
      };
    },

    nextShift() {
      // Two dates, because all of today's shifts may have started.
      const unstartedShifts = shifts
        .listFromDate(today, 2)
        .filter(({ date, start }) => `${date}T${start}` > now);
      const shift = findNextShift(unstartedShifts, now);
      if (!shift) return { text: 'Your calendar has no upcoming shifts.' };
      const milliseconds = toTimestamp(`${shift.date}T${shift.start}`) - toTimestamp(now);
      const countdown = formatCountdown(milliseconds / MILLISECONDS_PER_MINUTE);
      return { text: `Your next shift starts in ${countdown}.`, rows: [buildShiftRow(shift)] };
    },

    nextDayOff() {
      let date = addDays(today, 1);
      while (shifts.listOnDate(date).length > 0) date = addDays(date, 1);
      const endingShift = shifts.listOnDate(addDays(date, -1)).find(isOvernight);
      const sentences = [
        shifts.listOnDate(today).length === 0 && 'No shift starts today.',
        `Your next day off is ${formatDate(date, 'long')}.`,
        endingShift && `The shift before it ends at ${formatTime(endingShift.end)} that day.`,
      ];
      return { text: sentences.filter(Boolean).join(' ') };
    },
  };
}
