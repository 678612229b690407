import {
  type SessionLog,
  sessionLogSchema,
  type SessionSchedule,
  sessionScheduleSchema,
} from '@Domain/Workouts/session';
import { type RestTimer, restTimerSchema } from '@Domain/Workouts/Sessions/restTimer';
import { getDatePart } from '@Utils/clockTimes';

import type { Collection } from '../Collection';

// A finished log is keyed by the date on which it was performed. The other logs are keyed by these
// sentinel dates, so that each status is listed without parsing the others.
export const UNSTARTED_LOG_DATE = '0001-01-01';
export const UNFINISHED_LOG_DATE = '9999-12-31';

export const sessionScheduleCollection: Collection<SessionSchedule> = {
  name: 'sessionSchedule',
  scope: 'account',
  schema: sessionScheduleSchema,
  getDate: (schedule) => getDatePart(schedule.scheduledAt),
};

export const sessionLogCollection: Collection<SessionLog> = {
  name: 'sessionLog',
  scope: 'account',
  schema: sessionLogSchema,
  getDate: ({ status, startedAt }) => {
    if (status === 'inProgress') return UNFINISHED_LOG_DATE;
    return status === 'done' && startedAt ? getDatePart(startedAt) : UNSTARTED_LOG_DATE;
  },
};

export const restTimerCollection: Collection<RestTimer> = {
  name: 'restTimer',
  scope: 'deviceAccount',
  schema: restTimerSchema,
};
