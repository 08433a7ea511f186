import { hex } from '@scure/base';
import { RawTx } from '@scure/btc-signer';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { coinAddressAt } from '../addresses/coin-key';
import { scriptOfAddress } from '../addresses/coin-script';
import { bitcoin as chain, litecoin } from '../chains/utxo-chains';
import { orRefusal, SyceeError } from '../errors';
import { keyTree } from '../keys/derive';
import { sum } from '../money/units';
import { fundPayment } from './fund-payment';
import { planUtxoReplacement } from './plan-replacement';
import { planUtxoSend } from './plan-send';
import { hashOf, readTransaction, virtualSizeOf } from './raw-transaction';
import { signUtxo } from './sign';

const to = 'bc1qhkfq3zahaqkkzx5mjnamwjsfpq2jk7z00ppggv';
const THIEF = '37VucYSaXLCAsxYyAPfbSi9eh4iEcbShgf';
const SCRIPTS = ['wpkh', 'sh-wpkh', 'pkh', 'tr'];
const tree = keyTree({ kind: 'phrase', bytes: new Uint8Array(64).fill(1) });
const keys = tree.accountKeys().coins;

const addressAt = (place) =>
  coinAddressAt(
    chain,
    keys.find((key) => key.chain === chain.key && key.script === place.script),
    place,
  );

function factsWith(values, script = 'wpkh', paidTo = undefined) {
  const previous = {};
  const coins = values.map((value, index) => {
    const place = { script, change: false, index };
    const inputs = [
      { txid: new Uint8Array(32), index, finalScriptSig: new Uint8Array(), sequence: 0 },
    ];
    const outputs = [
      { amount: BigInt(value), script: scriptOfAddress(paidTo ?? addressAt(place), chain) },
    ];
    const transaction = { version: 2, lockTime: 0, inputs, outputs };
    previous[hashOf(transaction)] = hex.encode(RawTx.encode(transaction));
    return { ...place, hash: hashOf(transaction), vout: 0, value: String(value), confirmed: true };
  });
  const feeRates = { slow: 1000, normal: 5000, fast: 20_000 };
  return { family: 'utxo', chain: chain.key, coins, previous, changeIndex: 3, feeRates };
}

const plan = (facts, amount, speed = 'slow') =>
  orRefusal(() => planUtxoSend({ chain, keys, facts, to, amount, speed }));

test('change that would be dust goes to the fee, and dust is never sent', () => {
  expect(plan(factsWith([10_000]), 9700n)).toMatchObject({
    fee: 300n,
    outputs: [{ address: to, value: 9700n }],
  });
  expect(plan(factsWith([10_000]), 1n).code).toBe('coins_dust');
  expect(plan(factsWith([10_000]), 9891n).code).toBe('coins_insufficient');
  expect(plan(factsWith([]), 'max').code).toBe('coins_insufficient');
});

test('spends the smallest coin that is enough, with change to the account’s own next address', () => {
  const { inputs, outputs } = plan(factsWith([900_000, 20_000, 60_000]), 50_000n);
  expect(inputs).toMatchObject([{ value: 60_000n }]);
  expect(outputs[0]).toEqual({
    address: addressAt({ script: 'wpkh', change: true, index: 3 }),
    value: 9859n,
  });
});

test('Max leaves a coin that costs more to spend than it holds', () => {
  expect(plan(factsWith([50_000, 600]), 'max', 'fast')).toMatchObject({
    amount: 47_800n,
    fee: 2200n,
    seconds: 1200,
  });
});

test.each(SCRIPTS)('the fee for %s coins fits the signed size', (script) => {
  const planned = plan(factsWith([10_000, 10_000], script), 15_000n);
  const size = virtualSizeOf(readTransaction(signUtxo(planned, tree.privateKeys()).signed));
  expect(Number(planned.fee) - size).toBeOneOf([0, 1, 2, 3, 4]);
});

test('every unit is accounted for, and Max is the most that can be sent', () => {
  const coin = fc.record({ value: fc.bigInt(1n, 200_000n), script: fc.constantFrom(...SCRIPTS) });
  const rate = fc.integer({ min: 1000, max: 100_000 });
  fc.assert(
    fc.property(fc.array(coin), rate, fc.bigInt(294n, 600_000n), (held, feeRate, amount) => {
      const coins = held.map((one, vout) => ({ ...one, hash: 'a', vout }));
      const fund = (asked) =>
        orRefusal(() => fundPayment({ chain, coins, to, changeTo: THIEF, feeRate, amount: asked }));
      const most = fund('max').amount ?? 0n;
      expect(fund(most + 1n)).toBeInstanceOf(SyceeError);
      if (amount > most) return;
      const { inputs, outputs, fee } = fund(amount);
      const total = (parts) => sum(parts.map(({ value }) => value));
      expect(total(inputs)).toBe(total(outputs) + fee);
      expect(new Set(inputs).size).toBe(inputs.length);
      expect(outputs).toContainEqual({ address: to, value: amount });
      expect(fee).toBeLessThan(540 + ((75 + 149 * inputs.length) * feeRate) / 1000);
    }),
    { seed: 1 },
  );
});

