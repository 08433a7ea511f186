import { uploadScreeningList } from '@sycee/domain/api/aml';
import { addSampleBankAccount } from '../kyc/sample-bank-account';
import { approveKyc, submitSampleKyc } from '../kyc/sample-identity';
import type { DevFeature } from './dev-feature';

const WATCH_LIST = `name,address,note
North Quay Trading,,Sample entry
,0x000000000000000000000000000000000000dEaD,Sample entry`;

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
    await addSampleBankAccount(world, trader, 'EUR');
  },
};
