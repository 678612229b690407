import { CATEGORY_COLORS } from '@Constants/ItemColors';
import type { ChallengeDetails } from '@Generated/types.gen';
import type { IconName } from '@Types/icons';
import type { Formatters } from '@Utils/formatters';

export type Metric = ChallengeDetails['metric'];
export type HealthMetric = Exclude<Metric, 'workouts'>;

export const HEALTH_METRICS: readonly HealthMetric[] = ['steps', 'activeKcal'];

export const METRICS: Record<Metric, { label: string; icon: IconName; color: string }> = {
  steps: { label: 'Steps', icon: 'footsteps', color: '#0E7F7A' },
  activeKcal: { label: 'Active calories', icon: 'flame', color: CATEGORY_COLORS.food },
  workouts: { label: 'Workouts', icon: 'barbell', color: CATEGORY_COLORS.workout },
};

const UNITS: Record<Metric, { singular: string; plural: string }> = {
  steps: { singular: 'step', plural: 'steps' },
  activeKcal: { singular: 'kcal', plural: 'kcal' },
  workouts: { singular: 'workout', plural: 'workouts' },
};

export function formatTotal(total: number, metric: Metric, { formatNumber }: Formatters): string {
  return `${formatNumber(total)} ${UNITS[metric][total === 1 ? 'singular' : 'plural']}`;
}
