import { expect, test, vi } from 'vitest';
import { listCandidateSlots } from './candidate-slots';
import { discoverAccounts } from './discover-accounts';

const tree = { addresses: ({ style, index }) => ({ evm: `${style}/${index}`, tron: '' }) };
const listAddresses = ({ found }) => found.map(({ address }) => address);
const createReply =
  (usedAddresses) =>
  async (_endpoint, { body }) => ({
    accounts: body.accounts.map(({ evm }) => ({ used: usedAddresses.includes(evm), holdings: [] })),
    unreachable: [],
  });

test('progress counts each account, and its total grows with each round', async () => {
  const reports = [];
  await discoverAccounts({ call: createReply(['ledger/9']) }, tree, (report) =>
    reports.push(report),
  );
  expect(reports.map(({ checked }) => checked)).toEqual([...Array(39).keys()]);
  expect(new Set(reports.map(({ total }) => total))).toEqual(new Set([19, 39]));
});

test('the search ends at the first round with no used account', async () => {
  const call = createReply(['ledger/9', 'standard/19', 'standard/30']);
  const discovery = await discoverAccounts({ call }, tree, () => {});
  expect(listAddresses(discovery)).toEqual(['standard/0', 'ledger/9', 'standard/19']);
});

test('a failed request keeps the accounts of earlier rounds', async () => {
  const call = vi
    .fn()
    .mockImplementationOnce(createReply(['standard/2']))
    .mockRejectedValue(new Error('offline'));
  const discovery = await discoverAccounts({ call }, tree, () => {});
  expect(listAddresses(discovery)).toEqual(['standard/0', 'standard/2']);
  expect(discovery.complete).toBe(false);
});

test('candidate slots skip an index that was added in either path style', () => {
  const addedSlots = [
    { style: 'standard', index: 0 },
    { style: 'ledger', index: 2 },
  ];
  const indexes = listCandidateSlots(addedSlots).map(({ index }) => index);
  expect(indexes).toEqual([1, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});
