import { z } from 'zod';

import { idSchema } from '../../fieldSchemas';

export const DEFAULT_REST_SECONDS = 90;
export const REST_STEP_SECONDS = 15;
export const MILLISECONDS_PER_SECOND = 1000;

const SECONDS_PER_MINUTE = 60;

/** Holds the end time instead of a count, so that it stays correct while the app is suspended. */
export const restTimerSchema = z.object({
  /** The id of its session. */
  id: idSchema,
  /** Epoch milliseconds. */
  endsAt: z.number(),
  totalSeconds: z.int(),
});

export type RestTimer = z.infer<typeof restTimerSchema>;

export function extendRestTimer(timer: RestTimer, seconds: number): RestTimer {
  return {
    id: timer.id,
    endsAt: timer.endsAt + seconds * MILLISECONDS_PER_SECOND,
    totalSeconds: timer.totalSeconds + seconds,
  };
}

export function createRestTimer(sessionId: string, seconds: number, timestamp: number): RestTimer {
  return extendRestTimer({ id: sessionId, endsAt: timestamp, totalSeconds: 0 }, seconds);
}

export function getRemainingSeconds({ endsAt }: RestTimer, timestamp: number): number {
  return Math.max(0, Math.ceil((endsAt - timestamp) / MILLISECONDS_PER_SECOND));
}

/** Returns "1:30". */
export function formatRestTime(totalSeconds: number): string {
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(totalSeconds / SECONDS_PER_MINUTE)}:${seconds}`;
}
