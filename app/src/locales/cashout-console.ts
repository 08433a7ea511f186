import { defineWords } from './words';

export const cashOutConsoleWords = defineWords('cashout-console', {
  queue: ['Cash-outs', '提现审核'],
  case: ['Cash-out', '提现'],
  blocked: ['On hold', '暂缓'],
  toReview: ['To review', '待审核'],
  toExport: ['Approved', '已通过'],
  requestedEmpty: ['No cash-outs are waiting for review.', '暂无待审核的提现。'],
  approvedEmpty: ['No approved cash-outs are waiting for a batch.', '暂无等待导出的提现。'],

  batches: ['Bank batches', '银行批次'],
  batchesEmpty: [
    'No batches yet. Approved cash-outs are exported here, as a file for the bank.',
    '暂无批次。已通过的提现可在此导出，提交银行。',
  ],
  ready: ['Ready for the bank', '待提交银行'],
  transfers_one: ['{{count}} transfer', '{{count}} 笔'],
  transfers_other: ['{{count}} transfers', '{{count}} 笔'],
  exportBatch: ['Export {{currency}}', '导出 {{currency}}'],
  open: ['{{open}} open', '{{open}} 笔待确认'],
  settled: ['Settled', '已结清'],
  download: ['Get the CSV file', '获取 CSV 文件'],
  batchLead: [
    'Give the file to the bank once. Then mark each transfer paid or returned.',
    '文件只需提交银行一次，之后请逐笔标记已付款或已退回。',
  ],
  atBank: ['Open', '待确认'],
  markPaid: ['Mark paid', '标记已付款'],
  markReturned: ['Mark returned', '标记已退回'],
  refundSummary: [
    'The bank returned it: refund {{amount}} to {{name}}',
    '银行已退回：向 {{name}} 退款 {{amount}}',
  ],
  settleNote: ['Bank reference or reason', '银行流水号或退回原因'],
  settleHint: [
    'The user sees this. A return refunds them in full.',
    '用户会看到此内容。标记退回将全额退款。',
  ],
  referenceNeeded: ['Enter the bank’s reference.', '请填写银行流水号。'],

  terms: ['Cash-out fees', '提现费用'],
  termsLead: [
    'Changes apply to new cash-outs. The fee is taken out of the amount.',
    '修改仅对新的提现生效，手续费从提现金额中扣除。',
  ],
  termsEmpty: ['Turn a currency on to set its fee.', '启用币种后即可设置费用。'],
  termsRow: ['{{minimum}} minimum', '{{minimum}} 起'],
  days_one: ['{{count}} day', '{{count}} 天'],
  days_other: ['{{count}} days', '{{count}} 天'],
  minimum: ['Minimum', '最低金额'],
  businessDays: ['Business days to arrive', '到账所需工作日'],
  businessDaysInvalid: ['Enter a whole number from 1 to 30.', '请输入 1 至 30 的整数。'],
});
