import { hex } from '@scure/base';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import { hasCode } from '@sycee/domain/errors';
import { z } from 'zod';
import { CORE_CODES, CoreError } from '../../../server/src/chains/utxo/core-rpc';
import { COINBASE_INDEX, type CoinLedger, type Entry } from './coin-ledger';
import { scanDescriptors } from './scan-descriptors';

const METHOD_NOT_FOUND = -32601;

const callSchema = z.object({
  id: z.unknown().optional(),
  method: z.string(),
  params: z.array(z.unknown()).default([]),
});

const inCoins = (units: bigint | number) => Number(units) / 1e8;

const describe = ({ hash, signed, raw }: Entry) => ({
  txid: hash,
  hex: signed,
  version: raw.version,
  locktime: raw.lockTime,
  vin: raw.inputs.map(({ txid, index, finalScriptSig, sequence }, inputIndex) => {
    const script = hex.encode(finalScriptSig);
    const txinwitness = raw.witnesses?.[inputIndex]?.map((item) => hex.encode(item));
    return index === COINBASE_INDEX
      ? { coinbase: script, sequence }
      : { txid: hex.encode(txid), vout: index, scriptSig: { hex: script }, txinwitness, sequence };
  }),
  vout: raw.outputs.map(({ amount, script }, n) => ({
    n,
    value: inCoins(amount),
    scriptPubKey: { hex: hex.encode(script) },
  })),
});

export interface CoreParts {
  chain: UtxoChain;
  ledger: CoinLedger;
  submit(signed: string): string;
  /** Per 1,000 virtual bytes. */
  feeRateWithin(blocks: number): number;
}

/** The part of Core's JSON-RPC that Sycee uses, as a node without a transaction index answers it. */
export function coreMethods({ chain, ledger, submit, feeRateWithin }: CoreParts) {
  function blockWith(hash: unknown) {
    const height = ledger.blocks.findIndex((block) => block.hash === hash);
    const block = ledger.blocks[height];
    if (!block) throw new CoreError(CORE_CODES.notFound, 'Block not found');
    return { ...block, height, previousblockhash: ledger.blocks[height - 1]?.hash };
  }

  function describeWithPrevouts(entry: Entry) {
    const minedEntries = ledger.blocks.flatMap(({ transactions }) => transactions);
    const transaction = describe(entry);
    const vin = transaction.vin.map((input) => {
      const parent = minedEntries.find(({ hash }) => hash === input.txid);
      const prevout = parent && describe(parent).vout.find(({ n }) => n === input.vout);
      return { ...input, prevout };
    });
    return { ...transaction, vin };
  }

  const methods: Partial<Record<string, (...params: unknown[]) => unknown>> = {
    getblockcount: () => ledger.blocks.length - 1,
    getrawmempool: () => [...ledger.mempool.keys()],
    getmempoolinfo: () => ({ size: ledger.mempool.size, mempoolminfee: inCoins(1000) }),
    estimatesmartfee: (blocks) => ({ blocks, feerate: inCoins(feeRateWithin(Number(blocks))) }),
    sendrawtransaction: (signed) => submit(String(signed)),
    scantxoutset: (_action, objects) => scanDescriptors(chain, ledger, objects),
    getblockhash(height) {
      const block = ledger.blocks[Number(height)];
      if (!block) throw new CoreError(CORE_CODES.invalidParameter, 'Block height out of range');
      return block.hash;
    },
    getblock(hash, verbosity) {
      const { transactions, ...header } = blockWith(hash);
      const tx = transactions.map((entry) => (verbosity === 2 ? describe(entry) : entry.hash));
      return { ...header, tx };
    },
    getrawtransaction(hash, verbosity, block) {
      const entries = block ? blockWith(block).transactions : [...ledger.mempool.values()];
      const entry = entries.find((candidate) => candidate.hash === hash);
      if (!entry) throw new CoreError(CORE_CODES.notFound, 'No such transaction found');
      // Litecoin Core has no verbosity 2, and a mempool transaction has no undo data.
      const hasPrevouts = verbosity === 2 && chain.key === 'bitcoin' && block;
      if (hasPrevouts) return describeWithPrevouts(entry);
      return verbosity ? describe(entry) : entry.signed;
    },
    gettxout(hash, vout, withMempool = true) {
      const outpoint = `${hash}:${vout}`;
      if (withMempool && ledger.spenderOf(outpoint)) return null;
      const coin = withMempool ? ledger.coinAt(outpoint) : ledger.unspent.get(outpoint);
      if (!coin) return null;
      return { value: inCoins(coin.amount), scriptPubKey: { hex: hex.encode(coin.script) } };
    },
  };

  async function answer(call: unknown) {
    const { id, method, params } = callSchema.parse(call);
    const failure = (code: number, message: string) => ({
      id,
      result: null,
      error: { code, message },
    });
    const run = methods[method];
    if (!run) return failure(METHOD_NOT_FOUND, 'Method not found');
    try {
      return { id, result: await run(...params), error: null };
    } catch (error) {
      if (error instanceof CoreError) return failure(error.code, error.message);
      if (!hasCode(error, 'coins_unreadable')) throw error;
      return failure(CORE_CODES.undecodable, 'TX decode failed');
    }
  }

  return (body: unknown) => (Array.isArray(body) ? Promise.all(body.map(answer)) : answer(body));
}
