import { defineWords, type WordBook } from './words';

/** By the `action` that a feature gives to `audit` on the server. */
export const auditActions: WordBook = defineWords('audit', {
  'account.freeze': ['Account frozen', '冻结账户'],
  'account.unfreeze': ['Account unfrozen', '解除冻结'],
  'batch.download': ['Batch downloaded', '下载批次'],
  'batch.export': ['Batch exported', '导出批次'],
  'cashout.approve': ['Cash-out approved', '通过提现'],
  'cashout.paid': ['Cash-out paid', '提现已付款'],
  'cashout.reject': ['Cash-out rejected', '驳回提现'],
  'cashout.returned': ['Cash-out returned', '提现被退回'],
  'certification.approve': ['Group certified', '通过群认证'],
  'certification.reject': ['Certification refused', '驳回群认证'],
  'kyc.approve': ['Identity approved', '通过身份认证'],
  'kyc.reject': ['Identity rejected', '驳回身份认证'],
  'kyc.reopen': ['Identity reopened', '重新审核身份'],
  'kyc.view': ['Documents viewed', '查看证件'],
  'policy.change': ['Settings changed', '修改设置'],
  'rate.remove': ['Rate removed', '删除汇率'],
  'rate.set': ['Rate set', '设置汇率'],
  'role.operator': ['Operator role given', '授予运营权限'],
  'role.user': ['Operator role removed', '撤销运营权限'],
  'screening.delete': ['List removed', '删除筛查名单'],
  'screening.upload': ['List uploaded', '上传筛查名单'],
  'supply.set': ['Supply set', '设置供应量'],
});
