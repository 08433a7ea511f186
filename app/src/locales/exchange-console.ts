import { defineWords } from './words';

export const exchangeConsoleWords = defineWords('exchange-console', {
  title: ['Exchange', '交易所'],
  policy: ['Fees and price guard', '费率与价格保护'],
  policySummary: [
    'Maker {{makerFeeBps}}% · Taker {{takerFeeBps}}% · Guard {{priceGuardBps}}%',
    '挂单 {{makerFeeBps}}% · 吃单 {{takerFeeBps}}% · 保护 {{priceGuardBps}}%',
  ],
  makerFee: ['Maker fee', '挂单费率'],
  makerFeeHint: [
    'Open orders keep the fee they were placed with.',
    '已有委托仍按下单时的费率收费。',
  ],
  takerFee: ['Taker fee', '吃单费率'],
  priceGuard: ['Price guard', '价格保护'],
  priceGuardHint: [
    'How far from the market price a market order may fill.',
    '市价委托的成交价最多可偏离市价的幅度。',
  ],
  outOfRange: ['Enter {{min}}% to {{max}}%.', '请输入 {{min}}% 至 {{max}}%。'],
  pairs: ['Pairs', '交易对'],
  pairSummary: ['Tick {{tickSize}} · Lot {{lotSize}}', '步长：价 {{tickSize}} · 量 {{lotSize}}'],
  notListed: ['Not listed', '未上架'],
  paused: ['Paused', '已暂停'],
  tickSize: ['Tick size', '价格步长'],
  lotSize: ['Lot size', '数量步长'],
  minTotal: ['Smallest order', '最小委托金额'],
  pauseTrading: ['Pause trading', '暂停交易'],
  pauseHint: ['Open orders stay and can be cancelled.', '已有委托保留，用户仍可撤销。'],
  saved: ['Saved', '已保存'],
});
