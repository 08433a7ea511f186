import { getAddress } from 'ethers';
import type { Denomination } from './asset';

/** One ERC-721 item. */
export interface Item {
  chain: string;
  contract: string;
  itemId: bigint;
}

export const ITEM_PREFIX = 'nft:';
const ITEM_ID = /^nft:([a-z0-9-]+):(0x[0-9a-f]{40}):(0|[1-9]\d{0,77})$/;
const SHOWN_DIGITS = 8;

/** The ledger counts an item as an asset of its own, of which one unit exists. */
export function itemAsset({ chain, contract, itemId }: Item): Denomination {
  const digits = itemId.toString();
  const shown = digits.length > SHOWN_DIGITS ? `${digits.slice(0, SHOWN_DIGITS)}…` : digits;
  return {
    id: `${ITEM_PREFIX}${chain}:${contract.toLowerCase()}:${digits}`,
    symbol: `NFT #${shown}`,
    decimals: 0,
  };
}

/** Null for the id of any other asset. */
export function itemOf(assetId: string): Item | null {
  const [, chain, contract, digits] = ITEM_ID.exec(assetId) ?? [];
  if (!chain || !contract || !digits) return null;
  return { chain, contract: getAddress(contract), itemId: BigInt(digits) };
}
