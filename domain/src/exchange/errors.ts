import { defineErrors } from '../errors';

export const exchangeError = defineErrors({
  pair_unknown: {
    status: 404,
    en: 'This pair is not traded on the exchange.',
    zh: '交易所暂不支持该交易对。',
  },
  pair_paused: {
    status: 409,
    en: 'Trading in this pair is paused. You can still cancel your orders.',
    zh: '该交易对已暂停交易，你仍可撤销委托。',
  },
  price_empty: { en: 'Enter a price above 0.', zh: '请输入大于 0 的价格。' },
  price_too_large: { en: 'This price is too high.', zh: '价格过高。' },
  price_off_tick: { en: 'Use steps of {{step}}.', zh: '价格须为 {{step}} 的整数倍。' },
  amount_off_lot: { en: 'Use steps of {{step}}.', zh: '数量须为 {{step}} 的整数倍。' },
  order_too_small: {
    en: 'The smallest order is {{minimum}} {{symbol}}.',
    zh: '最小委托金额为 {{minimum}} {{symbol}}。',
  },
  price_far_from_market: {
    status: 409,
    en: 'This price is more than 50% from the market price. Review it again to confirm.',
    zh: '该价格偏离市价超过 50%，请重新核对并确认。',
  },
  no_liquidity: {
    status: 409,
    en: 'Nobody is offering this near the market price. Try a limit order.',
    zh: '市价附近暂无对手盘，请改用限价委托。',
  },
  self_trade: {
    status: 409,
    en: 'This would trade with one of your own orders. Cancel that order first.',
    zh: '该委托会与你自己的委托成交，请先撤销原委托。',
  },
  open_order_limit: {
    status: 409,
    en: 'You can have {{max}} open orders in one pair. Cancel one first.',
    zh: '每个交易对最多可有 {{max}} 笔未成交委托，请先撤销一笔。',
  },
  order_already_filled: {
    status: 409,
    en: 'This order was filled before it could be cancelled.',
    zh: '该委托已全部成交，无法撤销。',
  },
});
