import type { Socket } from 'node:net';
import type { WebSocket } from 'ws';

const MAX_BACKLOG_BYTES = 8 * 1024 * 1024;
const TEXT_FRAME = { binary: false };

/** `frame` is JSON in UTF-8. */
export type SendFrame = (frame: Buffer) => void;

/** Corks `tcpSocket` until the next tick, so the frames of one commit share one write syscall. */
export function createFrameSender(socket: WebSocket, tcpSocket: Socket): SendFrame {
  const uncorkSocket = () => tcpSocket.uncork();
  return (frame) => {
    if (!tcpSocket.writableCorked) {
      if (socket.bufferedAmount > MAX_BACKLOG_BYTES) return socket.terminate();
      tcpSocket.cork();
      process.nextTick(uncorkSocket);
    }
    socket.send(frame, TEXT_FRAME);
  };
}
