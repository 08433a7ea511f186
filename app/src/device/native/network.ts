import NetInfo from '@react-native-community/netinfo';
import type { Network, OpenSocket } from '../network';

export function createNetwork(): Network {
  // Left alone, the library polls a Google address to see whether the internet is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export const openSocket: OpenSocket = (url, token, { onMessage, onClose }) => {
  const abnormalClosure = 1006;
  const socket = new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
  socket.onmessage = ({ data }) => onMessage(data);
  socket.onclose = ({ code }) => onClose(code ?? abnormalClosure);
  return {
    send(text) {
      if (socket.readyState === WebSocket.OPEN) socket.send(text);
    },
    close: () => socket.close(),
  };
};
