import type { UtxoChain } from '@sycee/domain/chains/chain';
import { SECOND } from '@sycee/domain/time';
import type { FeeRates } from '@sycee/domain/utxo/facts';
import type { Outpoint } from '@sycee/domain/utxo/raw-transaction';
import { utxoError } from '@sycee/domain/utxo/utxo-errors';
import { z } from 'zod';
import { SettingsError } from '../../runtime/settings';
import type { BaseNode, ChainReceipt, ChainTransaction } from '../chain-node';
import { CORE_CODES, CoreError, coreRpc } from './core-rpc';
import { coreTransactionSchema, decodeSigned, fromCoreTransaction } from './core-transaction';
import { readFeeRates } from './fee-rates';
import { type InputAddresses, readInputAddresses } from './input-addresses';
import { type CoinScan, type ScanRequest, scanBalances, scanCoins } from './scan-coins';

/** Bitcoin Core or Litecoin Core, with no wallet and no transaction index. */
export interface UtxoNode extends BaseNode<UtxoChain> {
  blockHash(height: number): Promise<string>;
  feeRates(): Promise<FeeRates>;
  mempoolHashes(): Promise<string[]>;
  /** Leaves out those that have left the mempool meanwhile. */
  mempoolTransactions(hashes: string[]): Promise<ChainTransaction[]>;
  areUnspent(outpoints: Outpoint[], view: { mempool: boolean }): Promise<boolean[]>;
  scanCoins<Request extends ScanRequest>(requests: Request[]): Promise<CoinScan<Request>>;
  scanBalances(requests: ScanRequest[]): Promise<Map<ScanRequest, bigint>>;
  readInputAddresses(hash: string, height: number): Promise<InputAddresses>;
}

/** Without an index a transaction is found only by asking block by block. */
const RECEIPT_BLOCKS = 100;
const REFUSALS = [CORE_CODES.undecodable, CORE_CODES.missingInputs, CORE_CODES.rejected];

const blockSchema = z.object({
  hash: z.string(),
  previousblockhash: z.string().default(''),
  time: z.number(),
  tx: z.array(coreTransactionSchema),
});

function toRefusal({ message }: CoreError) {
  if (/missing|mempool-conflict/i.test(message)) return utxoError('coins_spent');
  if (/fee not met|insufficient fee/.test(message)) return utxoError('coins_fee_too_low');
  return utxoError('coins_refused', { reason: message });
}

export function createUtxoNode(chain: UtxoChain, url: string): UtxoNode {
  const rpc = coreRpc(chain, url);
  const tipHeight = () => rpc.call(z.number(), 'getblockcount');
  const blockHash = (height: number) => rpc.call(z.string(), 'getblockhash', [height]);

  async function receipt(hash: string): Promise<ChainReceipt | null> {
    const tip = await tipHeight();
    const heights = Array.from({ length: Math.min(tip, RECEIPT_BLOCKS) }, (_, back) => [
      tip - back,
    ]);
    const blocks = await rpc.each(z.string(), 'getblockhash', heights);
    const lookups = blocks.map((block) => [hash, false, block]);
    const back = (await rpc.each(z.string(), 'getrawtransaction', lookups)).findIndex(Boolean);
    return back < 0 ? null : { height: tip - back, succeeded: true, fee: null };
  }

  return {
    family: 'utxo',
    chain,
    blockHash,
    receipt,
    decode: (signed) => decodeSigned(signed, chain),
    feeRates: () => readFeeRates(rpc),
    mempoolHashes: () => rpc.call(z.array(z.string()), 'getrawmempool'),
    scanCoins: (requests) => scanCoins(rpc, chain, requests),
    scanBalances: (requests) => scanBalances(rpc, chain, requests),
    readInputAddresses: async (hash, height) =>
      readInputAddresses(rpc, chain, hash, await blockHash(height)),

    async verify() {
      if ((await blockHash(0)) !== chain.genesisHash) {
        throw new SettingsError(`The node given for ${chain.name} is on another chain.`);
      }
    },

    async head() {
      const height = await tipHeight();
      return { height, finalHeight: Math.max(0, height - chain.confirmations + 1) };
    },

    async readBlock(height) {
      const block = await rpc.call(blockSchema, 'getblock', [await blockHash(height), 2]);
      return {
        height,
        hash: block.hash,
        parentHash: block.previousblockhash,
        time: new Date(block.time * SECOND),
        transactions: block.tx.map((transaction) => fromCoreTransaction(transaction, chain)),
      };
    },

    async mempoolTransactions(hashes) {
      const lookups = hashes.map((hash) => [hash, true]);
      const replies = await rpc.each(coreTransactionSchema, 'getrawtransaction', lookups);
      return replies.flatMap((reply) => (reply ? [fromCoreTransaction(reply, chain)] : []));
    },

    async areUnspent(outpoints, { mempool }) {
      const lookups = outpoints.map(({ hash, vout }) => [hash, vout, mempool]);
      return (await rpc.each(z.object({}), 'gettxout', lookups)).map(Boolean);
    },

    async broadcast(signed) {
      try {
        await rpc.call(z.string(), 'sendrawtransaction', [signed]);
      } catch (error) {
        if (!(error instanceof CoreError)) throw error;
        if (error.code === CORE_CODES.alreadyMined || error.message.includes('txn-already')) return;
        // A mined transaction whose outputs are all spent is reported as missing its inputs.
        const maybeMined = error.code === CORE_CODES.missingInputs;
        if (maybeMined && (await receipt(decodeSigned(signed, chain).hash))) return;
        throw REFUSALS.includes(error.code) ? toRefusal(error) : error;
      }
    },
  };
}
