import {
  bytes,
  type Endpoint,
  type InputOf,
  type RawInput,
  type ReplyOf,
  urlOf,
} from '@sycee/domain/api/endpoint';
import { requestError } from '@sycee/domain/api/request-errors';
import { refusalSchema, SyceeError } from '@sycee/domain/errors';
import axios, { type AxiosResponse } from 'axios';
import { toUtf8String } from 'ethers';
import { Subject } from 'rxjs';
import type { Device } from '@/device/device';
import type { SessionStore } from '@/stores/session';
import type { Connection } from './connection';
import { createRequestKeys } from './request-keys';

const TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 600_000;

export interface CallOptions {
  /** The share of an upload that has been sent, from 0 to 1. */
  onProgress?(share: number): void;
  /** Aborts the request. The call then rejects, and the app is not marked offline. */
  signal?: AbortSignal;
}

export type Api = ReturnType<typeof createApi>;

export function createApi(
  device: Device,
  serverUrl: string,
  session: SessionStore,
  connection: Connection,
) {
  const http = axios.create({ baseURL: serverUrl, validateStatus: null });
  const keyFor = createRequestKeys(device);
  const alreadyDone = new Subject<void>();
  let serverAheadMs: number | undefined;

  function send(endpoint: Endpoint, input: RawInput, headers: object, options: CallOptions) {
    const { onProgress, signal } = options;
    const upload = input.body instanceof Uint8Array && new Uint8Array(input.body).buffer;
    const download = endpoint.reply === bytes;
    return http.request({
      method: endpoint.method,
      url: urlOf(endpoint, input),
      data: upload || input.body,
      responseType: download ? 'arraybuffer' : 'json',
      timeout: upload || download ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS,
      headers: { ...headers, ...(upload && { 'content-type': 'application/octet-stream' }) },
      signal,
      onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
    });
  }

  /** A proxy's error page or a hotel's portal has no server time, and is no answer. */
  function requireOurs(response: AxiosResponse | undefined): AxiosResponse {
    const serverTime = Number(response?.headers['x-server-time']);
    connection.report(serverTime > 0);
    if (!response || !serverTime) throw requestError('no_connection');
    serverAheadMs = serverTime - device.monotonicMs();
    return response;
  }

  function refusalOf({ data, status }: AxiosResponse): SyceeError {
    const body =
      data instanceof ArrayBuffer ? JSON.parse(toUtf8String(new Uint8Array(data))) : data;
    const refusal = refusalSchema.safeParse(body).data;
    return refusal ? new SyceeError(refusal, status) : requestError('server_error');
  }

  return {
    /** Emits when a retried request turns out to have gone through the first time. */
    alreadyDone: alreadyDone.asObservable(),

    /** The server's time in milliseconds, whatever the phone's clock says. */
    serverNow: () =>
      serverAheadMs === undefined ? Date.now() : Math.round(device.monotonicMs() + serverAheadMs),

    async call<E extends Endpoint>(
      endpoint: E,
      input?: InputOf<E>,
      options: CallOptions = {},
    ): Promise<ReplyOf<E>> {
      const { token } = session.getState();
      const requestKey = endpoint.idempotent && (await keyFor([endpoint.path, input]));
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(requestKey && { 'idempotency-key': requestKey.key }),
      };
      const response = requireOurs(
        await send(endpoint, (input ?? {}) as RawInput, headers, options).catch((error) => {
          if (axios.isCancel(error)) throw error;
          return undefined;
        }),
      );
      if (requestKey && settlesKey(response.status)) await requestKey.forget();
      if (response.status === 401 && session.getState().token === token)
        session.setState({ token: null });
      if (response.status >= 300) throw refusalOf(response);
      if (requestKey?.isRetry && response.headers['idempotent-replayed']) alreadyDone.next();
      return endpoint.reply === bytes
        ? (new Uint8Array(response.data) as ReplyOf<E>)
        : response.data;
    },
  };
}

// These are refused before the key is looked at, so they say nothing of an earlier try.
export const settlesKey = (status: number) => status < 500 && ![401, 403, 429].includes(status);

/** Whether a failed call may have taken effect all the same. */
export const isUnanswered = (error: unknown) => error instanceof SyceeError && error.status >= 500;
