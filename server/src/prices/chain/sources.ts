import { readFileSync } from 'node:fs';
import { verifiedTokens } from '@sycee/domain/tokens/verified';
import { z } from 'zod';
import { defineSettings } from '../../runtime/settings';
import { WRAPPED } from '../market-coins';
import { defaultFeeds } from './default-feeds';
import { defaultPools } from './default-pools';

const address = z.string().regex(/^0x[0-9a-f]{40}$/i, 'expected a contract address');
const source = z.strictObject({ id: z.string(), chain: z.string(), address });

const feedSchema = source.extend({ heartbeatHours: z.number().positive() });
const poolSchema = source.extend({ token: address, quote: z.string(), quoteToken: address });
export type Feed = z.infer<typeof feedSchema>;
export type Pool = z.infer<typeof poolSchema>;

const sourcesFile = z
  .string()
  .transform((path, check): unknown => {
    try {
      return JSON.parse(readFileSync(path, 'utf8'));
    } catch (error) {
      check.addIssue(String(error));
      return z.NEVER;
    }
  })
  .pipe(
    z.strictObject({
      version: z.literal(1),
      keepDefaults: z.boolean().default(true),
      feeds: z.array(feedSchema).max(2000).default([]),
      pools: z.array(poolSchema).max(2000).default([]),
    }),
  );

export const priceSettings = defineSettings({
  PRICE_SOURCES_FILE: sourcesFile.optional(),
  PRICE_POOL_MIN_DEPTH_USD: z.coerce.number().int().min(1).default(25_000),
});

const shippedFeeds = (): Feed[] =>
  Object.entries(defaultFeeds).flatMap(([chain, feeds]) =>
    Object.entries(feeds).map(([id, [address, heartbeatHours]]) => ({
      id,
      chain,
      address,
      heartbeatHours,
    })),
  );

function contractOf(chain: string, asset: string): string {
  const token = verifiedTokens.find((known) => known.chain === chain && known.asset === asset);
  if (!token) throw new Error(`${asset} is not verified on ${chain}`);
  return token.contract;
}

const shippedPools = (): Pool[] =>
  defaultPools.map(([chain, base, quote, address]) => ({
    id: WRAPPED.get(base) ?? base,
    quote: WRAPPED.get(quote) ?? quote,
    token: contractOf(chain, base),
    quoteToken: contractOf(chain, quote),
    chain,
    address,
  }));

// A source named twice would have two votes, so the operator's entry replaces the shipped one.
const distinct = <Source extends Feed | Pool>(sources: Source[]) => [
  ...new Map(
    sources.map((one) => [[one.id, one.chain, one.address.toLowerCase()].join(), one]),
  ).values(),
];

export function priceSources({ PRICE_SOURCES_FILE: own }: ReturnType<typeof priceSettings>) {
  const { keepDefaults = true, feeds = [], pools = [] } = own ?? {};
  return {
    feeds: distinct([...(keepDefaults ? shippedFeeds() : []), ...feeds]),
    pools: distinct([...(keepDefaults ? shippedPools() : []), ...pools]),
  };
}
