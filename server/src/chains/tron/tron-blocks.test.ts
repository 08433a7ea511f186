import { tronFromEvm } from '@sycee/domain/addresses/tron-address';
import { expect, test } from 'vitest';
import type { TronApi } from './tron-api';
import { readBlock, TRANSFER_TOPIC } from './tron-blocks';

const [sender, recipient] = [`41${'11'.repeat(20)}`, `41${'22'.repeat(20)}`];
const word = (digits: string) => digits.padStart(64, '0');

/** Kinds of transaction that the stand-in never makes, in the shapes of java-tron's documents. */
async function transfersOf(type: string, value: object, outcome: object | null) {
  const contract = [{ type, parameter: { value: { owner_address: sender, ...value } } }];
  const block = {
    blockID: 'id',
    block_header: { raw_data: { number: 1, parentHash: 'parent' } },
    transactions: [{ txID: 'hash', raw_data: { contract } }],
  };
  const outcomes = outcome ? [{ id: 'hash', ...outcome }] : [];
  const api: TronApi = async (schema, method) =>
    schema.parse(method === 'getblock' ? block : outcomes);
  return (await readBlock(api, 1)).transactions.flatMap(({ transfers }) => transfers);
}

test('a TRC-10 transfer is not taken for TRX', async () => {
  const value = { to_address: recipient, amount: 5, asset_name: '31303034303331' };
  expect(await transfersOf('TransferAssetContract', value, {})).toEqual([]);
});

test('TRX sent by a contract counts; a rejected call, a TRC-10 and a delegation do not', async () => {
  const call = (note: string, value: object, rejected = false) => ({
    caller_address: sender,
    transferTo_address: recipient,
    note: Buffer.from(note).toString('hex'),
    callValueInfo: [value],
    rejected,
  });
  const internal_transactions = [
    call('call', {}),
    call('call', { callValue: 7 }),
    call('call', { callValue: 8 }, true),
    call('call', { callValue: 9, tokenId: '1002000' }),
    call('delegateResourceOfEnergy', { callValue: 10 }),
  ];
  expect(await transfersOf('TriggerSmartContract', {}, { internal_transactions })).toMatchObject([
    { to: tronFromEvm(recipient), contract: null, amount: 7n },
  ]);
});

test('an NFT’s event and a malformed one are not token transfers', async () => {
  const topics = [TRANSFER_TOPIC, word(sender), word(recipient)];
  const log = [
    { address: sender, topics: [...topics, word('1')] },
    { address: sender, topics },
    { address: sender },
  ];
  expect(await transfersOf('TriggerSmartContract', {}, { log })).toEqual([]);
});

test('a block whose outcomes the node lacks is an error, not an empty block', async () => {
  await expect(transfersOf('TriggerSmartContract', {}, null)).rejects.toThrow('no outcome');
});
