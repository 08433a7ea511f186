import { uploadScreeningList } from '@sycee/domain/api/aml';
import { decideReview, listReviews } from '@sycee/domain/api/custody-console';
import { describe, expect, test } from 'vitest';
import type { SwapClient } from '../../../dev/swaps/swap-client';
import type { SwapFixture } from './fixture';

export function describeScreening(fixture: SwapFixture): void {
  const { world, getOperator, runLoops, finalizePayments, setUpSwap } = fixture;

  describe('screening', () => {
    async function listAddress({ wallet }: SwapClient): Promise<void> {
      const body = Buffer.from(`address\n${wallet.keys.evm}`);
      await getOperator().call(uploadScreeningList, { query: { name: 'Sanctions' }, body });
    }

    async function decideCase({ user }: SwapClient, decision: 'approve' | 'reject') {
      const { items } = await getOperator().call(listReviews, { query: {} });
      const id = String(items.find(({ account }) => account.publicId === user.publicId)?.id);
      await getOperator().call(decideReview, {
        params: { id },
        body: { decision, note: 'Checked' },
      });
    }

    async function setUpScreenedPayment() {
      const swap = await setUpSwap();
      await listAddress(swap.client);
      await swap.sendPayment();
      await finalizePayments();
      return swap;
    }

    test('a payment from a listed address executes only after approval', async () => {
      const { client, getSwap } = await setUpScreenedPayment();
      expect(await getSwap()).toMatchObject({ payment: { status: 'review' }, payout: null });
      await decideCase(client, 'approve');
      await runLoops();
      expect((await getSwap()).status).toBe('paying_out');
    });

    test('a rejected payment fails the swap and credits nothing', async () => {
      const { client, getSwap } = await setUpScreenedPayment();
      await decideCase(client, 'reject');
      expect(await getSwap()).toMatchObject({ failure: 'rejected', payout: null, credits: [] });
    });

    test('a rejected payout is credited to the account with its network fee', async () => {
      const { client, depositAddress, getSwap } = await setUpSwap();
      await listAddress(client);
      await world.chain('ethereum').pay(depositAddress, 'usdt', '100');
      await finalizePayments();
      await decideCase(client, 'reject');
      expect(await getSwap()).toMatchObject({ status: 'failed', failure: 'undeliverable' });
      expect(await client.user.balance('usdc')).toBe('99.5');
    });
  });
}
