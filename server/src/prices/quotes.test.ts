import { getQuotes } from '@sycee/domain/api/prices';
import { expect, test } from 'vitest';
import { testWorld } from '../../../dev/world/test-world';

const world = testWorld({ env: { ROLE: 'api' } });

test('prices coins and cash in the currency asked for', async () => {
  const quotes = await world.call(getQuotes, { query: { fiat: 'eur' } });
  const prices = Object.fromEntries(quotes.map(({ tokenId, price }) => [tokenId, price]));
  expect(prices).toMatchObject({ usdt: 0.92, eth: 2870.86, USD: 0.92, EUR: 1 });
});
