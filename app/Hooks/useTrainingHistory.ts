import { useMemo } from 'react';

import type { TrainingHistory } from '@Domain/Workouts/Planning/suggestLoad';

import { useToday } from './useDeviceState';
import { useEntitlement } from './useEntitlement';
import { usePreferences } from './usePreferences';
import { useSessions } from './useSessions';

const HISTORY_SESSION_COUNT = 40;

/** Returns the history that plans adapt to, or undefined without a membership. */
export function useTrainingHistory(): TrainingHistory | undefined {
  const { tier } = useEntitlement();
  const { weightUnit } = usePreferences();
  const today = useToday();
  const reader = useSessions();

  return useMemo(() => {
    if (tier !== 'member') return undefined;
    return { sessions: reader.listLatestFinished(HISTORY_SESSION_COUNT), today, weightUnit };
  }, [reader, tier, today, weightUnit]);
}
