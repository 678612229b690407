import { randomUUID } from 'node:crypto';

import type { Session, SessionExercise, SessionSet } from '@Domain/Workouts/session';
import {
  sessionLogCollection,
  sessionScheduleCollection,
} from '@Services/Storage/collections/sessionCollections';
import { RecordStores } from '@Stores/RecordStores';
import { createSessionReader } from '@Stores/sessionRecords';

import type { TestServices } from './createTestServices';

export function buildSet(overrides: Partial<SessionSet> = {}): SessionSet {
  return { reps: 8, done: false, ...overrides };
}

export function buildSessionExercise(overrides: Partial<SessionExercise> = {}): SessionExercise {
  return { exerciseId: 'barbell-bench-press', sets: [buildSet(), buildSet()], ...overrides };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: randomUUID(),
    title: 'Upper body',
    scheduledAt: '2027-03-01T18:00',
    durationMinutes: 45,
    status: 'planned',
    exercises: [buildSessionExercise()],
    ...overrides,
  };
}

/** A finished session of completed bench press sets. */
export function buildFinishedSession(
  sets: Partial<SessionSet>[],
  overrides: Partial<Session> = {},
): Session {
  const doneSets = sets.map((set) => buildSet({ done: true, ...set }));
  return buildSession({
    status: 'done',
    scheduledAt: '2027-02-22T18:00',
    exercises: [buildSessionExercise({ sets: doneSets })],
    ...overrides,
  });
}

/** Reads from storage, bypassing the running app's caches. */
export function readStoredSessions(services: TestServices) {
  const stores = new RecordStores(services);
  return createSessionReader(
    stores.getReader(sessionScheduleCollection),
    stores.getReader(sessionLogCollection),
  );
}
