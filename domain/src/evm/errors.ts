import type { EvmChain } from '../chains/chain';
import { defineErrors } from '../errors';
import { roundToPlaces, toDecimal } from '../money/units';

export const evmError = defineErrors({
  wrong_chain: {
    en: 'The server answered for another chain than {{chain}}, so nothing was signed.',
    zh: '服务器返回的不是 {{chain}} 的数据，未进行签名。',
  },
  fee_too_high: {
    en: 'The network fee could reach {{fee}} {{symbol}}, above the safety limit of {{limit}} {{symbol}}. Try again later.',
    zh: '网络费可能高达 {{fee}} {{symbol}}，超过安全上限 {{limit}} {{symbol}}，请稍后再试。',
  },
  token_decimals_differ: {
    en: 'This token’s contract counts in other units than were shown. Refresh and enter the amount again.',
    zh: '该代币合约的精度与显示的不一致，请刷新后重新输入金额。',
  },
  nothing_to_send: { en: 'There is nothing to send.', zh: '没有可发送的金额。' },
  insufficient_funds: { status: 409, en: 'The balance is not enough.', zh: '余额不足。' },
  insufficient_for_fee: {
    status: 409,
    en: 'You need {{short}} more {{symbol}} on {{chain}} to pay the network fee.',
    zh: '{{chain}} 上还差 {{short}} {{symbol}} 才够支付网络费。',
  },
  would_revert: {
    status: 409,
    en: 'A dry run of this transaction failed, so it was not sent: {{reason}}',
    zh: '该交易试运行失败，因此未发送：{{reason}}',
  },
  transaction_invalid: {
    en: 'This signed transaction cannot be read.',
    zh: '无法解析该已签名交易。',
  },
  not_own_transaction: {
    en: 'This transaction belongs to another account.',
    zh: '该交易属于其他账户。',
  },
  nonce_used: {
    status: 409,
    en: 'Another transaction from this account went through first. Review this one again.',
    zh: '该账户的另一笔交易已先行确认，请重新检查本次交易。',
  },
  fee_too_low: {
    status: 409,
    en: 'The network now asks for a higher fee. Review this transaction again.',
    zh: '当前网络费已上涨，请重新检查本次交易。',
  },
  node_refused: {
    status: 409,
    en: 'The network refused this transaction: {{reason}}',
    zh: '网络拒绝了该交易：{{reason}}',
  },
});

const SHORTFALL_PLACES = 8;

/** Rounds `shortfall` up, so that receiving the stated amount is enough. */
export function createFeeShortfallError({ name, coin }: EvmChain, shortfall: bigint) {
  const { decimals, symbol } = coin;
  const short = toDecimal(roundToPlaces(shortfall, decimals, SHORTFALL_PLACES, 'up'), decimals);
  return evmError('insufficient_for_fee', { short, symbol, chain: name });
}
