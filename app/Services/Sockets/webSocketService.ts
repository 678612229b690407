import type { SocketService } from './SocketService';

export const webSocketService: SocketService = {};