test('a send that needs more coins than one transaction takes says so', () => {
  const coins = Array.from({ length: 101 }, (_, vout) => ({
    hash: 'a',
    vout,
    value: 1000n,
    script: 'wpkh',
  }));
  const order = { chain, coins, to, changeTo: to, feeRate: 1000 };
  const { amount, inputs } = fundPayment({ ...order, amount: 'max' });
  expect(inputs).toHaveLength(100);
  expect(() => fundPayment({ ...order, amount: amount + 1n })).toThrow('in parts');
});

describe('a lying server', () => {
  const honest = factsWith([5_000_000]);
  const [coin] = honest.coins;
  const understated = [{ ...coin, value: '100000' }];
  const [otherTransaction] = Object.values(factsWith([100_000]).previous);

  test.each([
    ['understates a coin', { coins: understated }, 'coins_unproved'],
    [
      'forges its proof',
      { coins: understated, previous: { [coin.hash]: otherTransaction } },
      'coins_unproved',
    ],
    ['gives no proof', { previous: {} }, 'coins_unproved'],
    ['lists a stranger’s coin', factsWith([5_000_000], 'wpkh', THIEF), 'coins_unproved'],
    ['hides the change far away', { changeIndex: 1000 }, 'coins_unproved'],
    ['answers for another chain', { chain: 'litecoin' }, 'coins_unproved'],
    ['inflates the fee', { feeRates: { slow: 501_000 } }, 'coins_fee_too_high'],
  ])('%s', (_, lie, code) => {
    expect(plan({ ...honest, ...lie }, 50_000n)).toMatchObject({ code });
  });

  test('cannot replay a Litecoin send on Bitcoin, where it stays locked', () => {
    const outputs = [{ address: 'MDi3vRrYUT3bgTpsGGewGMQ41mJgdGfHpA', value: 50_000n }];
    const { signed } = signUtxo(
      { ...plan(honest, 50_000n), chain: litecoin, outputs },
      tree.privateKeys(),
    );
    expect(readTransaction(signed)).toMatchObject({
      lockTime: 2_772_730,
      inputs: [{ sequence: 0xffff_fffd }],
    });
  });
});

describe('replacing a send', () => {
  function pending(values, amount, script = 'wpkh') {
    const facts = factsWith(values, script);
    const original = plan(facts, amount);
    const vout = original.outputs.findIndex(({ address }) => address !== to);
    const replaces = {
      signed: signUtxo(original, tree.privateKeys()).signed,
      inputs: original.inputs,
      change: vout < 0 ? null : { vout, script: 'wpkh', change: true, index: 3 },
      descendantFees: '0',
    };
    const replace = (request = {}, lie = {}) =>
      orRefusal(() =>
        planUtxoReplacement({
          chain,
          keys,
          facts: { ...facts, replaces: { ...replaces, ...lie } },
          action: 'speedUp',
          speed: 'normal',
          ...request,
        }),
      );
    return { original, replaces, replace };
  }

  test.each(SCRIPTS)('a speed-up of %s coins takes the fee from the change', (script) => {
    const { original, replace } = pending([100_000, 500_000], 50_000n, script);
    expect(replace()).toMatchObject({
      to,
      amount: 50_000n,
      fee: 5n * original.fee,
      inputs: original.inputs,
    });
  });

  test('without enough change it adds a coin', () => {
    const { inputs, amount } = pending([10_000, 500_000], 9700n).replace();
    expect([amount, ...inputs.map(({ value }) => value)]).toEqual([9700n, 10_000n, 500_000n]);
  });

  test('a Max pays less only where that is allowed', () => {
    const { replace } = pending([10_000], 'max');
    expect(replace().code).toBe('coins_insufficient');
    expect(replace({ mayReduceAmount: true })).toMatchObject({ to, amount: 9450n, fee: 550n });
  });

  test('a cancel sends everything home', () => {
    const home = addressAt({ script: 'wpkh', change: true, index: 3 });
    const { outputs } = pending([100_000], 50_000n).replace({ action: 'cancel' });
    expect(outputs).toEqual([{ address: home, value: 99_450n }]);
  });

  test('a server can neither swap the recipient nor pass the payment off as change', () => {
    const { replaces, replace } = pending([100_000], 60_000n);
    const forged = readTransaction(replaces.signed);
    forged.outputs[1].script = scriptOfAddress(THIEF, chain);
    expect(replace({}, { signed: hex.encode(RawTx.encode(forged)) }).code).toBe('coins_unproved');
    expect(replace({ action: 'cancel' }, { change: { ...replaces.change, vout: 1 } }).code).toBe(
      'coins_unproved',
    );
    expect(replace({ action: 'cancel' }, { descendantFees: '90000' }).code).toBe(
      'coins_fee_too_high',
    );
  });
});
