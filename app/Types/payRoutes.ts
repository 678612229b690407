export type PayRouteParams = {
  PaySettings: { paySettingsId: string };
  PaySummary: { paySettingsId: string; date: string };
  HoursExport: { paySettingsId: string; startDate: string; endDate: string };
};
