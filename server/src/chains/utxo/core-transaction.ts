import { hex } from '@scure/base';
import { addressOfScript } from '@sycee/domain/addresses/coin-script';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import {
  hashOf,
  outpointName,
  outpointsOf,
  type RawOutput,
  readTransaction,
  withoutWitnesses,
} from '@sycee/domain/utxo/raw-transaction';
import { z } from 'zod';
import type { ChainTransaction } from '../chain-node';

const COINBASE_MATURITY = 100;
const MWEB_PEGOUT_MATURITY = 6;
// The version, the extension marker, then flags with Litecoin's MWEB bit.
const MWEB_ENCODING = /^.{8}000[89]/;

/** Core writes amounts as JSON numbers of whole coins, to eight places. */
export const coreAmount = z
  .number()
  .transform((coins) => BigInt(coins.toFixed(8).replace('.', '')));
export const coreBytes = z.string().transform((digits) => hex.decode(digits));

const mwebPart = z.object({ ismweb: z.literal(true) });
const script = z.object({ hex: coreBytes });

export const coreTransactionSchema = z.object({
  txid: z.string(),
  hex: z.string(),
  version: z.number(),
  locktime: z.number(),
  vin: z.array(
    z.union([
      z.object({ txid: z.string(), vout: z.number(), scriptSig: script, sequence: z.number() }),
      z.object({ coinbase: z.string() }),
      mwebPart,
    ]),
  ),
  vout: z.array(z.union([z.object({ value: coreAmount, scriptPubKey: script }), mwebPart])),
});

const transfersOf = (outputs: RawOutput[], chain: UtxoChain) =>
  outputs.flatMap(({ script, amount }, vout) => {
    const to = addressOfScript(script, chain);
    return to ? [{ position: String(vout), from: null, to, contract: null, amount }] : [];
  });

export function fromCoreTransaction(
  transaction: z.output<typeof coreTransactionSchema>,
  chain: UtxoChain,
): ChainTransaction {
  const inputs = transaction.vin.filter((input) => 'txid' in input);
  const outputs = transaction.vout
    .filter((output) => 'value' in output)
    .map(({ value, scriptPubKey }) => ({ amount: value, script: scriptPubKey.hex }));
  const common = {
    hash: transaction.txid,
    sender: null,
    consumes: inputs.map(({ txid, vout }) => outpointName({ hash: txid, vout })),
    transfers: transfersOf(outputs, chain),
  };
  if (!MWEB_ENCODING.test(transaction.hex)) {
    const isCoinbase = transaction.vin.some((input) => 'coinbase' in input);
    return { ...common, raw: transaction.hex, maturity: isCoinbase ? COINBASE_MATURITY : 0 };
  }
  // Signers cannot read MWEB's encoding. The plain one has the same hash.
  const plain = withoutWitnesses({
    version: transaction.version,
    lockTime: transaction.locktime,
    outputs,
    inputs: inputs.map(({ txid, vout, scriptSig, sequence }) => ({
      txid: hex.decode(txid),
      index: vout,
      finalScriptSig: scriptSig.hex,
      sequence,
    })),
  });
  return { ...common, raw: hex.encode(plain), maturity: MWEB_PEGOUT_MATURITY };
}

export function decodeSigned(signed: string, chain: UtxoChain): ChainTransaction {
  const transaction = readTransaction(signed);
  return {
    hash: hashOf(transaction),
    sender: null,
    consumes: outpointsOf(transaction).map(outpointName),
    transfers: transfersOf(transaction.outputs, chain),
    raw: signed.toLowerCase(),
    maturity: 0,
  };
}
