import { tronFromEvm } from '@sycee/domain/addresses/tron-address';
import { addressWord } from '@sycee/domain/tron/trc20';
import { id, ZeroAddress } from 'ethers';
import { z } from 'zod';
import type { TokenFacts } from '../chain-node';
import { type TronApi, tronList, tronNumber } from './tron-api';

const NOBODY = tronFromEvm(ZeroAddress);
const WORD = 64;
const MAX_DECIMALS = 77n;

const callSchema = z.object({
  result: z.object({ result: z.boolean().default(false), message: z.string().default('') }),
  constant_result: tronList(z.string()),
  energy_used: tronNumber,
  logs: tronList(z.object({ topics: tronList(z.string()) })),
});

/** Runs a call without sending it. Null if it reverts or the address holds no contract. */
export async function dryRun(api: TronApi, from: string, contract: string, data: string) {
  const call = { owner_address: from, contract_address: contract, data, visible: true };
  const { result, ...reply } = await api(callSchema, 'triggerconstantcontract', call);
  if (!result.result && !/not exist|REVERT/.test(result.message)) {
    throw new Error(`The TRON node cannot run a call: ${result.message}`);
  }
  // A revert is reported as a success that has a message.
  if (result.message) return null;
  return { output: reply.constant_result[0] ?? '', energy: reply.energy_used, logs: reply.logs };
}

async function view(api: TronApi, contract: string, signature: string, argument = '') {
  return (await dryRun(api, NOBODY, contract, id(signature).slice(2, 10) + argument))?.output ?? '';
}

const readNumber = (output: string) =>
  output.length < WORD ? null : BigInt(`0x${output.slice(0, WORD)}`);

/** An ABI string follows its offset and length; older tokens give a bare bytes32. */
const readText = (output: string) =>
  Buffer.from(output.length > WORD ? output.slice(2 * WORD) : output, 'hex')
    .toString()
    .replaceAll('\0', '');

export const readTokenBalance = async (api: TronApi, contract: string, address: string) =>
  readNumber(await view(api, contract, 'balanceOf(address)', addressWord(address)));

export async function readTokenFacts(api: TronApi, contract: string): Promise<TokenFacts | null> {
  const [symbol, name, decimals] = await Promise.all([
    view(api, contract, 'symbol()').then(readText),
    view(api, contract, 'name()').then(readText),
    view(api, contract, 'decimals()').then(readNumber),
  ]);
  if (decimals === null || decimals > MAX_DECIMALS) return null;
  return { symbol, name: name || symbol, decimals: Number(decimals) };
}
