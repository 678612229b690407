export interface ClockService {
  /** Returns epoch milliseconds. */
  getTime(): number;
}
