import { cancelSwap } from '@sycee/domain/api/swaps';
import { toDecimal } from '@sycee/domain/money/units';
import { describe, expect, test } from 'vitest';
import { outcomeOf } from '../../../dev/world/outcome';
import { reserveAccount } from '../../../server/src/ledger/accounts';
import { readBalance } from '../../../server/src/ledger/balances';
import { type SwapFixture, USDC, USDT } from './fixture';

export function describeReservations(fixture: SwapFixture): void {
  const { world, createClient, setUpSwap } = fixture;

  const readReserve = () => readBalance(world.ctx, reserveAccount('usdc'));

  describe('reservations', () => {
    test('a reserve held on another chain does not cover a quote', async () => {
      const { obstacle } = await (await createClient()).quoteOnChain(USDT, ['dai', 'base'], '100');
      expect(obstacle?.code).toBe('convert_reserves_short');
    });

    test('concurrent unpaid swaps hold at most half of a reserve', async () => {
      const clients = [await createClient(), await createClient(), await createClient()];
      const outcomes = await Promise.all(
        clients.map((client) => outcomeOf(client.openSwap(USDC, ['dai', 'ethereum'], '200'))),
      );
      expect(outcomes.sort()).toEqual(['accepted', 'accepted', 'convert_reserves_short']);
    });

    test('a user has at most three unpaid swaps', async () => {
      const client = await createClient();
      const attempts = Array.from({ length: 4 }, () =>
        outcomeOf(client.openSwap(USDT, USDC, '10')),
      );
      const refusals = (await Promise.all(attempts)).filter((outcome) => outcome !== 'accepted');
      expect(refusals).toEqual(['swap_too_many_unpaid']);
    });

    test('a quote accepted twice at once reserves once', async () => {
      const client = await createClient();
      const quote = await client.quoteOnChain(USDT, USDC, '100');
      const reserveBefore = await readReserve();
      await Promise.all([client.acceptQuote(quote), client.acceptQuote(quote)]);
      expect(toDecimal(reserveBefore - (await readReserve()), 18)).toBe('100');
    });

    test('cancelling twice releases the reservation once', async () => {
      const reserveBefore = await readReserve();
      const { client, id } = await setUpSwap();
      const cancel = () => client.user.call(cancelSwap, { params: { id } });
      await Promise.all([cancel(), cancel()]);
      expect(await readReserve()).toBe(reserveBefore);
    });

    test('a swap whose payment was broadcast cannot be cancelled', async () => {
      const { client, id, sendPayment } = await setUpSwap();
      await sendPayment();
      const outcome = await outcomeOf(client.user.call(cancelSwap, { params: { id } }));
      expect(outcome).toBe('swap_not_cancellable');
    });

    test('another user can neither read nor cancel a swap', async () => {
      const { id } = await setUpSwap();
      const other = await createClient();
      expect(await outcomeOf(other.getSwap(id))).toBe('not_found');
      expect(await outcomeOf(other.user.call(cancelSwap, { params: { id } }))).toBe('not_found');
    });
  });
}
