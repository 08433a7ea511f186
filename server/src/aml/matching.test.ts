import { describe, expect, test } from 'vitest';
import { addressKeys } from './address-keys';
import { nameKeys, namesMatch } from './match-names';
import { readList } from './read-list';

const share = (a, b) => a.some((key) => b.includes(key));
const isHit = (a, b) => share(nameKeys(a), nameKeys(b)) && namesMatch(a, b);
const valuesIn = (csv) => readList(Buffer.from(csv)).map(({ value }) => value);
const ADDRESS = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';

test.each([
  ['North Quay', 'QUAY, north', true],
  ['Café Straße', 'CAFE STRASSE', true],
  ['North Quay', 'North Old Quay', true],
  ['Harbour Lantern', 'Harbor Lanterne', true],
  ['Tea-House Garden', 'Garden Teahouse', true],
  ["Baker's Dozen", 'Bakers Dozen', true],
  ['茶 馆', '茶馆', true],
  ['Чайный Дом', 'ДОМ ЧАЙНЫЙ', true],
  ['North Quay', 'South Quay', false],
  ['North Quay', 'Quay', false],
  ['Tea Tea', 'Tea House', false],
  ['茶馆', '茶楼', false],
])('%s against the listed %s: %s', (name, listed, hit) => {
  expect([isHit(name, listed), isHit(listed, name)]).toEqual([hit, hit]);
});

test.each([
  [ADDRESS, ADDRESS.toLowerCase(), true],
  [ADDRESS, ADDRESS.slice(2), true],
  ['MDi3vRrYUT3bgTpsGGewGMQ41mJgdGfHpA', '37VucYSaXLCAsxYyAPfbSi9eh4iEcbShgf', true],
  [ADDRESS, '0x985800000000000000000000000000000000da94', false],
])('%s against the listed %s: %s', (address, listed, hit) => {
  expect(share(addressKeys(address), addressKeys(listed))).toBe(hit);
});

describe('a screening file', () => {
  test.each([
    `name,address\nNorth Quay,${ADDRESS}`,
    `\ufeffWatch list;;\r\n;;\r\nWallet Address;Full Name;\r\n ${ADDRESS} ;North\u00a0Quay;\r\n;;\r\n`,
    `姓名\t地址\nNorth Quay\tN/A\n-\tethereum:${ADDRESS}\nNorth Quay\t`,
    `Last name,First name,Wallet\nQuay,North,${ADDRESS}`,
    `Name,Surname,Wallet\nNorth,Quay,${ADDRESS}`,
  ])('gives the same entries in form %#', (csv) => {
    expect(valuesIn(csv)).toEqual(['North Quay', ADDRESS]);
  });

  test('lists each alias, with the notes beside it', () => {
    const entries = readList(
      Buffer.from('name,a.k.a.,DOB,reason\nNorth Quay,NQ Desk; 北码头,1970,Fraud'),
    );
    expect(entries.map(({ value, note }) => `${value}: ${note}`)).toEqual([
      'North Quay: 1970 · Fraud',
      'NQ Desk: 1970 · Fraud',
      '北码头: 1970 · Fraud',
    ]);
  });

  test.each([
    ['address\n9.858E+39', 'Line 2, "9.858E+39": This is not a whole blockchain address'],
    [`address\n${ADDRESS.slice(0, -1)}`, 'not a whole blockchain address'],
    ['name,address\nNorth Quay,1 Dock Road', 'street addresses'],
    ['name\nNorth Quay\n#REF!', 'Line 3, "#REF!": This is not a name'],
    ['name\nM?ller Trading', 'not a name'],
    [`name\n${ADDRESS}`, 'not a name'],
    ['name,note\n,Fraud', 'no rows'],
    [ADDRESS, 'No column is headed "name"'],
  ])('%j is refused with the cause', (csv, cause) => {
    expect(() => valuesIn(csv)).toThrow(cause);
  });
});
