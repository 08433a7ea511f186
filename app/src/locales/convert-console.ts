import { defineWords } from './words';

export const convertConsoleWords = defineWords('convertConsole', {
  policy: ['Conversion terms', '兑换费率与限额'],
  minimum: ['Minimum', '最低金额'],
  dailyLimits: [
    'Daily limit for each user, by identity status',
    '每位用户的每日限额（按认证状态）',
  ],
  none: ['Not verified', '未认证'],
  pending: ['In review', '审核中'],
  rejected: ['Rejected', '未通过'],
  approved: ['Verified', '已认证'],
  house: ['Protection against lagging prices', '防止价格滞后造成损失'],
  positionCap: ['Daily net position in one coin', '单一币种每日净头寸上限'],
  quotesPerMinute: ['Quotes a minute for one user', '每位用户每分钟报价次数'],
  outOfRange: ['Enter a number from {{min}} to {{max}}.', '请输入 {{min}} 到 {{max}} 之间的数字。'],
  saved: ['Saved', '已保存'],

  cash: ['Currencies and cash', '货币与现金储备'],
  addCurrency: ['Turn on a currency', '开通货币'],
  on: ['Open for conversion', '已开通兑换'],
  off: ['Off; balances can still leave', '已关闭，余额仍可转出'],
  owed: ['Owed to users', '应付用户'],
  reserve: ['Free reserve', '可用储备'],
  fees: ['Fees earned', '手续费收入'],
  bank: ['The bank should hold', '银行应有余额'],
  unpriced: ['No sound rate, so nothing converts.', '没有可靠汇率，无法兑换。'],
  setRate: ['Set rate', '设置汇率'],
  emptyReserve: [
    'With no reserve, sales into {{fiat}} are refused.',
    '储备为零，无法兑换为 {{fiat}}。',
  ],
  record: ['Record {{fiat}} in or out', '记录 {{fiat}} 收支'],
  add: ['Paid in', '存入'],
  remove: ['Taken out', '取出'],
  takeFees: ['Fees taken', '提取手续费'],
  recordHint: [
    'Your own money that has moved at the bank. Cash-outs record themselves.',
    '仅记录已在银行发生的自有资金变动，用户提现会自动记账。',
  ],
  note: ['Bank reference or note', '银行参考号或备注'],
  recordIt: ['Record', '记录'],
});
