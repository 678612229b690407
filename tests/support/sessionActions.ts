import type { Session } from '@Domain/Workouts/session';
import { buildSessionSaves } from '@Stores/sessionRecords';

import { renderApp, type RenderOptions } from './renderApp';
import { readStoredSessions } from './sessionFactories';
import { openTab, pressControl } from './userActions';

/** Stores `session` and opens it from the Workouts tab. Its title must be unique there. */
export async function openSession(
  session: Session,
  { records = [], ...options }: RenderOptions = {},
) {
  const services = await renderApp({
    ...options,
    records: [...buildSessionSaves([session]), ...records],
  });
  await openTab('Workouts');
  await pressControl(`${session.status === 'inProgress' ? 'Resume' : 'View'} ${session.title}`);
  return { services, readSession: () => readStoredSessions(services).getById(session.id) };
}
