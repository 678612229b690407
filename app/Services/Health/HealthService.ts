import type { HealthMetric } from '@Domain/Challenges/metrics';

export interface HealthAccess {
  /** `notInstalled` includes a store that needs an update. */
  availability: 'available' | 'notInstalled' | 'unsupported';
  /** HealthKit hides a denied read, so it lists every metric once the user has answered. */
  grantedMetrics: readonly HealthMetric[];
}

/** Reads steps and active calories from the phone's health store, and writes nothing. */
export interface HealthService {
  /** The name that users know the store by. */
  storeName: string;
  getAccess(): Promise<HealthAccess>;
  /** Shows the system's permission prompt. Requires an available store. */
  requestAccess(): Promise<void>;
  /** Returns steps or kilocalories from `start` until `end`, or 0. Requires a granted `metric`. */
  sumSamples(metric: HealthMetric, interval: { start: Date; end: Date }): Promise<number>;
  /** Opens the store's app, or its download page if it is not installed. */
  openStore(): Promise<void>;
}
