export type SocketService = object;
