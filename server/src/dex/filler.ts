import type { OrderSigning } from '@sycee/domain/api/dex';
import type { EvmChain } from '@sycee/domain/chains/chain';
import { getDexContracts, ORDER_PROTOCOL } from '@sycee/domain/dex/contracts';
import { toProtocolOrder } from '@sycee/domain/dex/order-protocol';
import type { EvmCall } from '@sycee/domain/evm/calls';
import { concat, getCreate2Address, Interface, keccak256, Signature, ZeroHash } from 'ethers';
import type { RpcLog } from '../chains/evm/transfers';
import type { Context } from '../runtime/context';
import artifact from './order-filler.json' with { type: 'json' };
import type { OrderRow } from './tables';

/** The deterministic deployment proxy, which has this address on every chain with a DEX. */
const CREATE2_DEPLOYER = '0x4e59b44847b379578588920cA78FbF26c0B4956C';

const fillerInterface = new Interface([
  'constructor(address keeper, address protocol, address router)',
  'event Filled(uint256 received)',
  `function fillOrder(
    (uint256 salt, uint256 maker, uint256 receiver, uint256 makerAsset, uint256 takerAsset,
      uint256 makingAmount, uint256 takingAmount, uint256 makerTraits),
    bytes32 r, bytes32 vs, bytes swapData, uint256 gasFee)`,
]);

/** The CREATE2 address of the OrderFiller for `keeperAddress`, and the call that deploys it. */
export function getFillerDeployment(chain: EvmChain, keeperAddress: string) {
  const constructorArgs = [keeperAddress, ORDER_PROTOCOL, getDexContracts(chain).router];
  const initCode = concat([artifact.bytecode, fillerInterface.encodeDeploy(constructorArgs)]);
  return {
    address: getCreate2Address(CREATE2_DEPLOYER, ZeroHash, keccak256(initCode)),
    call: { to: CREATE2_DEPLOYER, value: 0n, data: concat([ZeroHash, initCode]) },
  };
}

/** Undefined if limit orders are not enabled on `chain`. */
export async function findFillerAddress({ db }: Context, chain: string) {
  const query = db.selectFrom('dexFillers').select('address').where('chain', '=', chain);
  return (await query.executeTakeFirst())?.address;
}

export type LimitOrderRow = OrderRow & { signing: OrderSigning };

export function buildFillCall(
  chain: EvmChain,
  row: LimitOrderRow,
  swapData: string,
  gasFee: bigint,
): EvmCall {
  const { signing, fromToken: from, toToken: to } = row;
  const order = toProtocolOrder({ ...row, ...signing, chain, from, to });
  const { r, yParityAndS } = Signature.from(signing.signature);
  const args = [order, r, yParityAndS, swapData, gasFee];
  const data = fillerInterface.encodeFunctionData('fillOrder', args);
  return { to: signing.filler, value: 0n, data };
}

/** The amount paid to the maker. `Filled` is the last log of a successful fill. */
export function parseFilledAmount(logs: RpcLog[]): bigint | undefined {
  const lastLog = logs.at(-1);
  return lastLog && fillerInterface.parseLog(lastLog)?.args.received;
}
