import { Script } from '@scure/btc-signer';
import { equalBytes } from '@scure/btc-signer/utils.js';
import type { RawOutput } from './raw-transaction';

/**
 * An output that makes a Bitcoin transaction invalid on Litecoin. An imported key is the same on
 * both chains and a signature commits to neither, so a server could present litecoins as bitcoins.
 *
 * Litecoin reads witness version 9 as an MWEB peg-in, and rejects a block unless it has a kernel
 * whose hash equals the program. No kernel hashes to this one. Bitcoin relays an output to any
 * witness version from `amount`, its dust limit. Miners can claim it, so plans count it as fee.
 */
export const REPLAY_GUARD: RawOutput = {
  script: Script.encode(['OP_9', new Uint8Array(32).fill(0xff)]),
  amount: 330n,
};

export const isReplayGuard = ({ script }: RawOutput) => equalBytes(script, REPLAY_GUARD.script);
