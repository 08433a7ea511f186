import { Interface, recoverAddress, TypedDataEncoder, ZeroAddress } from 'ethers';
import type { OrderSigning } from '../api/dex';
import type { EvmChain } from '../chains/chain';
import type { EvmCall } from '../evm/calls';
import { SECOND } from '../time';
import type { Token } from '../tokens/token';
import { getErc20Address, ORDER_PROTOCOL } from './contracts';
import { dexError } from './errors';

// Fields of the protocol's MakerTraits word. ALLOW_MULTIPLE_FILLS makes it track orders by hash.
const ALLOW_MULTIPLE_FILLS = 1n << 254n;
const UNWRAP_COIN = 1n << 247n;
const ALLOWED_SENDER_MASK = (1n << 80n) - 1n;
const EXPIRY_OFFSET = 80n;
const MAX_EXPIRY_SECONDS = 2 ** 40 - 1;

const orderTypes = {
  Order: [
    { name: 'salt', type: 'uint256' },
    { name: 'maker', type: 'address' },
    { name: 'receiver', type: 'address' },
    { name: 'makerAsset', type: 'address' },
    { name: 'takerAsset', type: 'address' },
    { name: 'makingAmount', type: 'uint256' },
    { name: 'takingAmount', type: 'uint256' },
    { name: 'makerTraits', type: 'uint256' },
  ],
};

const protocolInterface = new Interface([
  'function cancelOrder(uint256 makerTraits, bytes32 orderHash)',
]);

/** `maker` offers `pay` base units of `from` for at least `minimum` base units of `to`. */
export interface OrderTerms {
  chain: EvmChain;
  maker: string;
  from: Token;
  to: Token;
  pay: bigint;
  minimum: bigint;
  expiresAt: Date;
}

export type LimitOrder = OrderTerms & Omit<OrderSigning, 'signature'>;

function encodeMakerTraits({ to, expiresAt, filler }: LimitOrder): bigint {
  const expirySeconds = Math.floor(expiresAt.getTime() / SECOND);
  // The protocol treats an expiry of 0 as "never", and a larger value overflows its 40-bit field.
  if (expirySeconds <= 0 || expirySeconds > MAX_EXPIRY_SECONDS) {
    throw dexError('dex_order_expiry_invalid');
  }
  const flags = ALLOW_MULTIPLE_FILLS | (to.contract ? 0n : UNWRAP_COIN);
  return flags | (BigInt(expirySeconds) << EXPIRY_OFFSET) | (BigInt(filler) & ALLOWED_SENDER_MASK);
}

export const toProtocolOrder = (order: LimitOrder) => ({
  salt: order.salt,
  maker: order.maker,
  // With a zero `receiver`, the protocol pays the maker.
  receiver: ZeroAddress,
  makerAsset: getErc20Address(order.chain, order.from),
  takerAsset: getErc20Address(order.chain, order.to),
  makingAmount: order.pay,
  takingAmount: order.minimum,
  makerTraits: encodeMakerTraits(order),
});

export function hashOrder(order: LimitOrder): string {
  const { name, version } = order.domain;
  const domain = { name, version, chainId: order.chain.chainId, verifyingContract: ORDER_PROTOCOL };
  return TypedDataEncoder.hash(domain, orderTypes, toProtocolOrder(order));
}

function recoverSigner(hash: string, signature: string): string | undefined {
  try {
    return recoverAddress(hash, signature);
  } catch {
    return undefined;
  }
}

export const isSignedByMaker = (order: LimitOrder, signature: string) =>
  recoverSigner(hashOrder(order), signature) === order.maker;

export function verifyOrderSignature(order: LimitOrder, signature: string): void {
  if (!isSignedByMaker(order, signature)) throw dexError('dex_order_signature_invalid');
}

export function buildCancelCall(order: LimitOrder): EvmCall {
  const args = [encodeMakerTraits(order), hashOrder(order)];
  const data = protocolInterface.encodeFunctionData('cancelOrder', args);
  return { to: ORDER_PROTOCOL, value: 0n, data };
}
