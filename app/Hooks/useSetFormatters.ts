import { uniq } from 'es-toolkit';

import type { Exercise } from '@Domain/Workouts/exercise';
import type { SessionSet } from '@Domain/Workouts/session';
import type { Metric } from '@Domain/Workouts/Sessions/metrics';
import { formatWeight, fromKilograms } from '@Domain/Workouts/weights';
import { formatCount } from '@Utils/text';

import { useFormatters } from './useDeviceState';
import { usePreferences } from './usePreferences';

interface SetFormatters {
  formatMetric(metric: Metric, value: number): string;
  /** Returns "60 kg × 8", "8 reps" or "45 s". */
  formatSet(set: SessionSet, exercise: Exercise): string;
  /** Returns "3 sets of 60 kg × 8" for equal sets, and otherwise each of them. */
  formatSets(sets: readonly SessionSet[], exercise: Exercise): string;
}

const NO_BREAK_SPACE = '\u00A0';

export function useSetFormatters(): SetFormatters {
  const { formatNumber } = useFormatters();
  const { weightUnit } = usePreferences();

  const formatMetric: SetFormatters['formatMetric'] = (metric, value) => {
    if (metric === 'reps') return formatCount(value, 'rep');
    if (metric === 'seconds') return `${value} s`;
    if (metric === 'weight') return formatWeight(value, weightUnit, formatNumber);
    const fractionDigits = metric === 'oneRepMax' ? 1 : 0;
    return `${formatNumber(fromKilograms(value, weightUnit), fractionDigits)} ${weightUnit}`;
  };

  const formatSet: SetFormatters['formatSet'] = ({ reps, weightKg = '0' }, { measure }) => {
    const count = formatMetric(measure, reps);
    if (Number(weightKg) === 0) return count;
    return `${formatMetric('weight', Number(weightKg))} × ${measure === 'reps' ? reps : count}`;
  };

  return {
    formatMetric,
    formatSet,
    formatSets(sets, exercise) {
      const texts = sets.map((set) => formatSet(set, exercise).replaceAll(' ', NO_BREAK_SPACE));
      const areEqual = texts.length > 1 && uniq(texts).length === 1;
      return areEqual ? `${texts.length} sets of ${texts[0]}` : texts.join(', ');
    },
  };
}
