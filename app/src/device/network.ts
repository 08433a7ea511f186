export interface Network {
  /** Fires once with the current state, then on each change. Returns the way to stop. */
  subscribe(listener: (online: boolean) => void): () => void;
}

export interface SocketListeners {
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface DeviceSocket {
  /** Drops the text unless the socket is open: wait for the server's first message. */
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (url: string, token: string, listeners: SocketListeners) => DeviceSocket;
