import { uploadScreeningList } from '@sycee/domain/api/aml';
import { requestCashOut } from '@sycee/domain/api/cashout';
import { createBatch, decideCashOut, settleCashOut } from '@sycee/domain/api/cashout-console';
import { convert, quoteConversion } from '@sycee/domain/api/convert';
import { addSampleBankAccount } from '../kyc/sample-bank-account';
import { approveKyc, submitSampleKyc } from '../kyc/sample-identity';
import type { Logins } from '../seed';
import type { World } from '../world/world';
import type { DevFeature } from './dev-feature';

const WATCH_LIST = `name,address,note
North Quay Trading,,Sample entry
,0x000000000000000000000000000000000000dEaD,Sample entry`;

/** Leaves the trader with one cash-out paid, one waiting for a batch and one for review. */
async function seedCashOuts(world: World, { trader, operator }: Logins): Promise<void> {
  const account = await addSampleBankAccount(world, trader, 'EUR');
  const quote = await trader.call(quoteConversion, {
    body: { asset: 'usdt', amount: '1500', fiat: 'EUR' },
  });
  // There are coins to sell and cash to buy only where custody and conversion were seeded too.
  if (quote.obstacle) return;
  await trader.call(convert, { body: quote });

  const request = (amount: string) =>
    trader.call(requestCashOut, { body: { bankAccountId: account.id, amount, maxFee: '0' } });
  const paid = await request('457.70');
  await operator.call(decideCashOut, { params: paid, body: { decision: 'approve' } });
  await operator.call(createBatch, { body: { currency: 'EUR' } });
  await operator.call(settleCashOut, {
    params: paid,
    body: { outcome: 'paid', note: 'TRF-804417' },
  });
  await operator.call(decideCashOut, {
    params: await request('250'),
    body: { decision: 'approve' },
  });
  await request('120');
}

export const kycDev: DevFeature = {
  async seed(world, logins) {
    const { trader, merchant, operator } = logins;
    await operator.call(uploadScreeningList, {
      query: { name: 'Watch list' },
      body: Buffer.from(WATCH_LIST),
    });
    await approveKyc(world, trader, 'Jade Desk Trading');
    await approveKyc(world, merchant, 'Corner Coffee Roasters');
    await addSampleBankAccount(world, merchant, 'EUR', {
      kind: 'iban',
      iban: 'NL91ABNA0417164300',
      bic: '',
    });
    await addSampleBankAccount(world, merchant, 'USD', {
      kind: 'local',
      accountNumber: '000123456789',
      bankCode: '110000000',
    });
    for (const [mailbox, displayName] of [
      ['lantern', 'Lantern Books'],
      ['north-quay', 'North Quay Trading'],
    ] as const) {
      const applicant = await world.signUp({ email: `${mailbox}@sycee.test`, displayName });
      await submitSampleKyc(world, applicant, displayName);
    }
    await seedCashOuts(world, logins);
  },
};
