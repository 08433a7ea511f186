import { randomBytes } from 'node:crypto';
import { hex } from '@scure/base';
import { RawTx, Script } from '@scure/btc-signer';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import {
  hashOf,
  outpointName,
  outpointsOf,
  type RawOutput,
  readTransaction,
} from '@sycee/domain/utxo/raw-transaction';
import type { StateFile } from '../stand-in';

export interface Block<Transaction = Entry> {
  hash: string;
  time: number;
  transactions: Transaction[];
}
export interface SavedCoins {
  blocks: Block<string>[];
  mempool: string[];
}

export function toEntry(signed: string) {
  const raw = readTransaction(signed);
  return { signed, raw, hash: hashOf(raw), spends: outpointsOf(raw).map(outpointName) };
}
export type Entry = ReturnType<typeof toEntry>;

export const COINBASE_INDEX = 0xffff_ffff;
const NO_REWARD = [{ amount: 0n, script: Script.encode(['RETURN']) }];

function coinbase(outputs: RawOutput[]): Entry {
  const input = { txid: new Uint8Array(32), index: COINBASE_INDEX, sequence: 0 };
  const inputs = [{ ...input, finalScriptSig: randomBytes(8) }];
  return toEntry(hex.encode(RawTx.encode({ version: 2, lockTime: 0, inputs, outputs })));
}

/** Blocks, the mempool and the unspent coins that follow from them. */
export function coinLedger(chain: UtxoChain, file: StateFile<SavedCoins>, premine: RawOutput[]) {
  const blocks: Block[] = [];
  const mempool = new Map<string, Entry>();
  const unspent = new Map<string, RawOutput & { hash: string; vout: number; height: number }>();
  const now = () => Math.floor(Date.now() / 1000);

  function connect(block: Block) {
    const height = blocks.push(block) - 1;
    for (const { hash, raw, spends } of block.transactions) {
      for (const outpoint of spends) unspent.delete(outpoint);
      for (const [vout, output] of raw.outputs.entries()) {
        const coin = { ...output, hash, vout, height };
        if (coin.amount > 0n) unspent.set(outpointName(coin), coin);
      }
    }
  }

  function save() {
    const bytesOf = (entries: Iterable<Entry>) => Array.from(entries, ({ signed }) => signed);
    file.save({
      blocks: blocks.map((block) => ({ ...block, transactions: bytesOf(block.transactions) })),
      mempool: bytesOf(mempool.values()),
    });
  }

  /** A confirmed unspent coin or one made in the mempool, whether or not the mempool spends it. */
  function coinAt(outpoint: string): RawOutput | undefined {
    const [hash = '', vout] = outpoint.split(':');
    return unspent.get(outpoint) ?? mempool.get(hash)?.raw.outputs[Number(vout)];
  }

  function addBlock(entries: Entry[]) {
    const transactions = [coinbase(NO_REWARD), ...entries];
    connect({ hash: randomBytes(32).toString('hex'), time: now(), transactions });
  }

  /** Also removes whatever is left without its coins. Parents come before their children. */
  function evict(hashes: string[]) {
    for (const { hash, spends } of mempool.values()) {
      if (hashes.includes(hash) || !spends.every(coinAt)) mempool.delete(hash);
    }
    save();
  }

  for (const block of file.saved?.blocks ?? []) {
    connect({ ...block, transactions: block.transactions.map(toEntry) });
  }
  for (const entry of file.saved?.mempool.map(toEntry) ?? []) mempool.set(entry.hash, entry);
  if (!file.saved) {
    connect({ hash: chain.genesisHash, time: now(), transactions: [coinbase(premine)] });
  }

  return {
    blocks,
    mempool,
    unspent,
    coinAt,
    evict,
    spenderOf: (outpoint: string) =>
      [...mempool.values()].find(({ spends }) => spends.includes(outpoint)),
    admit(entry: Entry, replaced: Entry[]) {
      mempool.set(entry.hash, entry);
      evict(replaced.map(({ hash }) => hash));
    },
    mine(count: number) {
      for (let mined = 0; mined < count; mined += 1) {
        addBlock([...mempool.values()]);
        mempool.clear();
      }
      save();
    },
    reorganize(depth: number) {
      const kept = blocks.splice(0).filter((_, at, all) => at === 0 || at < all.length - depth);
      unspent.clear();
      kept.forEach(connect);
      for (let mined = 0; mined <= depth; mined += 1) addBlock([]);
      evict([]);
    },
  };
}
export type CoinLedger = ReturnType<typeof coinLedger>;
