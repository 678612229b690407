interface PatternParams {
  startDate: string;
  endDate?: string;
  workplaceId?: string;
  replacedPatternId?: string;
}

export type ScheduleRouteParams = {
  Workplaces: undefined;
  /** An id that is not stored yet creates a workplace. */
  WorkplaceEditor: { workplaceId: string };
  ShiftEditor: { dates: string[] } | { shiftId: string };
  EventEditor: { date: string; eventId?: string };
  TimeOffEditor: { dates: string[] };
  CopyWeek: { date: string };
  Patterns: undefined;
  PatternBuilder: PatternParams;
  PatternEditor: PatternParams & { rotationName: string };
  CalendarExport: { date: string };
  Reminders: undefined;
};
