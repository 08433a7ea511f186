import { parseAddress } from '@sycee/domain/addresses/parse-address';
import type { Chain } from '@sycee/domain/chains/chain';
import { orRefusal } from '@sycee/domain/errors';
import { MAX_TOKEN_DECIMALS } from '@sycee/domain/tokens/token';
import { z } from 'zod';
import { unverifiedRow } from './catalogue';

const TRON_CHAIN_ID = 728126428;
// How lists write a chain's own coin.
const COIN_PLACEHOLDER = /^0x(0{40}|e{40})$/i;

const wholeNumber = z
  .union([z.number(), z.string().trim().regex(/^\d+$/).transform(Number)])
  .pipe(z.number().int().min(0));

const entrySchema = z.object({
  chainId: wholeNumber,
  address: z.string().max(200),
  symbol: z.string().trim().min(1),
  name: z.string().nullish(),
  decimals: wholeNumber.pipe(z.number().max(MAX_TOKEN_DECIMALS)),
});

const entries = z.array(z.unknown());
export const tokenListSchema = z.union([
  entries,
  z.object({ tokens: entries }).transform(({ tokens }) => tokens),
]);

export type ListedRow = ReturnType<typeof unverifiedRow>;

const listIdOf = (chain: Chain) =>
  chain.family === 'evm' ? chain.chainId : chain.family === 'tron' && TRON_CHAIN_ID;

/** A row for the catalogue, or why this entry of a Token Lists file gives none. */
export function readListEntry(chains: readonly Chain[], entry: unknown): ListedRow | string {
  const { data, error } = entrySchema.safeParse(entry);
  if (!data) return `${String(error.issues[0]?.path[0] ?? 'the entry')} is missing or not valid`;
  const chain = chains.find((candidate) => listIdOf(candidate) === data.chainId);
  if (!chain) return `chain ${data.chainId} is not known`;
  const contract = orRefusal(() => parseAddress(data.address, chain));
  if (typeof contract !== 'string') return contract.message;
  if (COIN_PLACEHOLDER.test(contract)) return 'it stands for the chain’s own coin';
  return unverifiedRow(chain.key, contract, { ...data, name: data.name ?? '' });
}
