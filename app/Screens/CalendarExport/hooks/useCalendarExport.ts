import { useState } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { getDateRangeError } from '@Domain/Schedule/dateRangeLimits';
import { buildCalendarHtml } from '@Domain/Schedule/Export/buildCalendarHtml';
import { buildCalendarIcs } from '@Domain/Schedule/Export/buildCalendarIcs';
import {
  buildCalendarExport,
  type CalendarExport,
  type ExportOptions,
} from '@Domain/Schedule/Export/calendarExport';
import { getPageFormat } from '@Domain/Schedule/Export/pageFormat';
import { useFormatters, useLocale } from '@Hooks/useDeviceState';
import { usePreferences } from '@Hooks/usePreferences';
import { useRecords } from '@Hooks/useRecords';
import { useShareFile } from '@Hooks/useShareFile';
import { useWorkplaces } from '@Hooks/useWorkplaces';
import {
  eventCollection,
  shiftCollection,
} from '@Services/Storage/collections/scheduleCollections';
import { getMonthRange, type IsoDate } from '@Utils/dates';
import { buildExportFileName } from '@Utils/fileNames';

interface CalendarExportState {
  options: ExportOptions;
  calendar: CalendarExport;
  rangeError: string | undefined;
  isSharing: boolean;
  updateOptions(update: Partial<ExportOptions>): void;
  sharePdf(): void;
  shareIcs(): void;
}

export function useCalendarExport(date: IsoDate): CalendarExportState {
  const { clock } = useServices();
  const workplaces = useWorkplaces();
  const formatters = useFormatters();
  const { regionCode, timeZone } = useLocale();
  const { firstWeekday } = usePreferences();
  const { isSharing, shareFile } = useShareFile();
  const [options, setOptions] = useState<ExportOptions>({
    dateRange: getMonthRange(date),
    workplaceIds: workplaces.map(({ id }) => id),
    includesNotes: false,
    includesEvents: false,
  });

  const { dateRange } = options;
  const shifts = useRecords(shiftCollection).listInRange(dateRange);
  const events = useRecords(eventCollection).listInRange(dateRange);
  const calendar = buildCalendarExport({ shifts, events, workplaces }, options);
  const page = getPageFormat(regionCode);

  return {
    options,
    calendar,
    rangeError: getDateRangeError(dateRange),
    isSharing,
    updateOptions: (update) => setOptions({ ...options, ...update }),
    sharePdf: () =>
      shareFile(({ sharePdf }) =>
        sharePdf({
          fileName: buildExportFileName('shifts', dateRange, 'pdf'),
          html: buildCalendarHtml(calendar, { formatters, firstWeekday, page }),
          page,
        }),
      ),
    shareIcs: () =>
      shareFile(({ shareTextFile }) =>
        shareTextFile({
          fileName: buildExportFileName('shifts', dateRange, 'ics'),
          mimeType: 'text/calendar',
          content: buildCalendarIcs(calendar, { timeZone, timestamp: clock.getTime() }),
        }),
      ),
  };
}
