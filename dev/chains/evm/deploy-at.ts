import { concat, Interface, type InterfaceAbi } from 'ethers';
import type { LocalEvmChain } from './local-evm-chain';

/** Runs the constructor at `address`, so that its immutables and storage match that address. */
export async function deployAt(
  local: LocalEvmChain,
  address: string,
  { abi, bytecode }: { abi: InterfaceAbi; bytecode: string },
  args: unknown[] = [],
): Promise<void> {
  const initCode = concat([
    bytecode.replace(/^(0x)?/, '0x'),
    Interface.from(abi).encodeDeploy(args),
  ]);
  await local.place(address, initCode);
  const runtimeCode = await local.provider.call({ from: local.faucet.address, to: address });
  await local.send({ to: address });
  await local.place(address, runtimeCode);
}
