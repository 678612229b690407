import { sync as icsParser, type VEvent } from 'node-ical';

import { buildEvent, buildShift, buildWorkplace } from '@Tests/support/scheduleFactories';
import { createFormatters } from '@Utils/formatters';

import { buildCalendarHtml } from './buildCalendarHtml';
import { buildCalendarIcs } from './buildCalendarIcs';
import { buildCalendarExport, type ExportOptions } from './calendarExport';
import { getPageFormat } from './pageFormat';

const MARKUP_NAME = '<b>A&B</b>, "Ünï"; 夜';

function buildCalendar(options: Partial<ExportOptions> = {}) {
  return buildCalendarExport(
    {
      workplaces: [
        buildWorkplace({ name: MARKUP_NAME, defaultRate: '77.31', timeZone: 'America/New_York' }),
        buildWorkplace({ id: 'clinic', name: 'Clinic' }),
      ],
      shifts: [
        buildShift({
          id: 'night',
          date: '2027-03-13',
          kind: 'night',
          start: '23:00',
          end: '07:30',
          note: 'Bay 2\r\nEND:VEVENT',
        }),
        buildShift({ workplaceId: 'clinic' }),
      ],
      events: [
        buildEvent({ title: 'Dentist' }),
        buildEvent({ id: 'off', type: 'dayOff', title: 'Court date' }),
      ],
    },
    {
      dateRange: { startDate: '2027-03-01', endDate: '2027-03-31' },
      workplaceIds: ['depot'],
      includesNotes: false,
      includesEvents: false,
      ...options,
    },
  );
}

function buildHtml(options?: Partial<ExportOptions>) {
  const formatters = createFormatters({ languageTag: 'en-US', uses24HourClock: true });
  return buildCalendarHtml(buildCalendar(options), {
    formatters,
    firstWeekday: 1,
    page: getPageFormat('US'),
  });
}

function parseIcs(options?: Partial<ExportOptions>, timestamp = 0) {
  return icsParser.parseICS(
    buildCalendarIcs(buildCalendar(options), { timeZone: 'UTC', timestamp }),
  ) as Record<string, VEvent>;
}

describe('the PDF source', () => {
  test('escapes markup in a workplace name', () => {
    expect(buildHtml()).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;, &quot;Ünï&quot;; 夜');
    expect(buildHtml()).not.toContain('<b>A&B');
  });

  test.each(['77.31', 'Bay 2', 'Dentist', 'Court date', 'Clinic'])(
    'omits %p by default',
    (privateText) => {
      expect(buildHtml()).not.toContain(privateText);
    },
  );

  test.each(['Bay 2', 'Dentist', 'Court date'])('shows %p when chosen', (text) => {
    expect(buildHtml({ includesNotes: true, includesEvents: true })).toContain(text);
  });

  test.each([
    ['US', 612],
    ['GB', 595],
  ])('in region %s is %i points wide', (regionCode, expectedWidth) => {
    expect(getPageFormat(regionCode).width).toBe(expectedWidth);
  });
});

describe('the .ics file, read by another library', () => {
  test('keeps a workplace name as text', () => {
    expect(parseIcs()['night@rotalift']!.summary).toBe(`Night shift: ${MARKUP_NAME}`);
  });

  test('keeps a note with a line break in one property', () => {
    expect(parseIcs({ includesNotes: true })['night@rotalift']!.description).toBe(
      'Bay 2\nEND:VEVENT',
    );
  });

  test("has the instants of the workplace's time zone across a clock change", () => {
    const { start, end } = parseIcs()['night@rotalift']!;

    expect([start.toISOString(), end!.toISOString()]).toEqual([
      '2027-03-14T04:00:00.000Z',
      '2027-03-14T11:30:00.000Z',
    ]);
  });

  test('has time off as an all-day entry', () => {
    expect(parseIcs()['off@rotalift']!.datetype).toBe('date');
  });

  test('has the same ids on a later export', () => {
    expect(Object.keys(parseIcs({}, 86_400_000)).filter((key) => key.includes('@'))).toEqual([
      'night@rotalift',
      'off@rotalift',
    ]);
  });
});
