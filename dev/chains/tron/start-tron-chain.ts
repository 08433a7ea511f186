import { secp256k1 } from '@noble/curves/secp256k1.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { tronAddressOf } from '@sycee/domain/addresses/from-public-key';
import { parseAddress } from '@sycee/domain/addresses/parse-address';
import type { TronChain } from '@sycee/domain/chains/chain';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { HOUR, MINUTE } from '@sycee/domain/time';
import { signTron } from '@sycee/domain/tron/sign';
import { referenceTo, type TronAction } from '@sycee/domain/tron/transaction';
import { writeTransferCall } from '@sycee/domain/tron/trc20';
import type { LocalChain, LocalChainOptions } from '../local-chain';
import { serveNode, stateFile } from '../stand-in';
import { draftOf } from './tron-accounts';
import { type SavedTron, tronLedger } from './tron-ledger';
import { TRON_USDT } from './usdt-contract';
import { walletMethods } from './wallet-methods';

export interface LocalTronChain extends LocalChain {
  /** Sets an address's staked resources, and mines a block. */
  stake(address: string, limits: { energy?: number; bandwidth?: number }): void;
  /** The node forgets every waiting transaction. */
  dropPending(): void;
  /** Dates later blocks ahead, so that transactions expire. */
  skipTime(ms: number): void;
}

const FAUCET_KEY = sha256(Buffer.from('Sycee local TRON faucet'));
const FAUCET_UNITS = 5e15;
/** Sends expire by the newest block's time, so even an idle chain must not fall far behind. */
const LONGEST_IDLE = 5 * MINUTE;

const isLocalTron = (local: LocalChain): local is LocalTronChain => 'stake' in local;

export function localTron(local: LocalChain): LocalTronChain {
  if (!isLocalTron(local)) throw new Error(`${local.chain.name} is not a local TRON chain`);
  return local;
}

function paymentOf(to: string, asset: string, amount: bigint): TronAction {
  if (asset === 'trx') return { to, amount };
  if (asset === 'usdt') return { contract: TRON_USDT, data: writeTransferCall(to, amount) };
  throw new Error(`TRON has no ${asset}`);
}

/** A stand-in for a java-tron full node, with USDT as its one contract. */
export async function startTronChain(
  chain: TronChain,
  options: LocalChainOptions = {},
): Promise<LocalTronChain> {
  const faucet = tronAddressOf(secp256k1.getPublicKey(FAUCET_KEY));
  const premine = draftOf({}, Date.now());
  Object.assign(premine.account(faucet), { active: true, trx: FAUCET_UNITS, usdt: FAUCET_UNITS });
  const ledger = tronLedger(chain, stateFile<SavedTron>(chain, options), premine.changed);
  let automine = true;
  let payments = 0;

  function submit(signed: string): string {
    const hash = ledger.submit(signed);
    if (automine) ledger.mine(1);
    return hash;
  }
  const answer = walletMethods(ledger, submit);
  const node = await serveNode(chain, (body, path) => {
    if (automine && Date.now() - ledger.head().time > LONGEST_IDLE) ledger.mine(1);
    return answer(body, path);
  });

  return {
    ...node,
    assets: ['trx', 'usdt'],
    mine: async (blocks) => ledger.mine(blocks),
    finalize: async () => ledger.mine(chain.confirmations),
    reorganize: async (depth) => ledger.reorganize(depth),
    dropPending: ledger.dropPending,
    skipTime: ledger.skipTime,
    async pay(address, asset, amount) {
      const { id, time } = ledger.head();
      payments += 1;
      const transaction = {
        from: faucet,
        action: paymentOf(parseAddress(address, chain), asset, parseAmount(amount, 6)),
        reference: referenceTo(id),
        timestamp: time + payments,
        expiration: time + HOUR,
        feeLimit: 100_000_000n,
      };
      return submit(signTron({ transaction }, () => FAUCET_KEY).signed);
    },
    async setAutomine(on) {
      automine = on;
    },
    stake(address, limits) {
      ledger.change((draft) => Object.assign(draft.account(address).limits, limits));
      ledger.mine(1);
    },
  };
}
