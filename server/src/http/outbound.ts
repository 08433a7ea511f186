import type { Readable } from 'node:stream';
import axios, { type AxiosResponse } from 'axios';
import ipaddr from 'ipaddr.js';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { commaList, defineSettings, type Env } from '../runtime/settings';

export const outboundSettings = defineSettings({
  OUTBOUND_ALLOWED_HOSTS: commaList
    .transform((hosts) => hosts.map((host) => host.toLowerCase()))
    .default([]),
});

const MAX_REDIRECTS = 3;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

// Validates the resolved addresses that the socket connects to, which defeats DNS rebinding.
const filteringAgent = new RequestFilteringHttpsAgent();

export type OutboundErrorCode =
  | 'invalid_url'
  | 'blocked_address'
  | 'timeout'
  | 'response_too_large'
  | 'too_many_redirects'
  | 'connection_failed';

export class OutboundError extends Error {
  constructor(readonly code: OutboundErrorCode) {
    super(`Outbound request failed: ${code}`);
  }
}

export interface OutboundLimits {
  /** Deadline for the whole request: DNS, connection, redirects and response body. */
  timeoutMs: number;
  /** Maximum size of the response body after decompression. */
  maxBytes: number;
}

export interface OutboundResponse {
  status: number;
  body: Buffer;
}

interface OutboundRequest {
  method: 'GET' | 'POST';
  headers?: Record<string, string>;
  data?: Buffer;
  signal: AbortSignal;
}

function isAllowedHost(env: Env, url: URL): boolean {
  const allowedHosts = outboundSettings(env).OUTBOUND_ALLOWED_HOSTS;
  return allowedHosts.includes(url.host) || allowedHosts.includes(url.hostname);
}

function isNonPublicHostname(hostname: string): boolean {
  const address = hostname.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(address)) return ipaddr.parse(address).range() !== 'unicast';
  return /(^|\.)localhost\.?$/.test(hostname);
}

function parseUrl(env: Env, text: string, base?: URL): URL {
  if (!URL.canParse(text, base?.href)) throw new OutboundError('invalid_url');
  const url = new URL(text, base);
  const protocols = isAllowedHost(env, url) ? ['https:', 'http:'] : ['https:'];
  if (!protocols.includes(url.protocol) || url.username || url.password) {
    throw new OutboundError('invalid_url');
  }
  return url;
}

/**
 * Validates a URL before it is stored, without DNS or a connection. Throws `invalid_url` or
 * `blocked_address`. A hostname that passes can still be blocked when a request resolves it.
 */
export function validateOutboundUrl(env: Env, text: string): URL {
  const url = parseUrl(env, text);
  if (!isAllowedHost(env, url) && isNonPublicHostname(url.hostname)) {
    throw new OutboundError('blocked_address');
  }
  return url;
}

function sendRequest(env: Env, url: URL, request: OutboundRequest) {
  return axios.request<Readable>({
    ...request,
    url: url.href,
    headers: { 'user-agent': 'Sycee', ...request.headers },
    httpsAgent: isAllowedHost(env, url) ? undefined : filteringAgent,
    proxy: false,
    maxRedirects: 0,
    responseType: 'stream',
    validateStatus: null,
  });
}

async function readBody({ data }: AxiosResponse<Readable>, maxBytes: number) {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of data as AsyncIterable<Buffer>) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount > maxBytes) break;
  }
  return { body: Buffer.concat(chunks).subarray(0, maxBytes), truncated: byteCount > maxBytes };
}

/** Maps every failure to an `OutboundError`. Axios errors are dropped: they hold request headers. */
async function runWithTimeout(
  timeoutMs: number,
  run: (signal: AbortSignal) => Promise<OutboundResponse>,
): Promise<OutboundResponse> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await run(signal);
  } catch (error) {
    if (error instanceof OutboundError) throw error;
    if (signal.aborted) throw new OutboundError('timeout');
    // request-filtering-agent rejects with a plain Error that has no code.
    const isBlocked = error instanceof Error && error.message.includes('is not allowed');
    throw new OutboundError(isBlocked ? 'blocked_address' : 'connection_failed');
  }
}

/** GETs an untrusted URL, validating each redirect target. Resolves for any HTTP status. */
export function getOutbound(env: Env, url: string, limits: OutboundLimits) {
  return runWithTimeout(limits.timeoutMs, async (signal) => {
    let target = parseUrl(env, url);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount += 1) {
      const response = await sendRequest(env, target, { method: 'GET', signal });
      const location: unknown = response.headers.location;
      if (!REDIRECT_STATUSES.has(response.status) || typeof location !== 'string') {
        const { body, truncated } = await readBody(response, limits.maxBytes);
        if (truncated) throw new OutboundError('response_too_large');
        return { status: response.status, body };
      }
      response.data.destroy();
      target = parseUrl(env, location, target);
    }
    throw new OutboundError('too_many_redirects');
  });
}

/**
 * POSTs `body` byte for byte to an untrusted URL. Resolves for any HTTP status, follows no
 * redirect, and truncates the response body to `maxBytes`.
 */
export function postOutbound(
  env: Env,
  url: string,
  options: OutboundLimits & { headers: Record<string, string>; body: string },
) {
  return runWithTimeout(options.timeoutMs, async (signal) => {
    const response = await sendRequest(env, parseUrl(env, url), {
      method: 'POST',
      headers: options.headers,
      data: Buffer.from(options.body),
      signal,
    });
    const { body } = await readBody(response, options.maxBytes);
    return { status: response.status, body };
  });
}
