export interface SocketRequest {
  url: string;
  protocols: string[];
  onMessage(text: string): void;
  /** Also called if the socket fails to open. */
  onClose(): void;
}

export interface SocketService {
  /** Returns the function that closes the socket, after which neither handler is called. */
  openSocket(request: SocketRequest): () => void;
}
