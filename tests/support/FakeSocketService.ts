import type { SocketRequest, SocketService } from '@Services/Sockets/SocketService';

export class FakeSocketService implements SocketService {
  /** Every socket that the app opened. */
  readonly requests: SocketRequest[] = [];
  readonly openRequests = new Set<SocketRequest>();

  openSocket(request: SocketRequest) {
    this.requests.push(request);
    this.openRequests.add(request);
    return () => void this.openRequests.delete(request);
  }

  sendMessage(message: unknown) {
    this.openRequests.forEach((request) => request.onMessage(JSON.stringify(message)));
  }

  /** Closes every socket from the server's side. */
  closeSockets() {
    const requests = [...this.openRequests];
    this.openRequests.clear();
    requests.forEach((request) => request.onClose());
  }
}
