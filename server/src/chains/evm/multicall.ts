// The ABI encoding of Multicall3's `aggregate3`. ethers' general coder would block the event loop
// for about 100 ms on each batch of 250 calls.
import { FunctionFragment } from 'ethers';

const WORD_BYTES = 32;
const WORD_DIGITS = 2 * WORD_BYTES;
const AGGREGATE_SELECTOR = FunctionFragment.from('aggregate3((address, bool, bytes)[])').selector;

export interface EncodedCall {
  to: string;
  data: string;
}

interface CallOutcome {
  succeeded: boolean;
  data: string;
}

const encodeInteger = (value: number) => value.toString(16).padStart(WORD_DIGITS, '0');

/** One ABI word, without the `0x` prefix. */
export function encodeAddress(address: string): string {
  if (!/^0x[\da-f]{40}$/i.test(address)) throw new Error(`Invalid EVM address: ${address}`);
  return address.slice(2).toLowerCase().padStart(WORD_DIGITS, '0');
}

function encodeCall({ to, data }: EncodedCall): string {
  const digits = data.slice(2);
  const [allowFailure, dataOffset, byteCount] = [1, 3 * WORD_BYTES, digits.length / 2];
  const padded = digits.padEnd(Math.ceil(byteCount / WORD_BYTES) * WORD_DIGITS, '0');
  const integers = [allowFailure, dataOffset, byteCount].map(encodeInteger);
  return [encodeAddress(to), ...integers, padded].join('');
}

/** Calldata in which each call is allowed to fail. */
export function encodeAggregate(calls: EncodedCall[]): string {
  const tuples = calls.map(encodeCall);
  const offsets: number[] = [];
  let offset = tuples.length * WORD_BYTES;
  for (const tuple of tuples) {
    offsets.push(offset);
    offset += tuple.length / 2;
  }
  const head = [WORD_BYTES, tuples.length, ...offsets].map(encodeInteger);
  return [AGGREGATE_SELECTOR, ...head, ...tuples].join('');
}

/** Null unless `returnData` encodes a `(bool, bytes)[]` of length `callCount`. */
export function decodeAggregate(returnData: string, callCount: number): CallOutcome[] | null {
  function readBytes(offset: number, byteCount: number): string {
    const digits = returnData.slice(2 + 2 * offset, 2 + 2 * (offset + byteCount));
    if (digits.length < 2 * byteCount) throw new RangeError(`Offset ${offset} is out of bounds`);
    return `0x${digits}`;
  }
  const readInteger = (offset: number) => Number(BigInt(readBytes(offset, WORD_BYTES)));

  try {
    const lengthOffset = readInteger(0);
    if (readInteger(lengthOffset) !== callCount) return null;
    const arrayOffset = lengthOffset + WORD_BYTES;
    return Array.from({ length: callCount }, (_, index) => {
      const tupleOffset = arrayOffset + readInteger(arrayOffset + index * WORD_BYTES);
      const dataOffset = tupleOffset + readInteger(tupleOffset + WORD_BYTES);
      return {
        succeeded: readInteger(tupleOffset) !== 0,
        data: readBytes(dataOffset + WORD_BYTES, readInteger(dataOffset)),
      };
    });
  } catch {
    return null;
  }
}
