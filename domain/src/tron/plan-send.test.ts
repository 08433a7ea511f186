import { hex } from '@scure/base';
import fc from 'fast-check';
import { utils as tronweb } from 'tronweb';
import { expect, test } from 'vitest';
import { hasVectors, loadVectors } from '../../../dev/vectors';
import { orRefusal } from '../errors';
import { planTronSend } from './plan-send';
import { signTron } from './sign';
import { readSigned, writeRawData, writeSigned } from './transaction';

const KEY = '46'.repeat(32);
const from = tronweb.address.fromPrivateKey(KEY);
const to = 'TUEZSdKsoDHQMeZwihtdoBiN46zxhGWYdH';
const USDT = 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t';
const facts = {
  family: 'tron',
  referenceBlock: `0000000003fe262d${'ab'.repeat(24)}`,
  time: 1_800_000_000_000,
  salt: 0,
  senderActive: true,
  recipientActive: true,
  balance: '10000000',
  tokenBalance: '50000000',
  freeBandwidth: 600,
  stakedBandwidth: 0,
  energy: 0,
  energyNeeded: 0,
  prices: { bandwidth: 1000, energy: 100, activation: 1_000_000, activationBandwidth: 100_000 },
};

const plan = (send, changed = {}) =>
  orRefusal(() =>
    planTronSend({
      from,
      to,
      contract: null,
      amount: 'max',
      facts: { ...facts, ...changed },
      ...send,
    }),
  );

test('staked energy burns nothing, yet the fee limit covers all of it', () => {
  const { fee, transaction } = plan({ contract: USDT }, { energyNeeded: 65_000, energy: 130_000 });
  expect(fee).toBe(0n);
  expect(transaction.feeLimit).toBeGreaterThanOrEqual(6_500_000n);
});

test('Max to an inactive address leaves exactly the activation', () => {
  expect(plan({}, { recipientActive: false })).toMatchObject({
    amount: 8_900_000n,
    costs: { activation: 1_100_000n },
  });
  expect(plan({}, { recipientActive: false, stakedBandwidth: 300 }).amount).toBe(9_000_000n);
});

test('Max never overdraws, and leaves at most the price of one byte', () => {
  const nearLongerAmount = fc.bigInt(2_362_000n, 2_367_000n);
  fc.assert(
    fc.property(fc.oneof(fc.bigInt(300_000n, 10n ** 15n), nearLongerAmount), (balance) => {
      const { amount, fee } = plan({}, { balance: String(balance), freeBandwidth: 0 });
      expect(balance - amount - fee).toBeOneOf([0n, 1000n]);
    }),
    { seed: 1 },
  );
});

test('equal sends differ by their salt, and each stays valid for nine minutes', () => {
  const plans = [0, 1, 60_000, 3_599_999_999].map((salt) => plan({}, { salt }));
  expect(new Set(plans.map((one) => signTron(one, () => hex.decode(KEY)).hash)).size).toBe(4);
  for (const { expiresAt } of plans) expect(expiresAt).toBeGreaterThan(facts.time + 9 * 60_000);
});

test.each([
  ['tron_insufficient', { amount: 10_000_000n }, { freeBandwidth: 0 }],
  ['tron_insufficient', {}, { balance: '1100000', recipientActive: false }],
  ['tron_insufficient', { contract: USDT, amount: 50_000_001n }, {}],
  ['tron_fee_unpaid', { contract: USDT }, { energyNeeded: 130_000 }],
  ['tron_fee_too_high', { contract: USDT }, { energyNeeded: 2_000_000, energy: 2_000_000 }],
  ['tron_to_self', { to: from }, {}],
  ['amount_zero', { amount: 0n }, {}],
])('refuses with %s', (code, send, changed) => {
  expect(plan(send, changed)).toMatchObject({ code });
});

test.each([null, USDT])('tronweb makes the same bytes and signature for %s', (contract) => {
  const planned = plan({ contract, amount: 1_234_567n }, { energyNeeded: contract ? 65_000 : 0 });
  const { toHex } = tronweb.address;
  const type = contract ? 'TriggerSmartContract' : 'TransferContract';
  const words = tronweb.abi.encodeParams(['address', 'uint256'], [to, 1_234_567]).slice(2);
  const fields = contract
    ? { contract_address: toHex(contract), data: `a9059cbb${words}` }
    : { to_address: toHex(to), amount: 1_234_567 };
  const parameter = {
    value: { owner_address: toHex(from), ...fields },
    type_url: `type.googleapis.com/protocol.${type}`,
  };
  const theirs = tronweb.transaction.txJsonToPb({
    raw_data: {
      contract: [{ type, parameter }],
      ref_block_bytes: '262d',
      ref_block_hash: 'ab'.repeat(8),
      timestamp: facts.time,
      expiration: facts.time + 600_000,
      fee_limit: contract ? 9_750_000 : undefined,
    },
  });
  const { hash, signed } = signTron(planned, () => hex.decode(KEY));
  expect(`0x${hash}`).toBe(tronweb.transaction.txPbToTxID(theirs));
  const signature = hex.decode(tronweb.crypto.signTransaction(KEY, { txID: hash }).signature[0]);
  // Nodes take the recovery byte as 0 or 1 and as 27 or 28.
  signature[64] -= 27;
  theirs.addSignature(signature);
  expect(signed).toBe(hex.encode(theirs.serializeBinary()));
  expect(readSigned(signed)).toEqual({ ...planned.transaction, hash, signer: from });
  expect(() => readSigned(`${signed}2a00`)).toThrow('not a valid');
});

test.skipIf(!hasVectors).each(['trx', 'trc20'])('wallet-core’s %s vector', (name) => {
  const { computed, ...vector } = loadVectors('wallet-core-tron-signing')[name];
  const action = vector.contract
    ? { contract: vector.contract, data: computed.callData }
    : { to: vector.to, amount: BigInt(vector.amount) };
  const reference = computed.refBlockBytes + computed.refBlockHash;
  const transaction = { ...vector, action, reference, feeLimit: 0n };
  expect(hex.encode(writeRawData(transaction))).toBe(computed.rawDataHex);
  expect(signTron({ transaction }, () => hex.decode(vector.privateKey))).toEqual({
    hash: vector.txId,
    signed: writeSigned(transaction, hex.decode(vector.signature)),
  });
});
