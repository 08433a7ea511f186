import { readFile } from 'node:fs/promises';
import { Interface } from 'ethers';
import type { LocalEvmChain } from '../chains/evm/local-evm-chain';
import { compileSolidity } from '../chains/evm/solidity';

export async function deployAwkwardToken(local: LocalEvmChain, feePercent: number) {
  const source = await readFile(new URL('Awkward.sol', import.meta.url), 'utf8');
  const artifact = (await compileSolidity({ 'Awkward.sol': source }))('AwkwardToken');
  const contract = await local.deploy(artifact, [feePercent]);
  const data = Interface.from(artifact.abi).encodeFunctionData('freeze');
  return { contract, freeze: () => local.send({ to: contract, data }) };
}
