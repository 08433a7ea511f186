import { SECOND } from '@sycee/domain/time';
import { getOutbound } from '../http/outbound';
import type { Env } from '../runtime/settings';
import { nftSettings } from './settings';

const TIMEOUT_MS = 15 * SECOND;
const IPFS_URI = /^(?:ipfs:\/\/(?:ipfs\/)?|https?:\/\/[^/]+\/ipfs\/)([a-z\d]{46,})([/?].*)?$/i;
const PERCENT_ESCAPES = /(%[\da-f]{2})+/gi;

/** More lenient than RFC 2397, because contracts concatenate JSON and SVG without escaping them. */
function decodeDataUri(uri: string): Buffer {
  const separatorIndex = uri.indexOf(',');
  const payload = uri.slice(separatorIndex + 1);
  if (/;base64$/i.test(uri.slice(0, separatorIndex))) return Buffer.from(payload, 'base64');
  const isUnescapedJson = /^\s*\{\s*"/.test(payload);
  if (isUnescapedJson) return Buffer.from(payload);
  const decodeEscapes = (escapes: string) =>
    Buffer.from(escapes.replaceAll('%', ''), 'hex').toString();
  return Buffer.from(payload.replace(PERCENT_ESCAPES, decodeEscapes));
}

/** Rewrites `ipfs://` URIs and public gateway URLs to `IPFS_GATEWAY_URL`, if it is set. */
function resolveIpfsUri(env: Env, uri: string): string {
  const gatewayUrl = nftSettings(env).IPFS_GATEWAY_URL;
  const [, cid, path = ''] = IPFS_URI.exec(uri) ?? [];
  if (!gatewayUrl || !cid) return uri;
  const rootUrl = new URL(`${gatewayUrl}/ipfs/${cid}`).href;
  const url = new URL(rootUrl + path).href;
  if (!url.startsWith(rootUrl)) throw new Error(`IPFS path resolves outside CID ${cid}`);
  return url;
}

/** Reads a `data:`, HTTPS or IPFS URI that a contract supplied. Throws above `maxBytes`. */
export async function readUri(env: Env, uri: string, maxBytes: number): Promise<Buffer> {
  if (/^data:/i.test(uri)) {
    const content = decodeDataUri(uri);
    if (content.length > maxBytes) throw new Error(`data: URI exceeds maxBytes (${maxBytes})`);
    return content;
  }
  const limits = { timeoutMs: TIMEOUT_MS, maxBytes };
  const { status, body } = await getOutbound(env, resolveIpfsUri(env, uri), limits);
  if (status !== 200) throw new Error(`Expected HTTP status 200, received ${status}`);
  return body;
}
