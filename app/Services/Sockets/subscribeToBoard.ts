import { noop, random } from 'es-toolkit';

import type { Board } from '@Generated/types.gen';
import { zBoard } from '@Generated/zod.gen';

import type { SocketService } from './SocketService';

const MIN_DELAY_MILLISECONDS = 1000;
const MAX_DELAY_MILLISECONDS = 30_000;

interface BoardSubscription {
  sockets: SocketService;
  baseUrl: string;
  challengeId: string;
  getAccessToken(): Promise<string>;
  onBoard(board: Board): void;
  /** Called before each attempt after the first. */
  onReconnect(): void;
}

/** Keeps a socket open, with exponential backoff. Returns the function that unsubscribes. */
export function subscribeToBoard(subscription: BoardSubscription): () => void {
  const { sockets, baseUrl, challengeId, getAccessToken, onBoard, onReconnect } = subscription;
  let isSubscribed = true;
  let delay = MIN_DELAY_MILLISECONDS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket = noop;

  function handleMessage(text: string): void {
    delay = MIN_DELAY_MILLISECONDS;
    const { data: board, error } = zBoard.safeParse(JSON.parse(text));
    if (board) onBoard(board);
    else console.error('the socket message is not a Board', error);
  }

  function scheduleReconnect(): void {
    if (!isSubscribed) return;
    timer = setTimeout(
      () => {
        onReconnect();
        void connectSocket();
      },
      random(delay / 2, delay),
    );
    delay = Math.min(delay * 2, MAX_DELAY_MILLISECONDS);
  }

  async function connectSocket(): Promise<void> {
    const accessToken = await getAccessToken().catch(scheduleReconnect);
    if (!accessToken || !isSubscribed) return;
    closeSocket = sockets.openSocket({
      url: `${baseUrl.replace(/^http/, 'ws')}/challenges/${challengeId}/board`,
      protocols: ['bearer', accessToken],
      onMessage: handleMessage,
      onClose: scheduleReconnect,
    });
  }

  void connectSocket();
  return () => {
    isSubscribed = false;
    clearTimeout(timer);
    closeSocket();
  };
}
