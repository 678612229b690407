import { buildBoard } from '@Tests/support/challengeFactories';
import { FakeSocketService } from '@Tests/support/FakeSocketService';

import { subscribeToBoard } from './subscribeToBoard';

jest.useFakeTimers();
jest.spyOn(Math, 'random').mockReturnValue(0);

function startSubscription(getAccessToken = async () => 'token') {
  const sockets = new FakeSocketService();
  const unsubscribe = subscribeToBoard({
    sockets,
    baseUrl: 'https://api.test',
    challengeId: 'id',
    getAccessToken,
    onBoard: jest.fn(),
    onReconnect: jest.fn(),
  });
  return { sockets, unsubscribe };
}

async function measureReconnectDelay(sockets: FakeSocketService) {
  await jest.runAllTimersAsync();
  const closeTime = Date.now();
  sockets.closeSockets();
  await jest.runAllTimersAsync();
  return Date.now() - closeTime;
}

test('sends the token as a subprotocol, not in the URL', async () => {
  const { sockets } = startSubscription();

  await jest.runAllTimersAsync();

  expect(sockets.requests).toMatchObject([
    { url: 'wss://api.test/challenges/id/board', protocols: ['bearer', 'token'] },
  ]);
});

test('doubles the reconnect delay up to a limit', async () => {
  const { sockets } = startSubscription();
  const delays = [];

  while (delays.length < 7) delays.push(await measureReconnectDelay(sockets));

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('resets the reconnect delay after a message', async () => {
  const { sockets } = startSubscription();
  await measureReconnectDelay(sockets);

  sockets.sendMessage(buildBoard());

  expect(await measureReconnectDelay(sockets)).toBe(500);
});

test('tries again after a failed token refresh', async () => {
  const { sockets } = startSubscription(
    jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue('token'),
  );

  await jest.runAllTimersAsync();

  expect(sockets.openRequests.size).toBe(1);
});

test('opens no socket if unsubscribed while the token loads', async () => {
  const { sockets, unsubscribe } = startSubscription();

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(sockets.requests).toEqual([]);
});
