import { screen } from '@testing-library/react-native';

import { listRequestBodies, openBoard } from '@Tests/support/challengeActions';
import {
  buildBoard,
  CHALLENGE_PATH,
  OTHER_MEMBER_ID,
  OWNED_BY_VIEWER,
} from '@Tests/support/challengeFactories';
import { findControl, pressControl } from '@Tests/support/userActions';

async function openMemberMenu(board = buildBoard(OWNED_BY_VIEWER)) {
  const services = await openBoard(board);
  await pressControl(/Sam/);
  return services;
}

test('only the owner is offered removals', async () => {
  await openMemberMenu(buildBoard());

  expect(await findControl(/Block/)).toBeOnTheScreen();
  expect(screen.queryByText(/Remove/)).toBeNull();
});

test('reports a member with a reason', async () => {
  const services = await openMemberMenu();

  await pressControl(/Report/);
  await pressControl(/Cheating/);

  expect(await screen.findByText(/Report sent/)).toBeOnTheScreen();
  expect(listRequestBodies(services, `POST ${CHALLENGE_PATH}/report`)).toEqual([
    { userId: OTHER_MEMBER_ID, reason: 'cheating' },
  ]);
});

test.each([
  ['Block', 'Block', `POST ${CHALLENGE_PATH}/block`],
  ['Remove score', 'Remove', `DELETE ${CHALLENGE_PATH}/scores/${OTHER_MEMBER_ID}`],
  ['Remove from challenge', 'Remove', `DELETE ${CHALLENGE_PATH}/members/${OTHER_MEMBER_ID}`],
])('"%s" is sent once confirmed', async (title, answer, expectedRoute) => {
  const { api, dialogs } = await openMemberMenu();

  await pressControl(new RegExp(title));
  await dialogs.answerDialog(answer);

  expect(await screen.findByText(/^Sam.* (blocked|removed)$/)).toBeOnTheScreen();
  expect(api.listRequests(expectedRoute)).toHaveLength(1);
});

test('a canceled block sends nothing', async () => {
  const { api, dialogs } = await openMemberMenu();

  await pressControl(/Block/);
  await dialogs.answerDialog('Cancel');

  expect(api.listRequests(`POST ${CHALLENGE_PATH}/block`)).toEqual([]);
});

test('a failed block is shown after the sheet has closed', async () => {
  const { api, dialogs } = await openMemberMenu();
  api.isReachable = false;

  await pressControl(/Block/);
  await dialogs.answerDialog('Block');

  expect(await screen.findByText(/Couldn't reach Rotalift/)).toBeOnTheScreen();
});
