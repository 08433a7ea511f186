import type { EvmChain } from '@sycee/domain/chains/chain';
import { pow10 } from '@sycee/domain/money/units';
import { verifiedTokens } from '@sycee/domain/tokens/verified';
import { Interface, toQuantity } from 'ethers';
import { MULTICALL } from '../../../server/src/chains/evm/contract-reads';
import type { Rpc } from '../../../server/src/chains/evm/rpc';
import { L1_FEE_ORACLES } from '../../../server/src/chains/evm/signing-facts';
import { faucetPricing } from './anvil';
import { standInContracts } from './solidity';

// In the order of `Quirk` in Tokens.sol.
const QUIRKS = ['none', 'silent', 'false', 'fee', 'bytes32', 'greedy'] as const;
const ETHEREUM_QUIRKS: Record<string, TokenSetUp['quirk']> = { usdt: 'silent', mkr: 'bytes32' };

export interface TokenSetUp {
  symbol: string;
  name?: string;
  decimals?: number;
  quirk?: (typeof QUIRKS)[number];
}

export const setUpData = ({ symbol, name = symbol, decimals = 18, quirk = 'none' }: TokenSetUp) =>
  new Interface(['function setUp(string, string, uint8, uint8)']).encodeFunctionData('setUp', [
    name,
    symbol,
    decimals,
    QUIRKS.indexOf(quirk),
  ]);

/** Puts what the real chain has at its real addresses, in one block. */
export async function furnish(chain: EvmChain, rpc: Rpc, faucet: string): Promise<void> {
  const artifact = await standInContracts();
  const place = (address: string, name: string) =>
    rpc('anvil_setCode', [address, artifact(name).runtime]);
  await rpc('evm_setAutomine', [false]);
  for (const token of verifiedTokens.filter((each) => each.chain === chain.key)) {
    const wraps = token.asset === `w${chain.coin.asset}`;
    await place(token.contract, wraps ? 'WrappedCoin' : 'Token');
    if (wraps) await rpc('anvil_setBalance', [token.contract, toQuantity(pow10(28))]);
    const quirk = chain.key === 'ethereum' ? ETHEREUM_QUIRKS[token.asset] : undefined;
    const data = setUpData({ ...token, quirk });
    await rpc('eth_sendTransaction', [
      { from: faucet, to: token.contract, data, gas: toQuantity(300_000), ...faucetPricing(chain) },
    ]);
  }
  const oracle = chain.rollup && L1_FEE_ORACLES[chain.rollup];
  if (oracle) await place(oracle, 'L1FeeOracle');
  await place(MULTICALL, 'Multicall');
  await rpc('anvil_mine', [toQuantity(1)]);
  await rpc('evm_setAutomine', [true]);
}

export const isFurnished = async (rpc: Rpc) =>
  (await rpc('eth_getCode', [MULTICALL, 'latest'])) !== '0x';
