import type { TronChain } from '@sycee/domain/chains/chain';
import type { TronFacts } from '@sycee/domain/tron/facts';
import { readSigned } from '@sycee/domain/tron/transaction';
import { readTransferCall } from '@sycee/domain/tron/trc20';
import { tronError } from '@sycee/domain/tron/tron-errors';
import { z } from 'zod';
import { SettingsError } from '../../runtime/settings';
import type { AccountNode, ChainTransaction, Holding } from '../chain-node';
import { unreachable } from '../node-http';
import { tronApi } from './tron-api';
import { readBlock, readFinalBlock, readHeader, readReceipt } from './tron-blocks';
import { type IntendedSend, readAccount, readSendFacts } from './tron-send-facts';
import { readTokenBalance, readTokenFacts } from './tron-tokens';

/** A java-tron full node. */
export interface TronNode extends AccountNode<TronChain> {
  /** Refuses a token send that its dry run shows would fail. */
  sendFacts(send: IntendedSend): Promise<TronFacts>;
  /** True once the transaction is in no block and can never be. */
  hasExpired(signed: string): Promise<boolean>;
}

const broadcastSchema = z.object({
  result: z.boolean().default(false),
  code: z.string().default(''),
  message: z.string().default(''),
});

/** Any other code, such as SERVER_BUSY, says nothing about the transaction. */
const REFUSALS: Partial<Record<string, Parameters<typeof tronError>[0]>> = {
  SIGERROR: 'tron_refused',
  CONTRACT_VALIDATE_ERROR: 'tron_refused',
  CONTRACT_EXE_ERROR: 'tron_refused',
  TOO_BIG_TRANSACTION_ERROR: 'tron_refused',
  BANDWITH_ERROR: 'tron_insufficient',
  TAPOS_ERROR: 'tron_expired',
  TRANSACTION_EXPIRATION_ERROR: 'tron_expired',
};

function decode(signed: string): ChainTransaction {
  const { hash, from, signer, action } = readSigned(signed);
  if (signer !== from) throw tronError('tron_unreadable');
  const sent = { hash, sender: from, consumes: [] };
  if ('to' in action) {
    const transfers = [{ position: 'value', from, contract: null, ...action }];
    return { ...sent, target: action.to, transfers };
  }
  const call = readTransferCall(action.data);
  const transfers = call ? [{ position: 'log:0', from, contract: action.contract, ...call }] : [];
  return { ...sent, target: action.contract, transfers };
}

export function createTronNode(chain: TronChain, url: string): TronNode {
  const api = tronApi(chain, url);
  const balanceOf = async ({ address, contract }: Holding) =>
    contract ? readTokenBalance(api, contract, address) : (await readAccount(api, address)).balance;

  return {
    family: 'tron',
    chain,
    decode,
    readBlock: (height) => readBlock(api, height),
    receipt: (hash) => readReceipt(api, hash),
    balances: (holdings) => Promise.all(holdings.map(balanceOf)),
    tokenFacts: (contract) => readTokenFacts(api, contract),
    sendFacts: (send) => readSendFacts(api, send),

    async verify() {
      if ((await readHeader(api, 0)).hash !== chain.genesisHash) {
        throw new SettingsError(`The node given for ${chain.name} is on another chain.`);
      }
    },

    async head() {
      const [{ height }, final] = await Promise.all([readHeader(api), readFinalBlock(api)]);
      return { height, finalHeight: Math.min(height, final.height) };
    },

    async broadcast(signed) {
      const reply = await api(broadcastSchema, 'broadcasthex', { transaction: signed });
      if (reply.result || reply.code === 'DUP_TRANSACTION_ERROR') return;
      const refusal = REFUSALS[reply.code];
      if (!refusal) throw unreachable(chain, `${reply.code}: ${reply.message}`);
      // The node checks expiry before it looks for a duplicate.
      if (await readReceipt(api, readSigned(signed).hash)) return;
      throw tronError(refusal, { reason: reply.message });
    },

    async hasExpired(signed) {
      const { hash, expiration } = readSigned(signed);
      const final = await readHeader(api, (await readFinalBlock(api)).height);
      return final.time >= expiration && !(await readReceipt(api, hash));
    },
  };
}
