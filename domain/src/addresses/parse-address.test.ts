import fc from 'fast-check';
import { expect, test } from 'vitest';
import { orRefusal, SyceeError } from '../errors';
import { findLookAlike } from './look-alike';
import { parseAddress } from './parse-address';

const EVM = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';
const BITCOIN = 'bc1qhkfq3zahaqkkzx5mjnamwjsfpq2jk7z00ppggv';
const LITECOIN = 'ltc1qhkfq3zahaqkkzx5mjnamwjsfpq2jk7z0tamvsu';
const TRON = 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t';
const valid = [
  ['ethereum', EVM],
  ['bitcoin', BITCOIN],
  ['bitcoin', '37VucYSaXLCAsxYyAPfbSi9eh4iEcbShgf'],
  ['litecoin', LITECOIN],
  ['litecoin', 'MDi3vRrYUT3bgTpsGGewGMQ41mJgdGfHpA'],
  ['litecoin', 'LUWPbpM43E2p7ZSh8cyTBEkvpHmr3cB8Ez'],
  ['tron', TRON],
];

test.each(valid)('%s reads %s however it was pasted', (chain, address) => {
  const wide = address.replace(/./g, (letter) =>
    String.fromCharCode(letter.charCodeAt(0) + 0xfee0),
  );
  const grouped = address.replace(/.{4}/g, '$& ');
  for (const text of [address, `\ufeff\u202a${address}\u200b\r\n`, wide, grouped]) {
    expect(parseAddress(text, chain)).toBe(address);
  }
});

test('case that carries no checksum is put right', () => {
  expect(parseAddress(EVM.toLowerCase(), 'base')).toBe(EVM);
  expect(parseAddress(EVM.toUpperCase(), 'base')).toBe(EVM);
  expect(parseAddress(LITECOIN.toUpperCase(), 'litecoin')).toBe(LITECOIN);
});

test.each([
  ['ethereum', ' ', 'address_empty'],
  ['ethereum', '0x12', 'address_invalid'],
  ['ethereum', EVM.slice(2), 'address_invalid'],
  ['ethereum', EVM.replace('Ef', 'ef'), 'address_checksum'],
  ['ethereum', TRON, 'address_other_chain'],
  ['tron', EVM, 'address_other_chain'],
  ['tron', `${TRON.slice(0, -1)}u`, 'address_checksum'],
  ['bitcoin', LITECOIN, 'address_other_chain'],
  ['bitcoin', `${BITCOIN.slice(0, -1)}q`, 'address_checksum'],
  ['bitcoin', 'bc1pfeessrawgf', 'address_unsupported'],
  ['bitcoin', '1'.repeat(100_000), 'address_invalid'],
  ['litecoin', BITCOIN, 'address_other_chain'],
  ['litecoin', '37VucYSaXLCAsxYyAPfbSi9eh4iEcbShgf', 'address_ambiguous'],
  ['litecoin', `ltcmweb1${'q'.repeat(113)}`, 'address_unsupported'],
  ['dogecoin', EVM, 'chain_unknown'],
])('refusal %#: on %s', (chain, text, code) => {
  expect(orRefusal(() => parseAddress(text, chain))).toMatchObject({ code });
});

test('a mistyped character never gives another address', () => {
  const typo = fc.constantFrom(...'0123456789acdefhjkq');
  fc.assert(
    fc.property(fc.constantFrom(...valid), fc.nat(33), typo, ([chain, address], at, letter) => {
      const read = orRefusal(() =>
        parseAddress(address.slice(0, at) + letter + address.slice(at + 1), chain),
      );
      expect(read === address || read instanceof SyceeError).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('an address that copies a known one’s ends is a look-alike', () => {
  const known = [BITCOIN, EVM];
  expect(findLookAlike('0x985800000000000000000000000000000000da94', known)).toBe(EVM);
  expect(findLookAlike(`bc1q${'x'.repeat(32)}0ppggv`, known)).toBe(BITCOIN);
  expect(findLookAlike(`bc1qh${'x'.repeat(35)}gv`, known)).toBeUndefined();
  expect(findLookAlike(EVM, known)).toBeUndefined();
  expect(findLookAlike(EVM.toLowerCase(), known)).toBeUndefined();
});
