import type { HealthMetric } from '@Domain/Challenges/metrics';
import { toTimestamp } from '@Utils/clockTimes';
import { addDays, type DateRange } from '@Utils/dates';

import type { HealthService } from './HealthService';

/** Returns the total over whole local dates, or null without permission or readable samples. */
export async function readHealthTotal(
  health: HealthService,
  metric: HealthMetric,
  { startDate, endDate }: DateRange,
): Promise<number | null> {
  const { grantedMetrics } = await health.getAccess();
  if (!grantedMetrics.includes(metric)) return null;
  const total = await health.sumSamples(metric, {
    start: new Date(toTimestamp(`${startDate}T00:00`)),
    end: new Date(toTimestamp(`${addDays(endDate, 1)}T00:00`)),
  });
  return total > 0 ? Math.round(total) : null;
}
