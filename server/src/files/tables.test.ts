import { parseAmount } from '@sycee/domain/money/parse-amount';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { readCell, readTable } from './read-table';
import { writeTable } from './write-table';

const shape = {
  columns: { shop: ['shop', 'shop name', '店名'], rate: ['rate'], note: ['note'] },
  required: ['shop'],
  maxRows: 50,
};
const read = (file) => readTable(Buffer.from(file), shape);

describe('readTable', () => {
  test.each([
    ['clean', 'shop,rate\n"Café, Müller",0.5\n茶馆,2\n'],
    ['a byte order mark and Windows line ends', '\ufeffshop,rate\r\n"Café, Müller",0.5\r\n茶馆,2'],
    ['mixed line ends', 'shop,rate\r"Café, Müller",0.5\r\n茶馆,2\n'],
    ['semicolons and a sep line', 'sep=;\nshop;rate\nCafé, Müller;0.5\n茶馆;2'],
    ['tabs', 'shop\trate\nCafé, Müller\t0.5\n茶馆\t2'],
    [
      'titles and empty rows',
      'Shop,\nJanuary,\n,\nshop,rate\n"Café, Müller",0.5\n  \n茶馆,2\n,\n,',
    ],
    [
      'other headings and order',
      ' RATE ,Extra,Shop_Name,\n 0.5,x,"Cafe\u0301,\u00a0Müller",\n2,y,茶馆,',
    ],
    [
      'a repeated header and a code fence',
      '```csv\n店名,rate\n"Café,\nMüller",0.5\n店名,rate\n茶馆,2\n```',
    ],
  ])('reads %s', (_, file) => {
    expect(read(file).map(({ cells }) => cells)).toEqual([
      { shop: 'Café, Müller', rate: '0.5', note: '' },
      { shop: '茶馆', rate: '2', note: '' },
    ]);
  });

  test('keeps the commas of a file with one column', () => {
    expect(read('shop\nTea, Ltd')[0].cells.shop).toBe('Tea, Ltd');
  });

  test.each([
    ['', 'no rows'],
    ['shop,rate\n,\n', 'no rows'],
    ['Tea,1\nCoffee,2', 'No column is headed "shop"'],
    ['shop,Shop name\na,b', '"shop" and "Shop name" mean the same'],
    ['Title\n\nshop,rate\nTea,0,92', 'Line 4 has more values'],
    ['shop,rate,note\nTea,0,92,', 'Line 2 has more values'],
    ['shop,rate\nTea,1\n"Coffee,2\nCake,3', 'Line 3: a quotation mark'],
    [`shop\n${'Tea\n'.repeat(51)}`, 'more than 50 rows'],
    [Buffer.from('shop\nCafé', 'latin1'), 'CSV UTF-8'],
    [Buffer.from('\ufeffshop\nTea', 'utf16le'), 'CSV UTF-8'],
  ])('names what is wrong with file %#', (file, cause) => {
    expect(() => read(file)).toThrow(cause);
  });

  test('puts the line and the value in front of a cell’s refusal', () => {
    const [, row] = read('shop;rate\nTea;1\n\nCake;2,500');
    expect(() => readCell(row, 'rate', (text) => parseAmount(text, 8))).toThrow(
      'Line 4, "2,500": 2,500 can be read two ways',
    );
  });
});

describe('writeTable', () => {
  test('leaves numbers and plain text alone', () => {
    const file = writeTable(['a', 'b', 'c'], [['-12.5', 'Tea "House", 茶', '=1+1']]);
    expect(file.toString()).toBe(`\ufeffa,b,c\r\n-12.5,"Tea ""House"", 茶",'=1+1\r\n`);
  });

  test('no text starts a formula, whichever separator the spreadsheet splits on', () => {
    const text = fc.string({ unit: fc.constantFrom(...'=+-@＝;,"\' \t\r\n\0A') });
    fc.assert(
      fc.property(fc.array(text, { minLength: 2, maxLength: 2 }), (row) => {
        const file = writeTable(['a', 'b'], [row]).toString();
        for (const delimiter of [',', ';', '\t']) {
          const cells = Papa.parse(file, { delimiter }).data.flat();
          expect(cells.filter((cell) => /^\s*[=+\-@＝]/.test(cell))).toEqual([]);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
