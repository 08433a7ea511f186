import { tronFromEvm } from '@sycee/domain/addresses/tron-address';
import { z } from 'zod';
import type { ChainBlock, ChainReceipt, ChainTransaction, ChainTransfer } from '../chain-node';
import { TRANSFER_TOPIC as EVM_TRANSFER_TOPIC } from '../evm/transfers';
import { hexAddress, type TronApi, tronAmount, tronList, tronNumber } from './tron-api';

export const TRANSFER_TOPIC = EVM_TRANSFER_TOPIC.slice(2);
// Staking and delegation are listed as internal transactions with a value too, and pay nobody.
const PAYING_NOTES = ['call', 'suicide'].map((note) => Buffer.from(note).toString('hex'));

const headerSchema = z.object({
  blockID: z.string(),
  block_header: z.object({
    raw_data: z.object({ number: tronNumber, timestamp: tronNumber, parentHash: z.string() }),
  }),
});

const contractSchema = z.object({
  type: z.string().optional(),
  parameter: z.object({
    value: z.object({
      owner_address: hexAddress.optional(),
      to_address: hexAddress.optional(),
      contract_address: hexAddress.optional(),
      amount: tronAmount,
      call_value: tronAmount,
    }),
  }),
});

const transactionSchema = z.object({
  txID: z.string(),
  raw_data: z.object({ contract: z.tuple([contractSchema]) }),
});

const logSchema = z.object({
  address: hexAddress,
  topics: tronList(z.string()),
  data: z.string().default(''),
});

const outcomeSchema = z.object({
  id: z.string().optional(),
  blockNumber: tronNumber,
  fee: tronAmount,
  result: z.string().optional(),
  receipt: z.object({ result: z.string().optional() }).optional(),
  log: tronList(logSchema),
  internal_transactions: tronList(
    z.object({
      caller_address: hexAddress,
      transferTo_address: hexAddress.optional(),
      callValueInfo: tronList(z.object({ callValue: tronAmount, tokenId: z.string().optional() })),
      note: z.string().default(''),
      rejected: z.boolean().default(false),
    }),
  ),
});
type Outcome = z.output<typeof outcomeSchema>;

const blockSchema = headerSchema.extend({ transactions: tronList(transactionSchema) });

const succeeded = ({ result, receipt }: Outcome) =>
  result !== 'FAILED' && (receipt?.result ?? 'SUCCESS') === 'SUCCESS';

const tokenTransfers = (logs: z.output<typeof logSchema>[]): ChainTransfer[] =>
  logs.flatMap(({ address, topics: [topic, from, to, itemId], data }, at) => {
    if (topic !== TRANSFER_TOPIC || !from || !to || itemId || data.length !== 64) return [];
    const parties = { from: tronFromEvm(from), to: tronFromEvm(to) };
    return [{ position: `log:${at}`, ...parties, contract: address, amount: BigInt(`0x${data}`) }];
  });

const internalTransfers = (outcome: Outcome): ChainTransfer[] =>
  outcome.internal_transactions.flatMap((call, at) => {
    const { caller_address: from, transferTo_address: to } = call;
    const amount = call.callValueInfo.find(({ tokenId }) => !tokenId)?.callValue;
    if (!to || !amount || call.rejected || !PAYING_NOTES.includes(call.note)) return [];
    return [{ position: `call:${at}`, from, to, contract: null, amount }];
  });

function toChainTransaction(
  { txID, raw_data }: z.output<typeof transactionSchema>,
  outcome: Outcome,
): ChainTransaction {
  const [{ type, parameter }] = raw_data.contract;
  const { owner_address: from = null, to_address, contract_address } = parameter.value;
  const to = to_address ?? contract_address;
  // A TRC-10 transfer has the same fields as one of TRX, so the type decides.
  const amount = type === 'TransferContract' ? parameter.value.amount : parameter.value.call_value;
  const direct = to && amount > 0n ? [{ position: 'value', from, to, contract: null, amount }] : [];
  const failed = !succeeded(outcome);
  return {
    hash: txID,
    sender: from,
    target: to,
    consumes: [],
    failed,
    fee: outcome.fee,
    transfers: failed
      ? []
      : [...direct, ...internalTransfers(outcome), ...tokenTransfers(outcome.log)],
  };
}

/** The newest block's, unless a height is given. */
export async function readHeader(api: TronApi, height?: number) {
  const header = await api(headerSchema, 'getblock', {
    id_or_num: height?.toString(),
    detail: false,
  });
  const { number, timestamp } = header.block_header.raw_data;
  return { height: number, hash: header.blockID, time: timestamp };
}

/** The newest block that two thirds of the producers have built on. */
export async function readFinalBlock(api: TronApi) {
  const { solidityBlock } = await api(z.object({ solidityBlock: z.string() }), 'getnodeinfo');
  const [, height, hash] = /^Num:(\d+),ID:(\w{64})$/.exec(solidityBlock) ?? [];
  if (!hash) throw new Error('The TRON node names no final block.');
  return { height: Number(height), hash };
}

export async function readBlock(api: TronApi, height: number): Promise<ChainBlock> {
  // The first block's transactions have no outcomes.
  const block = await api(blockSchema, 'getblock', {
    id_or_num: String(height),
    detail: height > 0,
  });
  const outcomes =
    block.transactions.length > 0
      ? await api(z.array(outcomeSchema), 'gettransactioninfobyblocknum', { num: height })
      : [];
  const outcomeOf = new Map(outcomes.map((outcome) => [outcome.id, outcome]));
  const { parentHash, timestamp } = block.block_header.raw_data;
  const transactions = block.transactions.map((transaction) => {
    const outcome = outcomeOf.get(transaction.txID);
    if (!outcome) throw new Error(`The TRON node has no outcome for ${transaction.txID}.`);
    return toChainTransaction(transaction, outcome);
  });
  return { height, hash: block.blockID, parentHash, time: new Date(timestamp), transactions };
}

export async function readReceipt(api: TronApi, hash: string): Promise<ChainReceipt | null> {
  const outcome = await api(outcomeSchema, 'gettransactioninfobyid', { value: hash });
  if (!outcome.id) return null;
  return { height: outcome.blockNumber, succeeded: succeeded(outcome), fee: outcome.fee };
}
