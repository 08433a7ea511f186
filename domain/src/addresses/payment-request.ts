import type { Chain, TronChain, UtxoChain } from '../chains/chain';
import { chainError, knownChains } from '../chains/chains';
import { hasCode, orRefusal, SyceeError } from '../errors';
import { parseAmount } from '../money/parse-amount';
import { addressError } from './address-errors';
import { parseAddress } from './parse-address';

export interface PaymentRequest {
  chain: Chain;
  to: string;
  /** Null for the chain's coin; absent when the request names no asset. */
  contract?: string | null;
  /** In base units. */
  units?: bigint;
  /** In whole tokens, as TRON requests give it without saying how many decimals a token has. */
  decimalAmount?: string;
  label?: string;
  message?: string;
}

type Query = Map<string, string>;

// The most that a QR code holds.
const MAX_LENGTH = 4296;
const URI = /^([a-z]+):(?:\/\/)?([^?]*)(?:\?(.*))?$/i;
const EVM_TARGET = /^(?:pay-)?([^@/]*)(?:@(\d+|0x[0-9a-f]+))?(?:\/(.*))?$/i;
const DECIMAL = /^(\d+(\.\d*)?|\.\d+)$/;
const SCIENTIFIC = /^\+?(\d+(?:\.\d+)?)(?:e\+?(\d{1,2}))?$/i;

function decode(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    throw addressError('payment_request_invalid');
  }
}

function readQuery(text: string): Query {
  const query: Query = new Map();
  for (const pair of text.split('&').filter(Boolean)) {
    const [typedName = '', ...value] = pair.split('=');
    const name = decode(typedName).toLowerCase();
    if (name.startsWith('req-')) throw addressError('payment_request_unsupported');
    if (query.has(name)) throw addressError('payment_request_invalid');
    query.set(name, decode(value.join('=')));
  }
  return query;
}

function readUnits(digits: string | undefined, decimals: number): bigint {
  const units = orRefusal(() => parseAmount(digits ?? '', decimals));
  if (units instanceof SyceeError) throw addressError('payment_request_amount');
  return units;
}

function readScientific(text: string | undefined): bigint | undefined {
  if (!text) return undefined;
  const [, digits, exponent = '0'] = SCIENTIFIC.exec(text) ?? [];
  return readUnits(digits, Number(exponent));
}

function readEip681(
  target: string,
  query: Query,
  selected: Chain | undefined,
  chains: readonly Chain[],
): PaymentRequest {
  const [, address, chainId, action] = EVM_TARGET.exec(target) ?? [];
  if (address === undefined) throw addressError('payment_request_invalid');
  const chain =
    !chainId && selected?.family === 'evm'
      ? selected
      : chains.find((known) => known.family === 'evm' && known.chainId === Number(chainId ?? 1));
  if (!chain) throw chainError('chain_unknown');

  if (action === 'transfer') {
    const recipient = query.get('address');
    if (!recipient) throw addressError('payment_request_invalid');
    return {
      chain,
      to: parseAddress(recipient, chain),
      contract: parseAddress(address, chain),
      units: readScientific(query.get('uint256')),
    };
  }
  // Arguments without a function would otherwise pay the contract itself.
  if (action || ['data', 'address', 'uint256'].some((name) => query.has(name))) {
    throw addressError('payment_request_unsupported');
  }
  const units = readScientific(query.get('value'));
  const to = parseAddress(address, chain);
  return units === undefined ? { chain, to } : { chain, to, contract: null, units };
}

/** BIP-21. TRON has no standard of its own, and its wallets borrow this one, adding `token`. */
function readBip21(address: string, query: Query, chain: UtxoChain | TronChain): PaymentRequest {
  const amount = query.get('amount') || undefined;
  if (amount && !DECIMAL.test(amount)) throw addressError('payment_request_amount');
  const request = {
    chain,
    to: parseAddress(address.replace(/\/$/, ''), chain),
    label: query.get('label'),
    message: query.get('message'),
  };
  const token = query.get('token');
  if (chain.family === 'tron' && token) {
    return { ...request, contract: parseAddress(token, chain), decimalAmount: amount };
  }
  if (amount) return { ...request, contract: null, units: readUnits(amount, chain.coin.decimals) };
  return chain.family === 'utxo' ? { ...request, contract: null } : request;
}

function readBareAddress(text: string, selected: Chain | undefined, chains: readonly Chain[]) {
  for (const chain of selected ? [selected, ...chains] : chains) {
    const to = orRefusal(() => parseAddress(text, chain));
    if (typeof to === 'string') return { chain, to };
    if (chain === selected && !hasCode(to, 'address_other_chain')) throw to;
  }
  throw addressError('address_unrecognised');
}

/** Reads what was scanned or pasted. Its chain may differ from the selected one. */
export function parsePaymentRequest(
  text: string,
  selected?: Chain,
  chains: readonly Chain[] = knownChains,
): PaymentRequest {
  if (text.length > MAX_LENGTH) throw addressError('address_unrecognised');
  const [, typedScheme, target = '', query = ''] = URI.exec(text.trim()) ?? [];
  const scheme = typedScheme?.toLowerCase();
  if (!scheme) return readBareAddress(text, selected, chains);
  if (scheme === 'ethereum') return readEip681(target, readQuery(query), selected, chains);
  const chain = chains.find((known) => uriSchemeOf(known) === scheme);
  if (!chain || chain.family === 'evm') throw addressError('address_unrecognised');
  return readBip21(target, readQuery(query), chain);
}

export function uriSchemeOf(chain: Chain): string {
  if (chain.family === 'utxo') return chain.uriScheme;
  return chain.family === 'evm' ? 'ethereum' : 'tron';
}

/** In base units of the requested asset, which has `decimals`. */
export const requestedAmount = (request: PaymentRequest, decimals: number): bigint | undefined =>
  request.decimalAmount ? readUnits(request.decimalAmount, decimals) : request.units;
