import { MAX_TOKEN_DECIMALS } from '@sycee/domain/tokens/token';
import { findVerified } from '@sycee/domain/tokens/verified';
import { AbiCoder, concat, FunctionFragment, getBytes, type Result } from 'ethers';
import { LRUCache } from 'lru-cache';
import type { Holding, TokenFacts } from '../chain-node';
import { decodeAggregate, type EncodedCall, encodeAddress, encodeAggregate } from './multicall';
import { blockTag, isRevert, type Rpc } from './rpc';

export const MULTICALL = '0xcA11bde05977b3631167028862bE2a173976CA11';
export const DECIMALS = 'function decimals() view returns (uint256)';
const TOKEN_BALANCE = 'function balanceOf(address) view returns (uint256)';
const COIN_BALANCE_SELECTOR = FunctionFragment.from('getEthBalance(address)').selector;
const TOKEN_BALANCE_SELECTOR = FunctionFragment.from(TOKEN_BALANCE).selector;
const READS_PER_REQUEST = 250;

export interface ContractRead {
  to: string;
  /** As `function decimals() view returns (uint8)`. */
  signature: string;
  args?: unknown[];
}
export type ContractReads = ReturnType<typeof contractReads>;

const encodeBalanceCall = ({ address, contract }: Holding): EncodedCall => ({
  to: contract ?? MULTICALL,
  data: (contract ? TOKEN_BALANCE_SELECTOR : COIN_BALANCE_SELECTOR) + encodeAddress(address),
});

function decodeBalance(returnData?: string | null): bigint | null {
  const firstWord = returnData?.match(/^0x[\da-f]{64}/i)?.[0];
  return firstWord ? BigInt(firstWord) : null;
}

export function contractReads(chain: string, rpc: Rpc) {
  const coder = AbiCoder.defaultAbiCoder();
  const functions = new LRUCache({
    max: 200,
    memoMethod(signature: string) {
      const { selector, inputs, outputs } = FunctionFragment.from(signature);
      return { selector, inputs, outputs };
    },
  });

  function encode({ to, signature, args = [] }: ContractRead): EncodedCall {
    const { selector, inputs } = functions.memo(signature);
    return { to, data: concat([selector, coder.encode(inputs, args)]) };
  }

  function decode({ signature }: ContractRead, data?: string | null): Result | null {
    if (!data) return null;
    try {
      const result = coder.decode(functions.memo(signature).outputs, data);
      // A field that is not valid, such as broken UTF-8, throws only when it is touched.
      result.toArray();
      return result;
    } catch {
      return null;
    }
  }

  /** The return data, or null if the call reverted. */
  async function callOne(call: EncodedCall, height?: number): Promise<string | null> {
    try {
      return await rpc('eth_call', [call, blockTag(height)]);
    } catch (error) {
      if (isRevert(error)) return null;
      throw error;
    }
  }

  async function callBatch(calls: EncodedCall[], height?: number) {
    const returnData = await callOne({ to: MULTICALL, data: encodeAggregate(calls) }, height);
    const outcomes = decodeAggregate(returnData ?? '0x', calls.length);
    return Promise.all(
      calls.map((call, index) => {
        const { succeeded, data } = outcomes?.[index] ?? { succeeded: false, data: '0x' };
        if (succeeded) return data;
        // The chain has no Multicall3, or another contract in the batch burnt all the gas.
        return data === '0x' ? callOne(call, height) : null;
      }),
    );
  }

  async function callAll(calls: EncodedCall[], height?: number): Promise<(string | null)[]> {
    const results: (string | null)[] = [];
    for (let start = 0; start < calls.length; start += READS_PER_REQUEST) {
      results.push(...(await callBatch(calls.slice(start, start + READS_PER_REQUEST), height)));
    }
    return results;
  }

  async function read(reads: ContractRead[], height?: number): Promise<(Result | null)[]> {
    const results = await callAll(reads.map(encode), height);
    return reads.map((contractRead, index) => decode(contractRead, results[index]));
  }

  async function balances(holdings: Holding[], height?: number): Promise<(bigint | null)[]> {
    // Calls in a batch can change state, so a stranger's contract must come after those that count.
    const isStranger = ({ contract }: Holding) =>
      Number(!!contract && !findVerified(chain, contract));
    const ordered = holdings.toSorted((a, b) => isStranger(a) - isStranger(b));
    const results = await callAll(ordered.map(encodeBalanceCall), height);
    const found = new Map(ordered.map((holding, index) => [holding, results[index]]));
    return Promise.all(
      holdings.map(async (holding) => {
        const balance = decodeBalance(found.get(holding));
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
