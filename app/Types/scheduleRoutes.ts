export type ScheduleRouteParams = {
  Workplaces: undefined;
  /** An id that is not stored yet creates a workplace. */
  WorkplaceEditor: { workplaceId: string };
  ShiftEditor: { dates: string[] } | { shiftId: string };
  EventEditor: { date: string } | { eventId: string };
  TimeOffEditor: { dates: string[] };
  CopyWeek: { date: string };
  Patterns: undefined;
  PatternBuilder: { startDate: string; endDate?: string; replacedPatternId?: string };
  CalendarExport: { date: string };
  Reminders: undefined;
};
