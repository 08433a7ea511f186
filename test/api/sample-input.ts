import { randomUUID } from 'node:crypto';
import { withCheckDigit } from '@sycee/domain/public-id';
import fc from 'fast-check';
import { z } from 'zod';

const ADDRESS = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';

// Values that mean something, so that a request gets past its first checks.
const byName: [RegExp, string][] = [
  [/^(asset|base|settlementAsset)$/, 'usdt'],
  [/chain$/i, 'ethereum'],
  [/fiat$|currency$/i, 'EUR'],
  [/amount|price|fee|total|^m(in|ax)/i, '5'],
  [/^(to|contract|address|evm)$/, ADDRESS],
  [/publicId/, withCheckDigit('123456789')],
  [/email/, 'sample@sycee.test'],
];
const byFormat = {
  uuid: randomUUID(),
  date: '2001-02-03',
  'date-time': '2027-02-03T04:05:06.000Z',
};

function sampleOf(schema, name = '') {
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return sampleOf(choice, name);
  if (schema.type === 'object') {
    return Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([key, part]) => [key, sampleOf(part, key)]),
    );
  }
  if (schema.type === 'array') return [sampleOf(schema.items ?? {}, name)];
  if (schema.type === 'boolean') return false;
  if (schema.type === 'integer' || schema.type === 'number')
    return Math.max(1, schema.minimum ?? 1);
  const known = byFormat[schema.format] ?? byName.find(([pattern]) => pattern.test(name))?.[1];
  if (known || !schema.pattern) return known ?? '1'.repeat(schema.minLength || 1);
  try {
    return fc.sample(fc.stringMatching(new RegExp(schema.pattern)), { seed: 1, numRuns: 1 })[0];
  } catch {
    return 'sample';
  }
}

/** A value of the right shape for an endpoint's params, query or body. */
export const sampleInput = (schema?: z.ZodType) =>
  schema && sampleOf(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));

const HOSTILE = [
  '',
  'a\u0000b',
  '\ud800',
  "'; --",
  '__proto__',
  '-1',
  '9'.repeat(70),
  1e300,
  -1,
  0.5,
  null,
  [],
  {},
];

/** The value with one of its leaves, at any depth, replaced by something that it should not be. */
export function spoilings(value): unknown[] {
  if (value === undefined) return [];
  if (typeof value !== 'object' || value === null) return HOSTILE;
  return Object.keys(value).flatMap((key) =>
    spoilings(value[key]).map((spoilt) =>
      Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: spoilt }),
    ),
  );
}
