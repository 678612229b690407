import { chunk, escape, uniqBy } from 'es-toolkit';

import { CATEGORY_COLORS } from '@Constants/ItemColors';
import { getTintColor } from '@Utils/colors';
import {
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthGridRange,
  getMonthRange,
  isDateInRange,
  type IsoDate,
  listDatesInRange,
  listMonthStarts,
} from '@Utils/dates';
import type { Formatters } from '@Utils/formatters';
import { formatCount } from '@Utils/text';

import { type CalendarEvent, isTimedEvent } from '../calendarEvent';
import { SHIFT_KINDS } from '../shift';
import { buildCalendarCss } from './buildCalendarCss';
import type { CalendarExport, ExportedShift } from './calendarExport';
import type { PageFormat } from './pageFormat';

interface HtmlOptions {
  formatters: Formatters;
  firstWeekday: number;
  page: PageFormat;
}

function renderEach<Item>(items: readonly Item[], renderItem: (item: Item) => string): string {
  return items.map(renderItem).join('');
}

// Nights are solid and other shifts tinted, which stays distinct in black and white.
function renderShift(shift: ExportedShift, { formatTimeSpan }: Formatters): string {
  const { name, color } = shift.workplace;
  const fill =
    shift.kind === 'night' ? `background:${color};color:#FFF` : `background:${getTintColor(color)}`;
  return `<div class="entry" style="border-color:${color};${fill}">
    <b>${SHIFT_KINDS[shift.kind].label}</b>${formatTimeSpan(shift)}
    <div class="name">${escape(name)}</div></div>`;
}

function renderEvent(event: CalendarEvent, { formatTime }: Formatters): string {
  const time = isTimedEvent(event) ? `${formatTime(event.start)} ` : '';
  const style = `border-color:${CATEGORY_COLORS[event.type]}`;
  return `<div class="entry event" style="${style}">${time}${escape(event.title)}</div>`;
}

function renderLegend(shifts: ExportedShift[]): string {
  const items = renderEach(
    uniqBy(shifts, ({ workplace }) => workplace.id),
    ({ workplace }) =>
      `<span><i style="background:${workplace.color}"></i>${escape(workplace.name)}</span>`,
  );
  return `<div class="legend">${items}</div>`;
}

function renderMonth(
  monthStart: IsoDate,
  calendar: CalendarExport,
  { formatters, firstWeekday }: HtmlOptions,
): string {
  const monthRange = getMonthRange(monthStart);
  const shifts = calendar.shifts.filter(({ date }) => isDateInRange(date, monthRange));
  const dates = listDatesInRange(getMonthGridRange(monthStart, firstWeekday));

  const renderDay = (date: IsoDate): string => {
    if (!isDateInRange(date, monthRange)) return '<td class="outside"></td>';
    const entries = [
      ...shifts
        .filter((shift) => shift.date === date)
        .map((shift) => renderShift(shift, formatters)),
      ...calendar.events
        .filter((event) => event.date === date)
        .map((event) => renderEvent(event, formatters)),
    ];
    const className = isDateInRange(date, calendar.dateRange) ? '' : 'outside';
    return `<td class="${className}"><div class="number">${getDayOfMonth(date)}</div>${entries.join('')}</td>`;
  };
  const weekdays = renderEach(
    dates.slice(0, DAYS_PER_WEEK),
    (date) => `<th>${formatters.formatDate(date, 'weekday')}</th>`,
  );
  const weeks = renderEach(
    chunk(dates, DAYS_PER_WEEK),
    (week) => `<tr>${renderEach(week, renderDay)}</tr>`,
  );

  return `<section><h1>${formatters.formatDate(monthStart, 'monthYear')}</h1>
    <p>${formatCount(shifts.length, 'shift')}</p>
    <table class="month"><tr>${weekdays}</tr>${weeks}</table>${renderLegend(shifts)}</section>`;
}

function renderShiftList({ shifts, dateRange }: CalendarExport, formatters: Formatters): string {
  const columns: Record<string, (shift: ExportedShift) => string> = {
    Date: ({ date }) => formatters.formatDate(date, 'short'),
    Shift: ({ kind }) => SHIFT_KINDS[kind].label,
    Time: formatters.formatTimeSpan,
    Workplace: ({ workplace }) => workplace.name,
  };
  if (shifts.some(({ note }) => note)) columns.Note = ({ note }) => note ?? '';

  const headings = renderEach(Object.keys(columns), (heading) => `<th>${heading}</th>`);
  const renderRow = (shift: ExportedShift): string => {
    const cells = renderEach(
      Object.values(columns),
      (getText) => `<td>${escape(getText(shift))}</td>`,
    );
    return `<tr>${cells}</tr>`;
  };
  return `<section><h1>Shifts</h1><p>${formatters.formatDateRange(dateRange)}</p>
    <table class="list"><thead><tr>${headings}</tr></thead>${renderEach(shifts, renderRow)}</table></section>`;
}

/** Returns the PDF's source: one page per month, then the list of shifts. */
export function buildCalendarHtml(calendar: CalendarExport, options: HtmlOptions): string {
  const months = renderEach(listMonthStarts(calendar.dateRange), (monthStart) =>
    renderMonth(monthStart, calendar, options),
  );
  const shiftList = calendar.shifts.length > 0 ? renderShiftList(calendar, options.formatters) : '';
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><title>Shifts</title>
    <style>${buildCalendarCss(options.page)}</style></head><body>${months}${shiftList}</body></html>`;
}
