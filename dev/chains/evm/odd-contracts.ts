import { Interface } from 'ethers';
import { setUpData, type TokenSetUp } from './genesis';
import type { LocalEvmChain } from './local-evm-chain';
import { standInContracts } from './solidity';

const deploy = async (local: LocalEvmChain, name: string, args?: unknown[]) =>
  local.deploy((await standInContracts())(name), args);

const callData = (signature: string, args: unknown[]) =>
  new Interface([`function ${signature}`]).encodeFunctionData(signature, args);

/** The faucet holds the whole supply. */
export async function deployToken(local: LocalEvmChain, token: TokenSetUp): Promise<string> {
  const to = await deploy(local, 'Token');
  await local.send({ to, data: setUpData(token) });
  return to;
}

export const deployCollection = (local: LocalEvmChain, names: { name: string; symbol: string }) =>
  deploy(local, 'Collection', [names.name, names.symbol]);

export const mintItem = (
  local: LocalEvmChain,
  collection: string,
  to: string,
  itemId: bigint,
  uri = '',
) =>
  local.send({ to: collection, data: callData('mint(address,uint256,string)', [to, itemId, uri]) });

/** With `feint`, the payment is made in a call that then reverts. */
export async function payFromContract(
  local: LocalEvmChain,
  to: string,
  value: bigint,
  how: 'pay' | 'feint' = 'pay',
) {
  const forwarder = await deploy(local, 'Forwarder');
  return local.send({ to: forwarder, value, data: callData(`${how}(address)`, [to]) });
}
