import type { InputOf } from '@sycee/domain/api/endpoint';
import { broadcastSend, type WalletTransaction } from '@sycee/domain/api/wallets';
import { defineErrors } from '@sycee/domain/errors';
import { persistedStore } from '@/stores/persisted-store';
import { isUnanswered } from '../api/client';
import { perApp, type Services } from '../services';

const broadcastError = defineErrors({
  earlier_send_unanswered: {
    en: 'An earlier send on this chain got no answer. Settle it on the Wallet tab first.',
    zh: '该链上有一笔转账尚未得到回应，请先在“钱包”页处理。',
  },
});

export type SignedSend = InputOf<typeof broadcastSend>['body'] & {
  accountId: string;
  hash: string;
  /** What the user agreed to, in words. */
  summary: string;
};

/** Signed sends that the server may or may not have. Signing afresh could pay twice. */
export const unansweredSendsOf = perApp(({ device }) =>
  persistedStore(device, 'unanswered-sends', { sends: [] as SignedSend[] }),
);

export const forgetSend = (services: Services, hash: string) =>
  unansweredSendsOf(services).setState(({ sends }) => ({
    sends: sends.filter((send) => send.hash !== hash),
  }));

/** Safe to repeat with the same send, which is the only way to retry after a lost reply. */
export async function broadcast(services: Services, send: SignedSend): Promise<WalletTransaction> {
  const { accountId, hash, chain, signed, replaces } = send;
  const store = unansweredSendsOf(services);
  await store.loaded;
  const others = store.getState().sends.filter((other) => other.hash !== hash);
  if (others.some((other) => other.accountId === accountId && other.chain === chain)) {
    throw broadcastError('earlier_send_unanswered');
  }
  await store.setState({ sends: [...others, send] });
  try {
    const transaction = await services.api.call(broadcastSend, {
      params: { accountId },
      body: { chain, signed, replaces },
    });
    await forgetSend(services, hash);
    return transaction;
  } catch (error) {
    if (!isUnanswered(error)) await forgetSend(services, hash);
    throw error;
  }
}
