import { createHmac } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { hex } from '@scure/base';
import { HDKey } from '@scure/bip32';
import { Address, OutScript } from '@scure/btc-signer';
import { hash160, tagSchnorr } from '@scure/btc-signer/utils.js';
import { isSingleKey, type KeyPlace } from '@sycee/domain/addresses/coin-key';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import type { CoinKey, ScriptType } from '@sycee/domain/keys/account-keys';
import { pointAddScalar, xOnlyPointAddTweak } from 'tiny-secp256k1';

const ADDRESSES_PER_TURN = 20;

function present<Value>(value: Value | null): Value {
  if (value === null) throw new Error('A derived key is not on the curve.');
  return value;
}

/** BIP-32's public derivation. */
function childKeysOf(xpub: string, change: boolean): (index: number) => Uint8Array {
  const branch = HDKey.fromExtendedKey(xpub).deriveChild(Number(change));
  const [parent, chainCode] = [present(branch.publicKey), present(branch.chainCode)];
  const message = Buffer.concat([parent, Buffer.alloc(4)]);
  return (index) => {
    message.writeUInt32BE(index, parent.length);
    const tweak = createHmac('sha512', chainCode).update(message).digest().subarray(0, 32);
    return present(pointAddScalar(parent, tweak));
  };
}

function lockOf(publicKey: Uint8Array, script: ScriptType) {
  if (script === 'tr') {
    const internal = publicKey.subarray(1);
    const tweaked = present(xOnlyPointAddTweak(internal, tagSchnorr('TapTweak', internal)));
    return { type: 'tr', pubkey: tweaked.xOnlyPubkey } as const;
  }
  const hash = hash160(publicKey);
  if (script !== 'sh-wpkh') return { type: script, hash };
  return { type: 'sh', hash: hash160(OutScript.encode({ type: 'wpkh', hash })) } as const;
}

/**
 * One branch from `from` up to but not including `to`; a single key has one address in all. It gives
 * what `coinAddressAt` does, through libsecp256k1, because an account needs hundreds.
 */
export async function deriveAddresses(
  chain: UtxoChain,
  { key, script }: Pick<CoinKey, 'key' | 'script'>,
  { change, from, to }: { change: boolean; from: number; to: number },
): Promise<(KeyPlace & { address: string })[]> {
  const end = isSingleKey({ key }) ? Number(!change) : to;
  if (from >= end) return [];
  const publicKeyAt = isSingleKey({ key }) ? () => hex.decode(key) : childKeysOf(key, change);
  const { encode } = Address(chain.network);
  const addresses = [];
  for (let index = from; index < end; index += 1) {
    addresses.push({ change, index, address: encode(lockOf(publicKeyAt(index), script)) });
    if (addresses.length % ADDRESSES_PER_TURN === 0) await letOthersRun();
  }
  return addresses;
}
