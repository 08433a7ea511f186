import { MAX_TOKEN_DECIMALS } from '@sycee/domain/tokens/token';
import { findVerified } from '@sycee/domain/tokens/verified';
import { AbiCoder, concat, FunctionFragment, getBytes, type Result } from 'ethers';
import { LRUCache } from 'lru-cache';
import type { Holding, TokenFacts } from '../chain-node';
import { blockTag, isRevert, type Rpc } from './rpc';

export const MULTICALL = '0xcA11bde05977b3631167028862bE2a173976CA11';
export const DECIMALS = 'function decimals() view returns (uint256)';
const AGGREGATE = 'function aggregate3((address, bool, bytes)[]) returns ((bool, bytes)[])';
const COIN_BALANCE = 'function getEthBalance(address) view returns (uint256)';
const TOKEN_BALANCE = 'function balanceOf(address) view returns (uint256)';
const READS_PER_REQUEST = 250;

export interface ContractRead {
  to: string;
  /** As `function decimals() view returns (uint8)`. */
  signature: string;
  args?: unknown[];
}
export type ContractReads = ReturnType<typeof contractReads>;

export function contractReads(chain: string, rpc: Rpc) {
  const coder = AbiCoder.defaultAbiCoder();
  const functions = new LRUCache({
    max: 200,
    memoMethod(signature: string) {
      const { selector, inputs, outputs } = FunctionFragment.from(signature);
      return { selector, inputs, outputs };
    },
  });

  function encode({ signature, args = [] }: ContractRead): string {
    const { selector, inputs } = functions.memo(signature);
    return concat([selector, coder.encode(inputs, args)]);
  }

  function decode({ signature }: ContractRead, data: string): Result | null {
    try {
      const result = coder.decode(functions.memo(signature).outputs, data);
      // A field that is not valid, such as broken UTF-8, throws only when it is touched.
      result.toArray();
      return result;
    } catch {
      return null;
    }
  }

  async function readOne(read: ContractRead, height?: number): Promise<Result | null> {
    try {
      const call = { to: read.to, data: encode(read) };
      return decode(read, await rpc('eth_call', [call, blockTag(height)]));
    } catch (error) {
      if (isRevert(error)) return null;
      throw error;
    }
  }

  async function readTogether(reads: ContractRead[], height?: number) {
    const calls = reads.map((read) => [read.to, true, encode(read)]);
    const answer = await readOne({ to: MULTICALL, signature: AGGREGATE, args: [calls] }, height);
    const outcomes: [boolean, string][] = answer?.[0].toArray() ?? [];
    return Promise.all(
      reads.map((read, index) => {
        const [succeeded, data] = outcomes[index] ?? [false, '0x'];
        if (succeeded) return decode(read, data);
        // The chain has no Multicall3, or another contract in the batch burnt all the gas.
        return data === '0x' ? readOne(read, height) : null;
      }),
    );
  }

  async function read(reads: ContractRead[], height?: number): Promise<(Result | null)[]> {
    const results: (Result | null)[] = [];
    for (let start = 0; start < reads.length; start += READS_PER_REQUEST) {
      results.push(...(await readTogether(reads.slice(start, start + READS_PER_REQUEST), height)));
    }
    return results;
  }

  async function balances(holdings: Holding[], height?: number): Promise<(bigint | null)[]> {
    // Calls in a batch can change state, so a stranger's contract must come after those that count.
    const isStranger = ({ contract }: Holding) =>
      Number(!!contract && !findVerified(chain, contract));
    const ordered = holdings.toSorted((a, b) => isStranger(a) - isStranger(b));
    const results = await read(
      ordered.map(({ address, contract }) => ({
        to: contract ?? MULTICALL,
        signature: contract ? TOKEN_BALANCE : COIN_BALANCE,
        args: [address],
      })),
      height,
    );
    const found = new Map(ordered.map((holding, index) => [holding, results[index]]));
    return Promise.all(
      holdings.map(async (holding) => {
        const balance: bigint | null = found.get(holding)?.[0] ?? null;
        if (balance !== null || holding.contract) return balance;
        return BigInt(await rpc<string>('eth_getBalance', [holding.address, blockTag(height)]));
      }),
    );
  }

  async function tokenFacts(to: string): Promise<TokenFacts | null> {
    const asTextAndWord = (field: string) =>
      ['string', 'bytes32'].map((type) => ({
        to,
        signature: `function ${field}() view returns (${type})`,
      }));
    const [decimals, balance, symbol, symbolWord, name, nameWord] = await read([
      { to, signature: DECIMALS },
      { to, signature: TOKEN_BALANCE, args: [to] },
      ...asTextAndWord('symbol'),
      ...asTextAndWord('name'),
    ]);
    if (!decimals || !balance || decimals[0] > MAX_TOKEN_DECIMALS) return null;
    return {
      decimals: Number(decimals[0]),
      symbol: symbol?.[0] ?? wordToText(symbolWord?.[0]),
      name: name?.[0] ?? wordToText(nameWord?.[0]),
    };
  }

  return { read, balances, tokenFacts };
}

const wordToText = (word = '0x') => Buffer.from(getBytes(word)).toString().replaceAll('\0', '');
