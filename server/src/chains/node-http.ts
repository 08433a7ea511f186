import type { Chain } from '@sycee/domain/chains/chain';
import { chainError } from '@sycee/domain/chains/chains';
import axios from 'axios';

const TIMEOUT_MS = 20_000;

/** Users read that the chain is not answering; the log also gets the reason. */
export const unreachable = (chain: Chain, reason: string) =>
  Object.assign(chainError('chain_unreachable', { chain: chain.name }), { reason });

/** Posts JSON to a node. Its errors leave out the request, which holds the node's password. */
export async function postToNode(chain: Chain, url: string, body: unknown, timeout = TIMEOUT_MS) {
  try {
    return (await axios.post<unknown>(url, body, { timeout, proxy: false, maxRedirects: 0 })).data;
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    throw unreachable(chain, String(error.response?.status ?? error.code));
  }
}
