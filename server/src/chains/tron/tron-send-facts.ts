import { randomInt } from 'node:crypto';
import { least } from '@sycee/domain/money/units';
import type { TronFacts } from '@sycee/domain/tron/facts';
import { writeTransferCall } from '@sycee/domain/tron/trc20';
import { tronError } from '@sycee/domain/tron/tron-errors';
import { z } from 'zod';
import { type TronApi, tronAmount, tronNumber } from './tron-api';
import { readFinalBlock, readHeader, TRANSFER_TOPIC } from './tron-blocks';
import { dryRun, readTokenBalance } from './tron-tokens';

export interface IntendedSend {
  from: string;
  to: string;
  contract: string | null;
  /** Everything, if absent. */
  amount?: bigint | 'max';
}

const SALTS = 2 ** 40;

const accountSchema = z.object({ address: z.string().optional(), balance: tronAmount });
const resourcesSchema = z.object({
  freeNetLimit: tronNumber,
  freeNetUsed: tronNumber,
  NetLimit: tronNumber,
  NetUsed: tronNumber,
  EnergyLimit: tronNumber,
  EnergyUsed: tronNumber,
});
const parametersSchema = z.object({
  chainParameter: z.array(z.object({ key: z.string(), value: tronNumber })),
});

/** An address that has never received TRX has no account, and the node answers `{}`. */
export async function readAccount(api: TronApi, address: string) {
  const account = await api(accountSchema, 'getaccount', { address, visible: true });
  return { active: account.address !== undefined, balance: account.balance };
}

async function readResources(api: TronApi, address: string) {
  const held = await api(resourcesSchema, 'getaccountresource', { address, visible: true });
  return {
    freeBandwidth: Math.max(0, held.freeNetLimit - held.freeNetUsed),
    stakedBandwidth: Math.max(0, held.NetLimit - held.NetUsed),
    energy: Math.max(0, held.EnergyLimit - held.EnergyUsed),
  };
}

async function readPrices(api: TronApi): Promise<TronFacts['prices']> {
  const { chainParameter } = await api(parametersSchema, 'getchainparameters');
  function price(name: string): number {
    const parameter = chainParameter.find(({ key }) => key === name);
    if (!parameter) throw new Error(`The TRON node does not give ${name}.`);
    return parameter.value;
  }
  return {
    bandwidth: price('getTransactionFee'),
    energy: price('getEnergyFee'),
    activation: price('getCreateNewAccountFeeInSystemContract'),
    activationBandwidth: price('getCreateAccountFee'),
  };
}

async function tryTokenSend(api: TronApi, { from, to, contract, amount = 'max' }: IntendedSend) {
  if (!contract) return { tokenBalance: '0', energyNeeded: 0 };
  const held = await readTokenBalance(api, contract, from);
  if (held === null) throw tronError('tron_would_fail');
  const tried = amount === 'max' ? held : least(amount, held);
  const run = await dryRun(api, from, contract, writeTransferCall(to, tried));
  // USDT returns false from a transfer that worked, so only the event tells.
  const moved = run?.logs.some(({ topics }) => topics[0] === TRANSFER_TOPIC);
  if (!moved && tried > 0n) throw tronError('tron_would_fail');
  return { tokenBalance: String(held), energyNeeded: run?.energy ?? 0 };
}

export async function readSendFacts(api: TronApi, send: IntendedSend): Promise<TronFacts> {
  const [head, final, sender, recipient, resources, prices, token] = await Promise.all([
    readHeader(api),
    readFinalBlock(api),
    readAccount(api, send.from),
    readAccount(api, send.to),
    readResources(api, send.from),
    readPrices(api),
    tryTokenSend(api, send),
  ]);
  return {
    family: 'tron',
    referenceBlock: final.hash,
    time: head.time,
    salt: randomInt(SALTS),
    senderActive: sender.active,
    recipientActive: recipient.active,
    balance: String(sender.balance),
    prices,
    ...resources,
    ...token,
  };
}
