import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { gzipSync } from 'node:zlib';
import { lookUpToken, searchTokens } from '@sycee/domain/api/tokens';
import { expect, test } from 'vitest';
import { localEvm } from '../../../dev/chains/evm/local-evm-chain';
import { deployToken } from '../../../dev/chains/evm/odd-contracts';
import { testWorld } from '../../../dev/world/test-world';
import { importTokensCommand } from './import-command';

const world = testWorld({ chains: ['ethereum'], env: { ROLE: 'api' } });
const USDT = '0xdAC17F958D2ee523a2206206994597C13D831ec7';

const entry = (digit: number, symbol: string, name = symbol) => ({
  chainId: 1,
  address: `0x${String(digit).repeat(40)}`,
  symbol,
  name,
  decimals: 18,
});
const search = (query: string) => world.call(searchTokens, { query: { query } });
const symbolsFor = async (query: string) => (await search(query)).map(({ symbol }) => symbol);

async function importFile(content: string | Uint8Array, name = 'list.json') {
  const folder = await mkdtemp(`${tmpdir()}/sycee-tokens-`);
  await writeFile(`${folder}/${name}`, content);
  const lines: string[] = [];
  const succeeded = await importTokensCommand.run(world.ctx, [`${folder}/${name}`], (line) =>
    lines.push(line),
  );
  await rm(folder, { recursive: true });
  return { succeeded, report: lines.join('\n') };
}

test('an import reports each skipped row, and can be run again', async () => {
  const tokens = [
    entry(1, 'JADE'),
    entry(1, 'JADE2'),
    { ...entry(2, 'FAR'), chainId: 987654 },
    { ...entry(2, 'WIDE'), decimals: 255 },
    { ...entry(2, 'SHORT'), address: '0x12' },
    entry(0, 'ETH'),
    null,
    { ...entry(2, 'JADE\u0000ITE'), chainId: '1', decimals: '6' },
  ];
  const first = await importFile(`\ufeff${JSON.stringify({ tokens })}`);
  expect(first.report).toContain('Read 8 of 8 rows');
  expect(first.report).toContain('Imported 2, skipped 6');
  for (const row of [2, 3, 4, 5, 6, 7]) expect(first.report).toContain(`(row ${row})`);
  expect(await importFile(gzipSync(JSON.stringify(tokens)), 'list.json.gz')).toEqual(first);
  expect(await symbolsFor('jade')).toEqual(['JADE', 'JADEITE']);
});

test.each(['', '{"tokens": [', '{"name": "List"}'])(
  '%j is refused as no token list',
  async (text) => {
    expect(await importFile(text)).toEqual({
      succeeded: false,
      report: expect.stringContaining('cannot be read'),
    });
  },
);

test('search puts verified tokens first, and a list cannot change them', async () => {
  const tokens = [
    { ...entry(3, 'FAKE'), address: USDT },
    entry(4, 'USDT', 'Another Tether'),
    entry(5, 'aUSDT', 'Lent dollars'),
    entry(6, '100%_X', '茶叶积分'),
    { ...entry(7, 'USDT'), chainId: 8453 },
  ];
  await importFile(JSON.stringify({ tokens }));
  expect(await search(' ＵＳＤＴ ')).toMatchObject([
    { contract: USDT, symbol: 'USDT', decimals: 6, verified: true, asset: 'usdt' },
    { name: 'Another Tether', verified: false, asset: null },
    { symbol: 'aUSDT' },
  ]);
  expect(await symbolsFor('lent  DOLL')).toEqual(['aUSDT']);
  expect(await symbolsFor(USDT.toLowerCase())).toEqual(['USDT']);
  expect(await symbolsFor('0x55555555')).toEqual(['aUSDT']);
  expect(await symbolsFor('积分')).toEqual(['100%_X']);
  expect(await symbolsFor('100%_')).toEqual(['100%_X']);
  for (const noise of ['%', '_', '\\', "';--", 'zz\u0000']) expect(await search(noise)).toEqual([]);
  expect((await symbolsFor(''))[0]).toBe('ETH');
});

test('the chain’s decimals overrule a list’s, for good', async () => {
  const contract = await deployToken(localEvm(world.chain('ethereum')), {
    symbol: 'SIX',
    decimals: 6,
  });
  const list = JSON.stringify([{ ...entry(8, 'SIX'), address: contract }]);
  await importFile(list);
  const user = await world.signUp();
  expect(await user.call(lookUpToken, { params: { chain: 'ethereum', contract } })).toMatchObject({
    decimals: 6,
  });
  await importFile(list);
  expect(await search('six')).toMatchObject([{ decimals: 6 }]);
});
