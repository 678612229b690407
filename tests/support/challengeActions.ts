import { waitFor } from '@testing-library/react-native';

import type { Board } from '@Generated/types.gen';

import { openMoreRow } from './accountActions';
import { buildBoard, VIEWER_ID } from './challengeFactories';
import { createTestServices, type TestServices } from './createTestServices';
import { renderSignedInApp, type SignedInOptions } from './renderSignedInApp';
import { pressControl } from './userActions';

/** Returns services whose API serves `boards` to the viewer. */
export function createChallengeServices(boards = [buildBoard()]) {
  const services = createTestServices();
  const { api, accountServer } = services;
  Object.assign(accountServer.getAccount(), { id: VIEWER_ID, displayName: 'Alex' });
  api.handleRoute('GET /challenges', () =>
    boards.map(({ challenge, entries }) => ({
      challenge,
      ownEntry: entries.find(({ userId }) => userId === VIEWER_ID),
    })),
  );
  api.handleRoute('GET /challenges/{id}/board', (_request, { id }) =>
    boards.find(({ challenge }) => challenge.id === id),
  );
  api.handleRoute('POST /challenges', () => boards[0]);
  api.handleRoute('POST /challenges/join', () => boards[0]);
  api.handleRoute('POST /challenges/{id}/{action}', () => undefined);
  api.handleRoute('DELETE /challenges/{id}', () => undefined);
  api.handleRoute('DELETE /challenges/{id}/{resource}/{userId}', () => undefined);
  return services;
}

export async function openChallenges(boards?: Board[], options: SignedInOptions = {}) {
  const services = await renderSignedInApp({
    services: createChallengeServices(boards),
    ...options,
  });
  await openMoreRow('Challenges');
  return services;
}

/** Resolves once the board's socket is open. */
export async function openBoard(board = buildBoard(), options?: SignedInOptions) {
  const services = await openChallenges([board], options);
  await pressControl(new RegExp(board.challenge.name));
  await waitFor(() => expect(services.sockets.openRequests.size).toBe(1));
  return services;
}

export function listRequestBodies({ api }: TestServices, route: string) {
  return api.listRequests(route).map(({ body }) => body);
}
