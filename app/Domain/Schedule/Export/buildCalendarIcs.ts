import ICAL from 'ical.js';

import { MILLISECONDS_PER_MINUTE } from '@Utils/clockTimes';
import { addDays, type IsoDate } from '@Utils/dates';
import type { TimeSpan } from '@Utils/intervals';

import { getEpochInterval } from '../../Pay/paidTime';
import { isTimedEvent } from '../calendarEvent';
import { SHIFT_KINDS } from '../shift';
import type { CalendarExport } from './calendarExport';

type Properties = Record<string, string | number | ICAL.Time | undefined>;

function createComponent(name: string, properties: Properties): ICAL.Component {
  const component = new ICAL.Component(name);
  for (const [key, value] of Object.entries(properties)) {
    // ical.js escapes line feeds but not carriage returns.
    const safeValue = typeof value === 'string' ? value.replace(/\r\n?/g, '\n') : value;
    if (safeValue !== undefined) component.addPropertyWithValue(key, safeValue);
  }
  return component;
}

function toUtcTime(timestamp: number): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(timestamp), true);
}

function getTimedProperties(span: TimeSpan & { date: IsoDate }, timeZone: string): Properties {
  const { start, end } = getEpochInterval(span, timeZone);
  return {
    dtstart: toUtcTime(start * MILLISECONDS_PER_MINUTE),
    dtend: toUtcTime(end * MILLISECONDS_PER_MINUTE),
  };
}

function getAllDayProperties(date: IsoDate): Properties {
  return {
    dtstart: ICAL.Time.fromDateString(date),
    dtend: ICAL.Time.fromDateString(addDays(date, 1)),
  };
}

/** `timeZone` applies to events; shifts use their workplace's. `timestamp` is the current time. */
export function buildCalendarIcs(
  { shifts, events }: CalendarExport,
  { timeZone, timestamp }: { timeZone: string; timestamp: number },
): string {
  const calendar = createComponent('vcalendar', { version: '2.0', prodid: '-//Rotalift//EN' });
  const addEntry = (id: string, properties: Properties): void => {
    // A calendar app replaces the entry with the same UID if the sequence is higher.
    const sequence = Math.floor(timestamp / MILLISECONDS_PER_MINUTE);
    calendar.addSubcomponent(
      createComponent('vevent', {
        uid: `${id}@rotalift`,
        dtstamp: toUtcTime(timestamp),
        sequence,
        ...properties,
      }),
    );
  };

  for (const shift of shifts) {
    addEntry(shift.id, {
      summary: `${SHIFT_KINDS[shift.kind].label} shift: ${shift.workplace.name}`,
      description: shift.note,
      ...getTimedProperties(shift, shift.workplace.timeZone),
    });
  }
  for (const event of events) {
    addEntry(event.id, {
      summary: event.title,
      ...(isTimedEvent(event)
        ? getTimedProperties(event, timeZone)
        : getAllDayProperties(event.date)),
    });
  }
  return `${calendar.toString()}\r\n`;
}
