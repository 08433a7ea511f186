import { bech32, bech32m } from '@scure/base';
import { getAddress, isAddress } from 'ethers';
import type { Chain, UtxoChain } from '../chains/chain';
import { chainByKey } from '../chains/chains';
import { tron } from '../chains/tron-chain';
import { bitcoin, litecoin } from '../chains/utxo-chains';
import { toHalfWidth } from '../text';
import { addressError } from './address-errors';
import { addressOfScript, scriptOfAddress } from './coin-script';
import { base58check, TRON_PREFIX } from './tron-address';

type Reading = { address: string } | { fault: 'invalid' | 'checksum' | 'unsupported' };

const MAX_LENGTH = 300;
const EVM_SHAPE = /^0x[0-9a-f]{40}$/i;
const BASE58_SHAPE = /^[1-9A-HJ-NP-Za-km-z]{26,35}$/;

/** Drops what rides along in a paste: spaces between groups, line breaks and invisible marks. */
const tidy = (text: string) =>
  toHalfWidth(text).replace(/[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '');

function readEvm(text: string): Reading {
  if (!EVM_SHAPE.test(text)) return { fault: 'invalid' };
  const address = `0x${text.slice(2)}`;
  return isAddress(address) ? { address: getAddress(address) } : { fault: 'checksum' };
}

function readBase58(text: string, versions: number[]): Reading {
  if (!BASE58_SHAPE.test(text)) return { fault: 'invalid' };
  try {
    const bytes = base58check.decode(text);
    const fits = bytes.length === 21 && versions.some((version) => version === bytes[0]);
    return fits ? { address: text } : { fault: 'invalid' };
  } catch {
    return { fault: 'checksum' };
  }
}

function readCoin(text: string, chain: UtxoChain): Reading {
  const { bech32: prefix, pubKeyHash, scriptHash } = chain.network;
  const lowerCase = text.toLowerCase();
  if (lowerCase.startsWith(`${prefix}mweb1`)) return { fault: 'unsupported' };
  const legacy = readBase58(text, [pubKeyHash, scriptHash]);
  if ('address' in legacy || !lowerCase.startsWith(`${prefix}1`)) return legacy;
  if (!bech32.decodeUnsafe(text)?.prefix && !bech32m.decodeUnsafe(text)?.prefix) {
    return { fault: 'checksum' };
  }
  try {
    const address = addressOfScript(scriptOfAddress(lowerCase, chain), chain);
    return address ? { address } : { fault: 'unsupported' };
  } catch {
    return { fault: 'unsupported' };
  }
}

function read(text: string, chain: Chain): Reading {
  if (chain.family === 'utxo') return readCoin(text, chain);
  return chain.family === 'tron' ? readBase58(text, [TRON_PREFIX]) : readEvm(text);
}

/** Gives the one spelling under which an address is stored and compared. */
export function parseAddress(text: string, chainOrKey: string | Chain): string {
  const chain = typeof chainOrKey === 'string' ? chainByKey(chainOrKey) : chainOrKey;
  if (text.length > MAX_LENGTH) throw addressError('address_invalid', { chain: chain.name });
  const typed = tidy(text);
  if (typed === '') throw addressError('address_empty');
  const reading = read(typed, chain);
  if ('address' in reading) return reading.address;

  const owner = [bitcoin, litecoin, tron].find((other) => 'address' in read(typed, other));
  if (chain.key === litecoin.key && owner === bitcoin && typed.startsWith('3')) {
    throw addressError('address_ambiguous');
  }
  const other = 'address' in readEvm(typed) ? 'Ethereum' : owner?.name;
  if (other) throw addressError('address_other_chain', { chain: chain.name, other });
  throw addressError(`address_${reading.fault}`, { chain: chain.name });
}
