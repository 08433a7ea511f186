import * as api from '@sycee/domain/api/cashout';
import { convert, quoteConversion } from '@sycee/domain/api/convert';
import { sendTransfer } from '@sycee/domain/api/ledger';
import { DAY, HOUR } from '@sycee/domain/time';
import { expect, test } from 'vitest';
import { outcomeOf } from '../../../dev/world/outcome';
import type { CashOutFixture } from './fixture';

export function describeStatement(fixture: CashOutFixture): void {
  const { world, createCustomer, parseCsvRows } = fixture;

  test('a statement keeps the rates and fees of the time, by local day, with names as text', async () => {
    world.clock.advance(DAY - (world.clock.now().getTime() % DAY) + 20 * HOUR);
    const day = world.clock.now().toISOString().slice(0, 10);
    const [user, sender] = [
      await createCustomer('USD'),
      await world.signUp({ displayName: '=1+1' }),
    ];
    await world.credit(sender, 'eth', '1');
    await world.credit('reserve', 'USD', '5000');
    await sender.call(sendTransfer, { body: { to: user.publicId, asset: 'eth', amount: '1' } });
    world.rates.set('eth', '3000');
    await world.runLoop('prices');
    const quote = await user.call(quoteConversion, {
      body: { asset: 'eth', amount: '1', fiat: 'USD' },
    });
    await user.call(convert, { body: quote });
    const { reference } = await user.request('500');
    world.rates.set('eth', '2900');
    await world.runLoop('prices');

    const statement = async (query) =>
      parseCsvRows(await user.call(api.getStatement, { query: { from: day, to: day, ...query } }));
    expect(await statement()).toMatchObject([
      {
        'Time (UTC)': expect.stringContaining(`${day} 20:0`),
        Received: '1',
        'Other party': `'=1+1 · ${sender.publicId}`,
      },
      {
        Type: 'Conversion',
        Sent: '1',
        Received: '2985',
        Fee: '15',
        Rate: '3000',
        'Rate pair': 'ETH/USD',
      },
      {
        Type: 'Cash-out',
        Status: 'Pending',
        Sent: '500',
        'Sent asset': 'USD',
        Reference: reference,
      },
    ]);
    expect(await statement({ timeZone: 'Asia/Shanghai' })).toEqual([]);
    expect(await statement({ timeZone: 'Asia/Shanghai', to: '2099-12-31' })).toHaveLength(3);
    expect(await outcomeOf(statement({ to: '2001-01-01' }))).toBe('statement_range_backwards');
    expect(await outcomeOf(statement({ timeZone: 'Nowhere' }))).toBe('invalid_request');
  });
}
