import { readFile, stat } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import type { Context } from '../runtime/context';
import type { Command } from '../runtime/feature';
import { type ListedRow, readListEntry, tokenListSchema } from './token-list';

const MAX_FILE_BYTES = 256 * 1024 * 1024;
const ROWS_PER_WRITE = 10_000;
const EXAMPLES = 10;
const LIST_ALL = '--all-skipped';

type Print = (line: string) => void;

async function readEntries(file: string): Promise<unknown[]> {
  if ((await stat(file)).size > MAX_FILE_BYTES) throw new Error('it is larger than 256 MB');
  const stored = await readFile(file);
  const bytes = /\.gz$/i.test(file)
    ? gunzipSync(stored, { maxOutputLength: MAX_FILE_BYTES })
    : stored;
  const { data } = tokenListSchema.safeParse(
    JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)),
  );
  if (!data) throw new Error('it has no "tokens" array');
  return data;
}

// A list never overrules the verified tokens, nor decimals that were read from the chain.
const store = ({ db }: Context, rows: ListedRow[]) =>
  sql`
    insert into tokens as old (id, chain, contract, symbol, name, decimals, standing, checked, spam)
    select id, chain, contract, symbol, name, decimals, 'listed', false, false
    from json_populate_recordset(null::tokens, ${JSON.stringify(rows)})
    on conflict (id) do update set
      symbol = excluded.symbol, name = excluded.name, standing = 'listed', spam = false,
      decimals = case when old.checked then old.decimals else excluded.decimals end
    where old.standing <> 'verified'`.execute(db);

export async function importTokens(
  ctx: Context,
  entries: unknown[],
  print: Print,
  examples = EXAMPLES,
) {
  const taken = new Set<string>();
  const skipped = new Map<string, number[]>();
  for (let start = 0; start < entries.length; start += ROWS_PER_WRITE) {
    const part = entries.slice(start, start + ROWS_PER_WRITE);
    const rows = part.flatMap((entry, offset) => {
      const row = readListEntry(ctx.chains.known, entry);
      if (typeof row !== 'string' && !taken.has(row.id)) {
        taken.add(row.id);
        return [row];
      }
      const reason = typeof row === 'string' ? row : 'an earlier row has the same address';
      if (!skipped.has(reason)) skipped.set(reason, []);
      skipped.get(reason)?.push(start + offset + 1);
      return [];
    });
    await store(ctx, rows);
    print(`Read ${start + part.length} of ${entries.length} rows`);
  }
  // Search is planned from these statistics, and is slow until the trigram index is merged.
  await sql`vacuum analyze tokens`.execute(ctx.db);
  print(`Imported ${taken.size}, skipped ${entries.length - taken.size}`);
  for (const [reason, places] of [...skipped].sort(([, a], [, b]) => b.length - a.length)) {
    const more = places.length > examples ? ', …' : '';
    print(`  ${places.length} × ${reason} (row ${places.slice(0, examples).join(', ')}${more})`);
  }
  return taken.size;
}

export const importTokensCommand: Command = {
  name: 'import-tokens',
  usage: `<file>… [${LIST_ALL}]`,
  summary: 'Make the tokens in Token Lists files (.json or .json.gz) searchable',
  async run(ctx, args, print) {
    const files = args.filter((arg) => arg !== LIST_ALL);
    const examples = args.includes(LIST_ALL) ? Number.POSITIVE_INFINITY : EXAMPLES;
    if (files.length === 0) print('Name at least one Token Lists file.');
    let succeeded = files.length > 0;
    for (const file of files) {
      const entries = await readEntries(file).catch((error: Error) => {
        print(`${file} cannot be read as a token list in UTF-8 JSON: ${error.message}`);
      });
      if (!entries || (await importTokens(ctx, entries, print, examples)) === 0) succeeded = false;
    }
    return succeeded;
  },
};
