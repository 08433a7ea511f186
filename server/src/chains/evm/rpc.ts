import type { EvmChain } from '@sycee/domain/chains/chain';
import { chainError } from '@sycee/domain/chains/chains';
import { SyceeError } from '@sycee/domain/errors';
import { SECOND } from '@sycee/domain/time';
import axios from 'axios';
import { toQuantity } from 'ethers';
import pLimit from 'p-limit';
import { SettingsError } from '../../runtime/settings';

const TIMEOUT_MS = 20 * SECOND;
const MAX_IN_FLIGHT = 32;
const MAX_REPLY_BYTES = 256 * 1024 * 1024;
const METHOD_NOT_FOUND = -32601;
const EXECUTION_REVERTED = 3;

export type Rpc = <Answer>(method: string, params?: unknown[]) => Promise<Answer>;

/** To users, the chain is not answering. It never holds the node's URL, which may hold a key. */
export class NodeFault extends SyceeError {
  constructor(
    chain: EvmChain,
    readonly reason: string,
    /** Set when the node itself answered with an error. */
    readonly rpcCode?: number,
  ) {
    const { refusal, status } = chainError('chain_unreachable', { chain: chain.name });
    super(refusal, status);
  }
}

/** Clients agree on few error codes, so the wording has to be read too. */
export const nodeSaid = (error: unknown, wording: RegExp, code?: number): error is NodeFault =>
  error instanceof NodeFault &&
  error.rpcCode !== undefined &&
  (error.rpcCode === code || wording.test(error.reason));

export const isUnsupported = (error: unknown): boolean =>
  nodeSaid(
    error,
    /(method|debug_|trace_|eth_).*(not (found|supported|available|allowed|enabled|whitelisted)|does not exist|disabled)|unsupported method/i,
    METHOD_NOT_FOUND,
  );

export const isRevert = (error: unknown): error is NodeFault =>
  nodeSaid(
    error,
    /revert|out of ?gas|gas required exceeds|invalid (opcode|jump)|stack (underflow|limit)|write protection|return data out of bounds|gas uint64 overflow|VM (execution )?(error|exception)/i,
    EXECUTION_REVERTED,
  );

export const blockTag = (at: string | number = 'latest') =>
  typeof at === 'number' ? toQuantity(at) : at;

export function connectRpc(chain: EvmChain, url: string) {
  const queue = pLimit(MAX_IN_FLIGHT);
  const http = axios.create({
    maxContentLength: MAX_REPLY_BYTES,
    maxRedirects: 0,
    validateStatus: null,
    proxy: false,
  });
  let verified = false;

  async function request<Answer>(method: string, params: unknown[] = []): Promise<Answer> {
    type Reply = { result?: Answer; error?: { code: number; message: string } } | null;
    // The time runs in the queue too, so that a hung node cannot pile up requests.
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const { status, data } = await queue(() =>
      http.post<Reply>(url, { jsonrpc: '2.0', id: 1, method, params }, { signal }),
    ).catch((error: NodeJS.ErrnoException) => {
      verified = false;
      throw new NodeFault(chain, signal.aborted ? 'timed out' : String(error.code));
    });
    if (data?.error) throw new NodeFault(chain, String(data.error.message), data.error.code);
    if (data?.result === undefined) throw new NodeFault(chain, `HTTP ${status}`);
    return data.result;
  }

  async function verify(): Promise<void> {
    const found = Number(await request<string>('eth_chainId'));
    if (found !== chain.chainId) {
      throw new SettingsError(
        `The node given for ${chain.name} is on chain ${found}, not ${chain.chainId}.`,
      );
    }
    verified = true;
  }

  // A node that was down at the start, or since, is checked before anything it says is believed.
  const rpc: Rpc = async (method, params) => {
    if (!verified) await verify();
    return request(method, params);
  };
  return { rpc, verify };
}
