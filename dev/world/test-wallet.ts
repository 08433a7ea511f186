import { lookUpToken } from '@sycee/domain/api/tokens';
import * as api from '@sycee/domain/api/wallets';
import type { Chain } from '@sycee/domain/chains/chain';
import { chainByKey } from '@sycee/domain/chains/chains';
import type { EvmCall } from '@sycee/domain/evm/calls';
import { planEvmCall, planEvmSend } from '@sycee/domain/evm/plan';
import { planEvmReplacement } from '@sycee/domain/evm/plan-replacement';
import { signEvm } from '@sycee/domain/evm/sign';
import { accountIdOf } from '@sycee/domain/keys/account-keys';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { verifiedOn } from '@sycee/domain/tokens/verified';
import { planTronSend } from '@sycee/domain/tron/plan-send';
import { signTron } from '@sycee/domain/tron/sign';
import { planUtxoReplacement } from '@sycee/domain/utxo/plan-replacement';
import { planUtxoSend } from '@sycee/domain/utxo/plan-send';
import { signUtxo } from '@sycee/domain/utxo/sign';
import type { z } from 'zod';
import { accountKeysOf, privateKeysOf } from './test-keys';
import type { TestUser } from './test-user';

export type TestWallet = Awaited<ReturnType<typeof openWallet>>;

const speed = 'normal';
const wrongFamily = ({ name }: Chain) => new Error(`These facts are not for ${name}`);

/** A user's first self-custody account, doing through the API what the app does. */
export async function openWallet(user: TestUser, { imported = false } = {}) {
  const { call } = user;
  const keys = accountKeysOf(user);
  const keyAt = privateKeysOf(user);
  const params = { accountId: accountIdOf(keys) };
  await call(api.registerWallet, { params, body: { keys, imported } });

  /** `asset` is a verified asset's id, or a contract. */
  const tokenOf = async (chain: Chain, asset: string) =>
    verifiedOn(chain).find((token) => token.asset === asset) ??
    call(lookUpToken, { params: { chain: chain.key, contract: asset } });

  async function sign(key: string, asset: string, to: string, text: string) {
    const chain = chainByKey(key);
    const token = await tokenOf(chain, asset);
    const { contract } = token;
    const amount = text === 'max' ? text : parseAmount(text, token.decimals);
    const facts = await call(api.getSendFacts, {
      params,
      body: { chain: key, contract, to, amount: String(amount) },
    });
    if (facts.family === 'evm' && chain.family === 'evm') {
      return signEvm(
        planEvmSend({ chain, from: keys.evm, facts, speed, token, to, amount }),
        keyAt,
      );
    }
    if (facts.family === 'utxo' && chain.family === 'utxo') {
      return signUtxo(planUtxoSend({ chain, keys: keys.coins, facts, speed, to, amount }), keyAt);
    }
    if (facts.family !== 'tron') throw wrongFamily(chain);
    return signTron(planTronSend({ facts, from: keys.tron, to, contract, amount }), keyAt);
  }

  async function signReplacement(
    { id, chain: key }: api.WalletTransaction,
    action: 'speedUp' | 'cancel',
  ) {
    const chain = chainByKey(key);
    const facts = await call(api.getReplacementFacts, { params: { ...params, id } });
    if (facts.family === 'utxo' && chain.family === 'utxo') {
      return signUtxo(
        planUtxoReplacement({ chain, keys: keys.coins, facts, speed, action }),
        keyAt,
      );
    }
    if (facts.family !== 'evm' || chain.family !== 'evm') throw wrongFamily(chain);
    const signed = String((await transaction(id)).pending?.signed);
    return signEvm(
      planEvmReplacement({ chain, from: keys.evm, facts, speed, action, signed }),
      keyAt,
    );
  }

  const transaction = (id: string) => call(api.getWalletTransaction, { params: { ...params, id } });
  const portfolio = (refresh = false) => call(api.getPortfolio, { params, query: { refresh } });
  const broadcast = (body: z.input<typeof api.broadcastSend.body>) =>
    call(api.broadcastSend, { params, body });

  return {
    user,
    keys,
    params,
    sign,
    transaction,
    portfolio,
    broadcast,
    address: async (chain: string) =>
      (await call(api.getReceiveAddress, { params, query: { chain } })).address,
    history: async (query: z.input<typeof api.listWalletTransactions.query> = {}) =>
      (await call(api.listWalletTransactions, { params, query })).items,
    async balance(chain: string, asset: string) {
      const { holdings } = await portfolio();
      return (
        holdings.find(
          ({ token }) => token.chain === chain && [token.asset, token.contract].includes(asset),
        )?.amount ?? '0'
      );
    },
    send: async (chain: string, asset: string, to: string, amount: string) =>
      broadcast({ chain, signed: (await sign(chain, asset, to, amount)).signed }),
    async sendCall(key: string, evmCall: EvmCall) {
      const chain = chainByKey(key);
      if (chain.family !== 'evm') throw wrongFamily(chain);
      const facts = await call(api.getCallFacts, {
        params,
        body: { ...evmCall, chain: key, value: String(evmCall.value) },
      });
      const plan = planEvmCall({ chain, from: keys.evm, facts, speed, call: evmCall });
      return broadcast({ chain: key, signed: signEvm(plan, keyAt).signed });
    },
    async replace(send: api.WalletTransaction, action: 'speedUp' | 'cancel') {
      const { signed } = await signReplacement(send, action);
      return broadcast({ chain: send.chain, signed, replaces: { id: send.id, action } });
    },
  };
}
