import { expect, test } from 'vitest';
import { parseMerchantLink } from './links';

const id = '0198c2de-51f0-7a3c-9d41-6b7e2f80a1c4';

test.each([
  [`https://wallet.example/pay/${id}`, 'pay'],
  [`https://wallet.example/sycee/pay/${id}?lang=zh&chain=base`, 'pay'],
  [`HTTPS://WALLET.EXAMPLE/SHOP/${id.toUpperCase()}`, 'shop'],
  [`sycee://shop/${id}`, 'shop'],
])('parses %s', (text, kind) => {
  expect(parseMerchantLink(text)).toEqual({ kind, id });
});

test.each([`sycee://user/${id}`, 'sycee://pay/123', `https://wallet.example/?next=/pay/${id}`])(
  'ignores %s',
  (text) => {
    expect(parseMerchantLink(text)).toBeUndefined();
  },
);
