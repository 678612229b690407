import type { DateRange } from './dates';

export function buildExportFileName(
  subject: string,
  { startDate, endDate }: DateRange,
  extension: string,
): string {
  return `Rotalift-${subject}-${startDate}-to-${endDate}.${extension}`;
}
