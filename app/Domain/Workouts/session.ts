import { z } from 'zod';

import { decimalSchema, idSchema, localDateTimeSchema } from '../fieldSchemas';

export const DEFAULT_SESSION_TITLE = 'Workout';
export const DEFAULT_SESSION_MINUTES = 45;
export const MAX_SESSION_TITLE_LENGTH = 60;
export const MAX_SESSION_MINUTES = 600;
export const MAX_EXERCISE_COUNT = 30;
export const MAX_SET_COUNT = 20;
export const MAX_REPS = 9999;
export const MAX_REST_SECONDS = 600;

const repsSchema = z.int().min(0).max(MAX_REPS);
const minutesSchema = z.int().min(1).max(MAX_SESSION_MINUTES);

const sessionSetSchema = z.object({
  /** Seconds, for an exercise that is counted in seconds. */
  reps: repsSchema,
  weightKg: decimalSchema.max(20).optional(),
  done: z.boolean(),
});

const sessionExerciseSchema = z.object({
  exerciseId: idSchema,
  sets: z.array(sessionSetSchema).max(MAX_SET_COUNT),
  repRange: z.object({ min: repsSchema, max: repsSchema }).optional(),
  restSeconds: z.int().min(0).max(MAX_REST_SECONDS).optional(),
});

// A session is two records with one id, so that moving it on one phone cannot overwrite the sets
// logged on another.

export const sessionScheduleSchema = z.object({
  id: idSchema,
  planId: idSchema.optional(),
  title: z.string().min(1).max(MAX_SESSION_TITLE_LENGTH),
  scheduledAt: localDateTimeSchema,
  durationMinutes: minutesSchema,
});

export const sessionLogSchema = z.object({
  id: idSchema,
  status: z.enum(['planned', 'inProgress', 'done', 'skipped']),
  exercises: z.array(sessionExerciseSchema).max(MAX_EXERCISE_COUNT),
  /** Present if `status` is `inProgress` or `done`. */
  startedAt: localDateTimeSchema.optional(),
  /** Present if `status` is `done`. */
  elapsedMinutes: minutesSchema.optional(),
});

export type SessionSet = z.infer<typeof sessionSetSchema>;
export type SessionExercise = z.infer<typeof sessionExerciseSchema>;
export type SessionSchedule = z.infer<typeof sessionScheduleSchema>;
export type SessionLog = z.infer<typeof sessionLogSchema>;
export type SessionStatus = SessionLog['status'];

/**
 * Both records, joined. Once the session has started, `scheduledAt` is its actual start. Once it
 * is done, `durationMinutes` is its actual length.
 */
export type Session = SessionSchedule & Pick<SessionLog, 'status' | 'exercises'>;

export const SESSION_STATUS_LABELS: Record<SessionStatus, string> = {
  planned: 'Planned',
  inProgress: 'In progress',
  done: 'Done',
  skipped: 'Skipped',
};

export function hasStarted({ status }: Pick<Session, 'status'>): boolean {
  return status === 'inProgress' || status === 'done';
}

/** Returns undefined while a record is missing, except that a started log is shown without its schedule. */
export function joinSession(
  schedule: SessionSchedule | undefined,
  log: SessionLog | undefined,
): Session | undefined {
  const scheduledAt = log?.startedAt ?? schedule?.scheduledAt;
  if (log === undefined || scheduledAt === undefined) return undefined;
  return {
    title: DEFAULT_SESSION_TITLE,
    ...schedule,
    id: log.id,
    scheduledAt,
    durationMinutes: log.elapsedMinutes ?? schedule?.durationMinutes ?? DEFAULT_SESSION_MINUTES,
    status: log.status,
    exercises: log.exercises,
  };
}

export function splitSession(session: Session): { schedule: SessionSchedule; log: SessionLog } {
  const { id, planId, title, scheduledAt, durationMinutes, status, exercises } = session;
  return {
    schedule: { id, planId, title, scheduledAt, durationMinutes },
    log: {
      id,
      status,
      exercises,
      startedAt: hasStarted(session) ? scheduledAt : undefined,
      elapsedMinutes: status === 'done' ? durationMinutes : undefined,
    },
  };
}

export function listSets({ exercises }: Pick<Session, 'exercises'>): SessionSet[] {
  return exercises.flatMap((exercise) => exercise.sets);
}

export function countDoneSets(session: Pick<Session, 'exercises'>): number {
  return listSets(session).filter((set) => set.done).length;
}
