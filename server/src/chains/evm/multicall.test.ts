import { hexlify, Interface } from 'ethers';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeAggregate, encodeAggregate } from './multicall';

const reference = new Interface([
  'function aggregate3((address, bool, bytes)[]) returns ((bool succeeded, bytes data)[])',
]);
const address = fc.uint8Array({ minLength: 20, maxLength: 20 }).map(hexlify);
const data = fc.uint8Array({ maxLength: 100, size: 'max' }).map(hexlify);
const oneOutcome = reference.encodeFunctionResult('aggregate3', [[[true, `0x${'7'.repeat(64)}`]]]);

test('encodes calls as ethers does', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ to: address, data })), (calls) => {
      const tuples = calls.map((call) => [call.to, true, call.data]);
      expect(encodeAggregate(calls)).toBe(reference.encodeFunctionData('aggregate3', [tuples]));
    }),
  );
});

test('decodes the outcomes that ethers encodes', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ succeeded: fc.boolean(), data })), (outcomes) => {
      const returnData = reference.encodeFunctionResult('aggregate3', [outcomes]);
      expect(decodeAggregate(returnData, outcomes.length)).toEqual(outcomes);
    }),
  );
});

test('rejects return data that is truncated at any byte', () => {
  for (let length = 2; length < oneOutcome.length; length += 2) {
    expect(decodeAggregate(oneOutcome.slice(0, length), 1)).toBeNull();
  }
});

test('rejects return data for a different call count', () => {
  expect(decodeAggregate(oneOutcome, 2)).toBeNull();
});

test('rejects a target that is not an address', () => {
  expect(() => encodeAggregate([{ to: '0x12', data: '0x' }])).toThrow('Invalid EVM address');
});
