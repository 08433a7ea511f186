import { hasCode } from '@sycee/domain/errors';
import { z } from 'zod';
import { TronRefusal } from './execute';
import { PRICES } from './tron-accounts';
import type { TronBlock, TronLedger } from './tron-ledger';
import { runUsdt, TRON_USDT } from './usdt-contract';

const text = z.string().default('');
const requestSchema = z.object({
  id_or_num: text,
  detail: z.boolean().default(false),
  num: z.number().default(0),
  value: text,
  address: text,
  owner_address: text,
  contract_address: text,
  data: text,
  transaction: text,
});
type Method = (request: z.output<typeof requestSchema>) => unknown;

const outcomesOf = ({ transactions, height, time }: TronBlock) =>
  transactions.map(({ hash, outcome }) => ({
    id: hash,
    blockNumber: height,
    blockTimeStamp: time,
    ...outcome,
  }));

/** Protobuf's JSON leaves out zeros and empty lists. */
const withoutDefaults = (reply: unknown): unknown =>
  JSON.parse(
    JSON.stringify(reply, (key, value) =>
      key && (value === 0 || (Array.isArray(value) && value.length === 0)) ? undefined : value,
    ),
  );

/** The part of java-tron's HTTP API that Sycee uses. Requests give addresses in base58. */
export function walletMethods(ledger: TronLedger, submit: (signed: string) => string) {
  const methods: Partial<Record<string, Method>> = {
    getnodeinfo: () => ({ solidityBlock: `Num:${ledger.final().height},ID:${ledger.final().id}` }),
    getchainparameters: () => ({
      chainParameter: Object.entries(PRICES).map(([key, value]) => ({ key, value })),
    }),
    gettransactioninfobyid: ({ value }) =>
      ledger.blocks.flatMap(outcomesOf).find(({ id }) => id === value) ?? {},
    gettransactioninfobyblocknum({ num }) {
      const block = ledger.blocks[num];
      return block && num > 0 ? outcomesOf(block) : {};
    },
    getblock({ id_or_num, detail }) {
      const block = id_or_num ? ledger.blocks[Number(id_or_num)] : ledger.head();
      if (!block) return {};
      const parentHash = ledger.blocks[block.height - 1]?.id ?? '0'.repeat(64);
      return {
        blockID: block.id,
        block_header: { raw_data: { number: block.height, timestamp: block.time, parentHash } },
        transactions: (detail ? block.transactions : []).map(({ hash, contract, outcome }) => ({
          txID: hash,
          ret: [{ contractRet: outcome.receipt.result ?? 'SUCCESS' }],
          raw_data: { contract: [contract] },
        })),
      };
    },
    getaccount({ address }) {
      const { active, trx } = ledger.view().account(address);
      return active ? { address, balance: trx } : {};
    },
    getaccountresource({ address }) {
      const { active, limits, used } = ledger.view().account(address);
      if (!active) return {};
      return {
        freeNetLimit: limits.freeBandwidth,
        freeNetUsed: used.freeBandwidth,
        NetLimit: limits.bandwidth,
        NetUsed: used.bandwidth,
        EnergyLimit: limits.energy,
        EnergyUsed: used.energy,
      };
    },
    triggerconstantcontract({ owner_address, contract_address, data }) {
      if (contract_address !== TRON_USDT) {
        return {
          result: { code: 'CONTRACT_VALIDATE_ERROR', message: 'Smart contract is not exist.' },
        };
      }
      const { reverted, energy, output, logs } = runUsdt(ledger.view(), owner_address, data);
      return {
        result: { result: true, message: reverted && 'REVERT opcode executed' },
        transaction: { ret: [{ ret: reverted && 'FAILED' }] },
        energy_used: energy,
        constant_result: [output],
        logs,
      };
    },
    broadcasthex({ transaction }) {
      try {
        return { result: true, code: 'SUCCESS', message: '', txid: submit(transaction) };
      } catch (error) {
        if (error instanceof TronRefusal) {
          return { result: false, code: error.code, message: error.message };
        }
        if (!hasCode(error, 'tron_unreadable')) throw error;
        return { Error: 'class com.google.protobuf.InvalidProtocolBufferException' };
      }
    },
  };

  return (body: unknown, path: string) => {
    const method = methods[path.replace('/wallet/', '')];
    if (!method) throw new Error(`The TRON stand-in has no ${path}`);
    return withoutDefaults(method(requestSchema.parse(body)));
  };
}
