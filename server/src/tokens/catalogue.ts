import { parseAddress } from '@sycee/domain/addresses/parse-address';
import { tokenError } from '@sycee/domain/api/tokens';
import { looksLikeSpam } from '@sycee/domain/tokens/spam';
import { type Token, tokenIdOf } from '@sycee/domain/tokens/token';
import { coinToken, verifiedOn } from '@sycee/domain/tokens/verified';
import { sql } from 'kysely';
import type { TokenFacts } from '../chains/chain-node';
import { type NodeOf, nodeOf } from '../chains/chain-nodes';
import type { Context } from '../runtime/context';
import type { TokenRow } from './tables';

export const TOKEN_COLUMNS = [
  'id',
  'chain',
  'contract',
  'symbol',
  'name',
  'decimals',
  'asset',
] as const;

export function toToken(row: Omit<Token, 'verified'>): Token {
  const { id, chain, contract, symbol, name, decimals, asset } = row;
  return { id, chain, contract, symbol, name, decimals, asset, verified: asset !== null };
}

// Control and direction marks would let a name rearrange the text around it.
export function sanitizeText(text: string, maxLength: number): string {
  const plain = text.slice(0, 1000).replace(/\s+/g, ' ').replace(/\p{C}/gu, '');
  return [...plain.trim()].slice(0, maxLength).join('');
}

export function unverifiedRow(chain: string, contract: string, facts: TokenFacts) {
  const symbol = sanitizeText(facts.symbol, 32) || contract.slice(0, 8);
  const name = sanitizeText(facts.name, 80) || symbol;
  const { decimals } = facts;
  return { id: tokenIdOf(chain, contract), chain, contract, symbol, name, decimals, asset: null };
}

/** Asks the contract what it is and remembers the answer. Null if it is no token. */
export async function identifyToken(ctx: Context, node: NodeOf<'evm' | 'tron'>, contract: string) {
  const facts = await node.tokenFacts(contract);
  if (!facts) return null;
  const row = unverifiedRow(node.chain.key, contract, facts);
  const stored = await ctx.db
    .insertInto('tokens')
    .values({ ...row, standing: 'found', checked: true, spam: looksLikeSpam(node.chain, row) })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ decimals: row.decimals, checked: true }),
    )
    .returning(TOKEN_COLUMNS)
    .executeTakeFirstOrThrow();
  return toToken(stored);
}

/** A token on an offered chain, with decimals that came from the chain. Null is the coin. */
export async function requireToken(
  ctx: Context,
  chain: string,
  contractText: string | null,
): Promise<Token> {
  const node = nodeOf(ctx, chain);
  if (contractText === null) return coinToken(node.chain);
  const contract = parseAddress(contractText, node.chain);
  const known = await ctx.db
    .selectFrom('tokens')
    .select(TOKEN_COLUMNS)
    .where('id', '=', tokenIdOf(chain, contract))
    .where('checked', '=', true)
    .executeTakeFirst();
  const token = known
    ? toToken(known)
    : node.family !== 'utxo' && (await identifyToken(ctx, node, contract));
  if (!token) throw tokenError('token_not_found', { chain: node.chain.name });
  return token;
}

/** Brings the table in step with the list that this release ships. */
export async function storeVerifiedTokens({ db, chains }: Context): Promise<void> {
  const rows = chains.known.flatMap(verifiedOn).map(
    ({ verified: _, ...token }): TokenRow => ({
      ...token,
      standing: 'verified',
      checked: true,
      spam: false,
    }),
  );
  const replaced = ['symbol', 'name', 'decimals', 'asset', 'standing', 'checked', 'spam'];
  await db
    .insertInto('tokens')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(
          Object.fromEntries(replaced.map((name) => [name, sql.ref(`excluded.${name}`)])),
        ),
    )
    .execute();
  await db
    .updateTable('tokens')
    .set({ standing: 'listed', asset: null })
    .where('standing', '=', 'verified')
    .where(
      'id',
      'not in',
      rows.map(({ id }) => id),
    )
    .execute();
}
