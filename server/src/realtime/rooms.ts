import type { WebSocket } from 'ws';

export function createRooms() {
  const rooms = new Map<string, Set<WebSocket>>();
  return {
    socketsIn: (room: string): Iterable<WebSocket> => rooms.get(room) ?? [],

    /** Gives the socket's `follow`. It leaves all of its rooms when it closes. */
    admit(socket: WebSocket) {
      const slots = new Map<string, string>();
      const follow = (slot: string, room: string | null) => {
        const previous = slots.get(slot);
        if (previous) {
          rooms.get(previous)?.delete(socket);
          if (rooms.get(previous)?.size === 0) rooms.delete(previous);
          slots.delete(slot);
        }
        if (room && socket.readyState === socket.OPEN) {
          slots.set(slot, room);
          rooms.set(room, (rooms.get(room) ?? new Set()).add(socket));
        }
      };
      socket.on('close', () => {
        for (const slot of slots.keys()) follow(slot, null);
      });
      return follow;
    },
  };
}
