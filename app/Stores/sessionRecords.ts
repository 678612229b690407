import {
  joinSession,
  type Session,
  type SessionLog,
  type SessionSchedule,
  splitSession,
} from '@Domain/Workouts/session';
import type { StoredRecord } from '@Services/Storage/Collection';
import {
  sessionLogCollection,
  sessionScheduleCollection,
  UNFINISHED_LOG_DATE,
  UNSTARTED_LOG_DATE,
} from '@Services/Storage/collections/sessionCollections';
import type { RecordReader } from '@Services/Storage/RecordReader';
import { getDatePart } from '@Utils/clockTimes';
import { type DateRange, isDateInRange, type IsoDate } from '@Utils/dates';
import { isEqual, sortBy, takeRight, uniqBy } from 'es-toolkit';

import { buildDeletes, buildSaves, type RecordChange } from './recordChanges';

/** Queries over joined sessions. Each parses only the dates that it returns. */
export interface SessionReader {
  getById(id: string): Session | undefined;
  /** Returns sessions of every status, earliest first. */
  listInRange(dateRange: DateRange): Session[];
  /** Returns the `planned` sessions from `startDate` on, earliest first. */
  listUpcoming(startDate: IsoDate): Session[];
  /** Returns the last `count` `done` sessions, latest first. */
  listLatestFinished(count: number): Session[];
  /** Returns the `inProgress` session that started last. */
  getUnfinished(): Session | undefined;
}

export function createSessionReader(
  schedules: RecordReader<SessionSchedule>,
  logs: RecordReader<SessionLog>,
): SessionReader {
  const getById = (id: string): Session | undefined =>
    joinSession(schedules.getById(id), logs.getById(id));
  const joinRecords = (records: StoredRecord[]): Session[] =>
    sortBy(
      uniqBy(records, ({ id }) => id).flatMap(({ id }) => getById(id) ?? []),
      ['scheduledAt', 'id'],
    );

  return {
    getById,
    listInRange: (dateRange) =>
      joinRecords([
        ...schedules.listInRange(dateRange),
        ...logs.listInRange(dateRange),
        ...logs.listOnDate(UNFINISHED_LOG_DATE),
      ]).filter(({ scheduledAt }) => isDateInRange(getDatePart(scheduledAt), dateRange)),
    listUpcoming: (startDate) =>
      joinRecords(schedules.listFromDate(startDate)).filter(({ status }) => status === 'planned'),
    listLatestFinished(count) {
      const dates = logs
        .listDates()
        .filter((date) => date !== UNSTARTED_LOG_DATE && date !== UNFINISHED_LOG_DATE);
      const latestLogs = takeRight(dates, count).flatMap((date) => logs.listOnDate(date));
      return joinRecords(latestLogs).reverse().slice(0, count);
    },
    getUnfinished: () => joinRecords(logs.listOnDate(UNFINISHED_LOG_DATE)).at(-1),
  };
}

/** Saves both records of new sessions. Change a stored session with `buildSessionEdit`. */
export function buildSessionSaves(sessions: readonly Session[]): RecordChange[] {
  return sessions
    .map(splitSession)
    .flatMap(({ schedule, log }) => [
      ...buildSaves(sessionScheduleCollection, [schedule]),
      ...buildSaves(sessionLogCollection, [log]),
    ]);
}

/** Saves only the records that `update` changes, so that a move leaves the log untouched. */
export function buildSessionEdit(session: Session, update: Partial<Session>): RecordChange[] {
  const currentSaves = buildSessionSaves([session]);
  return buildSessionSaves([{ ...session, ...update }]).filter(
    ({ record }, index) => !isEqual(record, currentSaves[index]?.record),
  );
}

export function buildSessionDeletes(sessions: readonly StoredRecord[]): RecordChange[] {
  return [
    ...buildDeletes(sessionLogCollection, sessions),
    ...buildDeletes(sessionScheduleCollection, sessions),
  ];
}
