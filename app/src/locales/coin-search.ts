import { defineWords } from './words';

export const coinSearchWords = defineWords('coinSearch', {
  searching: [
    'Checking your phrase’s other accounts for Bitcoin and Litecoin. This takes a few minutes.',
    '正在查询助记词的其他账户是否有比特币和莱特币，需要几分钟。',
  ],
  failed: [
    'Your phrase’s other accounts could not be checked for Bitcoin and Litecoin.',
    '未能查询助记词的其他账户是否有比特币和莱特币。',
  ],
  found_one: [
    '{{count}} more account of your phrase holds funds.',
    '助记词下还有 {{count}} 个账户有余额。',
  ],
  found_other: [
    '{{count}} more accounts of your phrase hold funds.',
    '助记词下还有 {{count}} 个账户有余额。',
  ],
  view: ['View', '查看'],
  title: ['More accounts found', '发现更多账户'],
  lead: [
    'These belong to the phrase that you imported. Choose the ones to add.',
    '这些账户属于你导入的助记词，请选择要添加的账户。',
  ],
  accountNumber: ['Phrase account {{number}}', '助记词的第 {{number}} 个账户'],
  discard: ['Don’t add', '不添加'],
});
