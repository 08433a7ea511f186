import type { Network, OpenSocket } from '../../../app/src/device/network';

export const network: Network = {
  subscribe(listener) {
    const subscription = new AbortController();
    const report = () => listener(navigator.onLine);
    window.addEventListener('online', report, { signal: subscription.signal });
    window.addEventListener('offline', report, { signal: subscription.signal });
    report();
    return () => subscription.abort();
  },
};

export const openSocket: OpenSocket = (url, token, { onMessage, onClose }) => {
  // A browser cannot set headers on a socket, so the token travels as a subprotocol.
  const socket = new WebSocket(url, ['bearer', token]);
  socket.addEventListener('message', ({ data }) => onMessage(data));
  socket.addEventListener('close', ({ code }) => onClose(code));
  return {
    send: (text) => socket.readyState === WebSocket.OPEN && socket.send(text),
    close: () => socket.close(),
  };
};
