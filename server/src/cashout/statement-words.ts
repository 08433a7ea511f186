import type { Transaction } from '@sycee/domain/api/ledger';
import type { Words } from '@sycee/domain/errors';

export const headings = {
  time: { en: 'Time', zh: '时间' },
  type: { en: 'Type', zh: '类型' },
  status: { en: 'Status', zh: '状态' },
  sent: { en: 'Sent', zh: '支出' },
  sentAsset: { en: 'Sent asset', zh: '支出币种' },
  received: { en: 'Received', zh: '收入' },
  receivedAsset: { en: 'Received asset', zh: '收入币种' },
  fee: { en: 'Fee', zh: '手续费' },
  feeAsset: { en: 'Fee asset', zh: '手续费币种' },
  rate: { en: 'Rate', zh: '汇率' },
  ratePair: { en: 'Rate pair', zh: '汇率币对' },
  party: { en: 'Other party', zh: '对方' },
  chain: { en: 'Chain', zh: '链' },
  hash: { en: 'Transaction hash', zh: '交易哈希' },
  reference: { en: 'Reference', zh: '参考号' },
} satisfies Record<string, Words>;

export const typeWords: Record<Transaction['type'], Words> = {
  send: { en: 'Withdrawal', zh: '提币' },
  receive: { en: 'Deposit', zh: '充值' },
  internal: { en: 'Transfer', zh: '转账' },
  swap: { en: 'Swap', zh: '闪兑' },
  trade: { en: 'Trade', zh: '交易' },
  otc: { en: 'OTC', zh: '场外交易' },
  merchant: { en: 'Store payment', zh: '商户收付款' },
  redpacket: { en: 'Red packet', zh: '红包' },
  convert: { en: 'Conversion', zh: '兑换' },
  cashout: { en: 'Cash-out', zh: '提现' },
};

export const statusWords: Record<Transaction['status'], Words> = {
  pending: { en: 'Pending', zh: '处理中' },
  confirmed: { en: 'Completed', zh: '已完成' },
  failed: { en: 'Not completed', zh: '未完成' },
};
