import type { IsoDate } from '@Utils/dates';

export interface SampleOptions {
  today: IsoDate;
  timeZone: string;
  /** How many days before `today` the history starts. */
  historyDays: number;
  /** Equal options give equal records. */
  seed: number;
}
