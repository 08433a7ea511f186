import type { InputOf } from '@sycee/domain/api/endpoint';
import { getCallFacts } from '@sycee/domain/api/wallets';
import { SIMPLE_CALL_GAS } from '@sycee/domain/dex/steps';
import type { Account } from '../accounts/use-accounts';
import { useApi } from '../api/hooks';
import type { Services } from '../services';

// Passing `gas` skips the simulation: only the nonce, balance and gas prices are needed.
const buildFactsInput = (account: Account, chainKey: string): InputOf<typeof getCallFacts> => ({
  params: { accountId: account.id },
  body: {
    chain: chainKey,
    to: account.keys.evm,
    value: '0',
    data: '0x',
    gas: String(SIMPLE_CALL_GAS),
  },
});

/** The account's next nonce and its native balance, both net of its pending transactions. */
export const fetchAccountFacts = ({ api }: Services, account: Account, chainKey: string) =>
  api.call(getCallFacts, buildFactsInput(account, chainKey));

export const useAccountFacts = (account: Account, chainKey: string | undefined) =>
  useApi(getCallFacts, buildFactsInput(account, chainKey ?? ''), {
    enabled: chainKey !== undefined,
    gcTime: 0,
  });
