import { concat, toBeHex } from 'ethers';

/** PUSH1 1, PUSH1 `slot`, SSTORE. */
const storeOne = (slot: number) => concat(['0x600160', toBeHex(slot, 1), '0x55']);

/** Returns the selector of `onERC721Received`: PUSH4, PUSH1 224, SHL, MSTORE at 0, RETURN 32 bytes. */
const ACCEPT_ITEM = '0x63150b7a0260e01b60005260206000f3';

/** Runtime code that accepts coins and items, and spends 22,100 gas on each of `slotCount` slots. */
export const createGasBurner = (slotCount: number) =>
  concat([...Array.from({ length: slotCount }, (_, slot) => storeOne(slot)), ACCEPT_ITEM]);
