import type { Chain } from '@sycee/domain/chains/chain';
import { toHalfWidth } from '@sycee/domain/text';
import type { Token } from '@sycee/domain/tokens/token';
import { verifiedOn } from '@sycee/domain/tokens/verified';
import { sql } from 'kysely';
import { isAny } from '../db/is-any';
import { type Context, perServer } from '../runtime/context';
import { TOKEN_COLUMNS, toToken } from './catalogue';

const ADDRESS = /^(0x[\da-f]{6,40}|t[\da-z]{33})$/;
// With no three letters in a row the trigram index cannot help. Two Chinese characters are a word.
const WORTH_SEEKING_INSIDE = /[\p{L}\d]{3}|\p{Script=Han}{2}/u;

const offeredVerified = perServer(({ chains }) =>
  chains.enabled.flatMap(({ chain }): Token[] => verifiedOn(chain)),
);

/** Lower is better; -1 is no match. */
function closeness({ symbol, name, contract }: Token, text: string): number {
  return [
    symbol.toLowerCase() === text,
    symbol.toLowerCase().startsWith(text),
    `${symbol} ${name}`.toLowerCase().includes(text),
    ADDRESS.test(text) && contract?.toLowerCase().startsWith(text),
  ].indexOf(true);
}

interface Search {
  query: string;
  chain?: Chain['key'];
  limit: number;
}

/** Verified tokens, then symbols that start with the text, then names that hold it. */
export async function searchCatalogue(
  ctx: Context,
  { query, chain, limit }: Search,
): Promise<Token[]> {
  const text = toHalfWidth(query).replace(/\s+/g, ' ').replace(/\p{C}/gu, '').trim().toLowerCase();
  const offered = offeredVerified(ctx).filter((token) => !chain || token.chain === chain);
  const found = offered
    .map((token) => ({ token, rank: closeness(token, text) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .slice(0, limit)
    .map(({ token }) => token);
  if (!text) return found;

  const literal = text.replace(/[\\%_]/g, '\\$&');
  const start = `${literal}%`;
  const listed = sql`standing = 'listed'`;
  const rows = ctx.db
    .selectFrom('tokens')
    .select(TOKEN_COLUMNS)
    .where(isAny('chain', [...new Set(offered.map((token) => token.chain))]));
  const byAddress = rows.where(
    sql<boolean>`standing <> 'verified' and lower(contract) like ${start}`,
  );
  const bySymbol = rows
    .where(sql<boolean>`${listed} and symbol_key like ${start}`)
    .orderBy(sql`symbol_key`);
  const byWords = rows.where(
    sql<boolean>`${listed} and words like ${`%${start}`} and symbol_key not like ${start}`,
  );

  const stages = ADDRESS.test(text)
    ? [byAddress]
    : WORTH_SEEKING_INSIDE.test(text)
      ? [bySymbol, byWords]
      : [bySymbol];
  for (const stage of stages) {
    if (found.length === limit) break;
    found.push(...(await stage.limit(limit - found.length).execute()).map(toToken));
  }
  return found;
}
