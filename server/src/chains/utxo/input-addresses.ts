import { addressOfScript } from '@sycee/domain/addresses/coin-script';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import { z } from 'zod';
import type { CoreRpc } from './core-rpc';
import { coreBytes } from './core-transaction';

/** Bitcoin Core 25 and later add each input's `prevout`. Litecoin Core 0.21 treats it as 1. */
const VERBOSITY_WITH_PREVOUTS = 2;
/** The first byte of a BIP-341 control block or annex. */
const TAPROOT_LAST_WITNESS_ITEM = /^(c0|c1|50)/;

const outputSchema = z.object({ scriptPubKey: z.object({ hex: coreBytes }).optional() });
const inputSchema = z.object({
  txid: z.string().optional(),
  vout: z.number().default(0),
  txinwitness: z.array(z.string()).default([]),
  prevout: outputSchema.optional(),
});
const transactionSchema = z.object({ vin: z.array(inputSchema), vout: z.array(outputSchema) });

export interface InputAddresses {
  addresses: string[];
  /** The number of Taproot inputs whose previous output the node could not supply. */
  unresolvedCount: number;
}

const hasTaprootWitness = ({ txinwitness }: z.output<typeof inputSchema>) =>
  txinwitness.length === 1 || TAPROOT_LAST_WITNESS_ITEM.test(txinwitness.at(-1) ?? '');

/**
 * Reads addresses from a mined transaction's previous outputs: all of them if the node returns
 * `prevout`, otherwise those of Taproot inputs, which needs `txindex`.
 */
export async function readInputAddresses(
  rpc: CoreRpc,
  chain: UtxoChain,
  hash: string,
  blockHash: string,
): Promise<InputAddresses> {
  const params = [hash, VERBOSITY_WITH_PREVOUTS, blockHash];
  const { vin } = await rpc.call(transactionSchema, 'getrawtransaction', params);
  const unknownInputs = vin.filter(
    (input) => !input.prevout && input.txid && hasTaprootWitness(input),
  );
  const lookups = unknownInputs.map(({ txid }) => [txid, true]);
  const parents = await rpc.each(transactionSchema, 'getrawtransaction', lookups);
  const outputs = [
    ...vin.map(({ prevout }) => prevout),
    ...unknownInputs.map(({ vout }, index) => parents[index]?.vout[vout]),
  ];
  const scripts = outputs.flatMap((output) => output?.scriptPubKey ?? []);
  return {
    addresses: scripts.flatMap(({ hex }) => addressOfScript(hex, chain) ?? []),
    unresolvedCount: parents.filter((parent) => parent === null).length,
  };
}
