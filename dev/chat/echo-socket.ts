import { sendMessage } from '@sycee/domain/api/chat-messages';
import { requestError } from '@sycee/domain/api/request-errors';
import { type Frame, socketReady } from '@sycee/domain/api/socket';
import type { OpenSocket } from '../../app/src/device/network';

/** A socket in memory that acknowledges each message and stores none, after a number of faults. */
export function echoSocket({ faults = 0 } = {}) {
  const heard: string[] = [];
  const openSocket: OpenSocket = (_url, _token, { onMessage }) => {
    const emit = (frame: Frame) => queueMicrotask(() => onMessage(JSON.stringify(frame)));
    emit({ type: socketReady.type, data: {} });
    return {
      send(text) {
        const { type, id, data } = JSON.parse(text);
        if (type === sendMessage.type && heard.push(data.id) <= faults) {
          const { status, refusal } = requestError('server_error');
          return emit({ type: 'refusal', id, status, data: refusal });
        }
        const placement = { seq: heard.length, createdAt: new Date().toISOString() };
        emit({
          type: 'reply',
          id,
          data: { ...placement, state: 'sent', senderName: '', epoch: data.epoch },
        });
      },
      close() {},
    };
  };
  return { openSocket, heard };
}
