import { useMemo } from 'react';

import {
  sessionLogCollection,
  sessionScheduleCollection,
} from '@Services/Storage/collections/sessionCollections';
import { createSessionReader, type SessionReader } from '@Stores/sessionRecords';

import { useRecords } from './useRecords';

/** Returns a reader whose identity changes after each write to a session. */
export function useSessions(): SessionReader {
  const schedules = useRecords(sessionScheduleCollection);
  const logs = useRecords(sessionLogCollection);
  return useMemo(() => createSessionReader(schedules, logs), [logs, schedules]);
}
