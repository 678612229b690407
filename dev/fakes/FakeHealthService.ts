import { HEALTH_METRICS, type HealthMetric } from '@Domain/Challenges/metrics';
import type { HealthAccess, HealthService } from '@Services/Health/HealthService';

/** A health store whose state is set through its fields. */
export class FakeHealthService implements HealthService {
  readonly storeName = 'Health Connect';
  availability: HealthAccess['availability'] = 'available';
  grantedMetrics: readonly HealthMetric[] = [];
  /** What the user allows at the next permission prompt. */
  metricsToGrant = HEALTH_METRICS;
  /** Returned for any interval. */
  totals: Record<HealthMetric, number> = { steps: 6400, activeKcal: 310 };
  openStoreCount = 0;

  async getAccess(): Promise<HealthAccess> {
    return { availability: this.availability, grantedMetrics: this.grantedMetrics };
  }

  async requestAccess(): Promise<void> {
    this.grantedMetrics = this.metricsToGrant;
  }

  async sumSamples(metric: HealthMetric): Promise<number> {
    if (!this.grantedMetrics.includes(metric)) throw new Error(`metric ${metric} is not granted`);
    return this.totals[metric];
  }

  async openStore(): Promise<void> {
    this.openStoreCount += 1;
  }
}
