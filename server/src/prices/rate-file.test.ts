import { expect, test } from 'vitest';
import { readRateFile } from './rate-file';
import { parseExpiry } from './rate-values';

const priceables = new Map(
  ['btc', 'eth', 'shib', 'JPY'].map((id) => [id, { id, symbol: id.toUpperCase(), name: id }]),
);
const read = (text: string) => readRateFile(Buffer.from(text), priceables, new Date(0));

test.each([
  ['clean', 'asset,usd,per usd\nBTC,64213,\nETH,3120.5,\nSHIB,0.00001234,\nJPY,,151.237'],
  [
    'Excel in the US',
    '\ufeffAsset,USD,Per USD\r\nBTC,"$64,213",\r\nETH,"$3,120.50 ",\r\nSHIB,1.234E-05,\r\nJPY,,151.237\r\n,,\r\n',
  ],
  [
    'Excel in Germany',
    'sep=;\nasset;usd;per usd\nBTC;64.213;\nETH;3.120,50 $;\nSHIB;1,234E-05;\nJPY;;151,237',
  ],
  [
    'a title, notes, the dollar’s row and a repeat',
    'Desk rates\n\nNote\tSymbol\tPrice (USD)\tUnits per USD\n\tUSD\t\t1\nclose\t btc \t64 213\t\n\teth\t3120.5\t\n\tETH\t3120.50\t\n\tShib\t.00001234\t\n\tjpy\t\t151.237',
  ],
  [
    'Chinese',
    '币种,美元价格,每美元\nＢＴＣ,６４２１３,\nETH,3120。5,\nSHIB,0.00001234,\nJPY,,151.237',
  ],
])('reads the same rates from a file that is %s', (_, text) => {
  expect(read(text).map(({ id, rate, unit }) => [id, rate, unit])).toEqual([
    ['btc', '64213', 'usd'],
    ['eth', '3120.5', 'usd'],
    ['shib', '0.00001234', 'usd'],
    ['JPY', '151.237', 'perUsd'],
  ]);
});

test.each([
  ['asset;usd\nBTC;64,213', 'Line 2, "64,213": 64,213 can be read two ways'],
  ['asset;usd\nETH;3120,5\nSHIB;0.1\nBTC;64.213', 'Line 4, "64.213": 64.213 can be read two ways'],
  ['asset,usd\nETH,3120,5', 'Line 2 has more values'],
  ['asset,rate\nJPY,151', 'No column is headed "usd" / "per usd"'],
  ['asset,usd\nETH,€2870', 'Line 2, "€2870"'],
  ['asset,usd\nETH,#N/A', 'Line 2, "#N/A"'],
  ['asset,usd\nETH,-5', 'Line 2, "-5"'],
  ['asset,usd\nSHIB,0.00', 'more than 0'],
  ['asset,usd\nETHH,3120', 'Line 2, "ETHH": This is not a coin or currency'],
  ['asset,usd\nETH,3120\neth,3121', 'ETH has two rates'],
  ['asset,usd,per usd\nJPY,0.0066,151', 'Line 2 has a rate under both'],
  ['asset,usd,expires\nETH,3120,01/02/2030', 'Line 2, "01/02/2030": The day and the month'],
  ['asset,usd,expires\nETH,3120,soon', 'Line 2, "soon": Write the expiry as'],
])('names the cause in %j', (text, cause) => {
  expect(() => read(text)).toThrow(cause);
});

test.each([
  '2030-01-31 18:00',
  '2030-01-31T18:00:00.000Z',
  '2030-02-01T02:00+08:00',
  '2030/1/31 18:00',
  '1/31/2030 6:00 PM',
  '31.01.2030 18:00:00',
  '31-Jan-2030 18:00 UTC',
  'January 31, 2030 6:00 pm',
  '2030年1月31日 18:00',
])('reads the expiry %s', (text) => {
  expect(parseExpiry(text).toISOString()).toBe('2030-01-31T18:00:00.000Z');
});

test('a bare date lasts through its day, and hours count from now', () => {
  const entries = read('asset,usd,expires,hours\nETH,1,2030-01-31,\nBTC,1,,1.5');
  expect(entries.map(({ expiresAt }) => expiresAt)).toEqual([
    '2030-01-31T23:59:59.000Z',
    '1970-01-01T01:30:00.000Z',
  ]);
});
