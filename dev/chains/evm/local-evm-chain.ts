import { setTimeout as sleep } from 'node:timers/promises';
import type { EvmChain } from '@sycee/domain/chains/chain';
import { type EvmCall, transferCall } from '@sycee/domain/evm/calls';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { verifiedOn } from '@sycee/domain/tokens/verified';
import {
  concat,
  getAddress,
  Interface,
  type InterfaceAbi,
  JsonRpcProvider,
  JsonRpcSigner,
  Network,
  type TransactionRequest,
  toQuantity,
} from 'ethers';
import pLimit from 'p-limit';
import { nodeSetting } from '../../../server/src/chains/settings';
import type { LocalChain, LocalChainOptions } from '../local-chain';
import { faucetPricing, startAnvil } from './anvil';
import { furnish, isFurnished } from './genesis';

export interface LocalEvmChain extends LocalChain {
  chain: EvmChain;
  provider: JsonRpcProvider;
  /** ethers' `waitForTransaction` can miss the transaction's block and wait for the next one. */
  waitForReceipt(hash: string): Promise<void>;
  faucet: JsonRpcSigner;
  /** From the faucet. Unless automine is off, it resolves once mined and throws on a revert. */
  send(call: Partial<EvmCall>): Promise<{ hash: string; contractAddress?: string }>;
  deploy(artifact: { abi: InterfaceAbi; bytecode: string }, args?: unknown[]): Promise<string>;
  place(address: string, runtimeCode: string): Promise<void>;
  payToken(contract: string, to: string, units: bigint): Promise<string>;
}

const isEvm = (local: LocalChain): local is LocalEvmChain => local.chain.family === 'evm';

export function localEvm(local: LocalChain): LocalEvmChain {
  if (!isEvm(local)) throw new Error(`${local.chain.name} is not an EVM chain`);
  return local;
}

export async function startEvmChain(
  chain: EvmChain,
  options: LocalChainOptions = {},
): Promise<LocalEvmChain> {
  const { url, rpc, stop } = await startAnvil(chain, options);
  const from = getAddress(String(await rpc<[string]>('eth_accounts')));
  const mine = (blocks: number) => rpc<void>('anvil_mine', [toQuantity(blocks)]);
  const finalize = () => mine(Math.max(chain.confirmations, 2));
  if (!(await isFurnished(rpc))) await furnish(chain, rpc, from);
  // anvil reloads no old states, and balances are also read at the final block.
  await finalize();

  // A named network would make ethers ask hosted services, such as Polygon's gas station.
  const network = new Network(chain.key, chain.chainId);
  const provider = new JsonRpcProvider(url, network, {
    staticNetwork: network,
    cacheTimeout: -1,
    batchMaxCount: 1,
    pollingInterval: 50,
  });
  provider.disableCcipRead = true;
  class Faucet extends JsonRpcSigner {
    override sendUncheckedTransaction(request: TransactionRequest) {
      return super.sendUncheckedTransaction({ ...request, ...faucetPricing(chain) });
    }
  }
  const oneAtATime = pLimit(1);
  let automine = true;

  const send: LocalEvmChain['send'] = ({ to, data, value = 0n }) =>
    oneAtATime(async () => {
      const request = { from, to, data, value: toQuantity(value), ...faucetPricing(chain) };
      const gas = (BigInt(await rpc<string>('eth_estimateGas', [request])) * 3n) / 2n;
      const hash = await rpc<string>('eth_sendTransaction', [{ ...request, gas: toQuantity(gas) }]);
      while (automine) {
        type Receipt = { status: string; contractAddress?: string } | null;
        const receipt = await rpc<Receipt>('eth_getTransactionReceipt', [hash]);
        if (receipt?.status === '0x0') throw new Error(`${hash} reverted`);
        if (receipt) return { hash, contractAddress: receipt.contractAddress };
        await sleep(3);
      }
      return { hash };
    });
  const transfer = async (contract: string | null, to: string, units: bigint) =>
    (await send(transferCall(contract, to, units))).hash;

  return {
    async waitForReceipt(hash) {
      while (!(await provider.getTransactionReceipt(hash))) await sleep(3);
    },
    chain,
    url,
    env: { [nodeSetting(chain)]: url },
    assets: verifiedOn(chain).map(({ asset }) => asset),
    provider,
    faucet: new Faucet(provider, from),
    send,
    mine,
    finalize,
    payToken: transfer,
    async pay(address, asset, amount) {
      const token = verifiedOn(chain).find((each) => each.asset === asset);
      if (!token) throw new Error(`${chain.name} has no ${asset}`);
      return transfer(token.contract, address, parseAmount(amount, token.decimals));
    },
    async deploy({ abi, bytecode }, args = []) {
      const code = bytecode.replace(/^(0x)?/, '0x');
      const sent = await send({ data: concat([code, Interface.from(abi).encodeDeploy(args)]) });
      return getAddress(String(sent.contractAddress));
    },
    place: (address, runtimeCode) => rpc('anvil_setCode', [address, runtimeCode]),
    async setAutomine(on) {
      await rpc('evm_setAutomine', [on]);
      automine = on;
    },
    async reorganize(depth) {
      await rpc('anvil_reorg', [depth, []]);
      await mine(1);
    },
    async stop() {
      provider.destroy();
      await stop();
    },
  };
}
