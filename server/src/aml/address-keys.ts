import { hex } from '@scure/base';
import { base58check } from '@sycee/domain/addresses/tron-address';

function hashBehind(address: string): string | undefined {
  const hexadecimal = /^(?:0x|41)?([0-9a-f]{40})$/.exec(address.toLowerCase());
  if (hexadecimal) return hexadecimal[1];
  try {
    return hex.encode(base58check.decode(address).subarray(1));
  } catch {
    return undefined;
  }
}

/**
 * The address in lower case, and the hash that it spells. One hash has several spellings: TRON's
 * T… and 41…, the same key's 0x… on EVM chains, Litecoin's M… and older 3….
 */
export function addressKeys(address: string): string[] {
  const hash = hashBehind(address);
  return hash ? [address.toLowerCase(), hash] : [address.toLowerCase()];
}
