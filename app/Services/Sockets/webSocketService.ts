import type { SocketService } from './SocketService';

export const webSocketService: SocketService = {
  openSocket({ url, protocols, onMessage, onClose }) {
    const socket = new WebSocket(url, protocols);
    socket.onmessage = ({ data }) => onMessage(data);
    socket.onclose = onClose;
    return () => {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  },
};
