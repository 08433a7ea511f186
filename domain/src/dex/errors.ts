import { defineErrors } from '../errors';

export const dexError = defineErrors({
  dex_not_on_chain: { en: 'There is no DEX on {{chain}}.', zh: '{{chain}} 上暂无 DEX。' },
  dex_pair_invalid: {
    en: 'Pick two different tokens on one chain.',
    zh: '请选择同一条链上的两种不同代币。',
  },
  dex_no_route: {
    status: 409,
    en: 'No pools can trade this amount of {{from}} for {{to}}. Try another amount or token.',
    zh: '没有资金池能按此数量将 {{from}} 换成 {{to}}，请更换数量或代币。',
  },
  dex_quote_mismatch: {
    en: 'The server’s quote does not match your trade, so nothing was signed.',
    zh: '服务器返回的报价与你的请求不符，未进行签名。',
  },
  dex_fee_changed: {
    status: 409,
    en: 'The network fee went up, so nothing was sent.',
    zh: '网络费已上涨，未发送任何交易。',
  },
  dex_price_changed: {
    status: 409,
    en: 'The price moved past your slippage, so nothing was sent.',
    zh: '价格变动已超出滑点，未发送任何交易。',
  },
  dex_orders_disabled: {
    status: 409,
    en: 'Limit orders are not offered on {{chain}} just now.',
    zh: '{{chain}} 上暂不提供限价单。',
  },
  dex_order_token_unverified: {
    en: 'Limit orders are for verified tokens only.',
    zh: '限价单仅支持已验证的代币。',
  },
  dex_order_signature_invalid: {
    en: 'This order was not signed by this account.',
    zh: '该订单并非由此账户签名。',
  },
  dex_order_expiry_invalid: {
    en: 'An order must expire within the next 30 days.',
    zh: '订单须在未来 30 天内到期。',
  },
  dex_order_too_small: {
    en: 'This order is too small. Enter a larger amount.',
    zh: '订单金额过小，请输入更大的数量。',
  },
  dex_order_closed: { status: 409, en: 'This order is no longer open.', zh: '该订单已结束。' },
  dex_funds_committed: {
    status: 409,
    en: 'The balance is not enough once your open orders are counted.',
    zh: '计入当前挂单后，余额不足。',
  },
  dex_too_many_orders: {
    status: 409,
    en: 'You can have up to {{limit}} open DEX orders. Cancel one first.',
    zh: '最多可同时有 {{limit}} 笔 DEX 挂单，请先取消一笔。',
  },
});
