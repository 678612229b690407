import { isEqual, sortBy, uniqBy, without } from 'es-toolkit';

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
  /** Returns the dates that have a `done` session, latest first, without parsing any. */
  listFinishedDates(): IsoDate[];
  /** Returns the `done` sessions of `dates`, latest first. */
  listFinishedOnDates(dates: readonly IsoDate[]): Session[];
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
  const listFinishedDates = (): IsoDate[] =>
    without(logs.listDates(), UNSTARTED_LOG_DATE, UNFINISHED_LOG_DATE).reverse();
  const listFinishedOnDates = (dates: readonly IsoDate[]): Session[] =>
    joinRecords(dates.flatMap((date) => logs.listOnDate(date))).reverse();

  return {
    getById,
    listFinishedDates,
    listFinishedOnDates,
    listInRange: (dateRange) =>
      joinRecords([
        ...schedules.listInRange(dateRange),
        ...logs.listInRange(dateRange),
        ...logs.listOnDate(UNFINISHED_LOG_DATE),
      ]).filter(({ scheduledAt }) => isDateInRange(getDatePart(scheduledAt), dateRange)),
    listUpcoming: (startDate) =>
      joinRecords(schedules.listFromDate(startDate)).filter(({ status }) => status === 'planned'),
    listLatestFinished: (count) =>
      listFinishedOnDates(listFinishedDates().slice(0, count)).slice(0, count),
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

/** Keeps the stored schedule, to which the session returns if its start is canceled. */
export function buildSessionLogSave(session: Session): RecordChange[] {
  return buildSaves(sessionLogCollection, [splitSession(session).log]);
}

export function buildSessionDeletes(sessions: readonly StoredRecord[]): RecordChange[] {
  return [
    ...buildDeletes(sessionLogCollection, sessions),
    ...buildDeletes(sessionScheduleCollection, sessions),
  ];
}
