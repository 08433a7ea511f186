import { defineWords } from './words';

export const onboardingWords = defineWords('onboarding', {
  appName: ['Sycee', '元宝'],
  tagline: [
    'Hold, send and cash out crypto, with the people you talk to.',
    '持有、转账、变现，边聊边付。',
  ],
  createWallet: ['Create wallet', '创建钱包'],
  importWallet: ['Import wallet', '导入钱包'],
  languages: ['English · 中文', '中文 · English'],
  mainWallet: ['Main wallet', '主钱包'],
  numberedAccount: ['Account {{number}}', '账户 {{number}}'],

  phraseTitle: ['Your recovery phrase', '你的助记词'],
  phraseLead: ['Write these 12 words down, in order.', '请按顺序抄写这 12 个单词。'],
  written: ['I have written them down', '我已抄写完毕'],
  quizTitle: ['Check your backup', '验证备份'],
  quizLead: ['Type these three words from what you wrote down.', '请输入你抄写的以下三个单词。'],

  importLead: ['Your phrase or key stays on this phone.', '助记词和私钥只保存在本机。'],
  searchingTitle: ['Finding your accounts', '正在查找账户'],
  searchingLead: [
    'Looking for accounts of this phrase that have been used.',
    '正在查找这组助记词下使用过的账户。',
  ],
  checked: ['{{checked}} of {{total}} checked', '已检查 {{checked}} / {{total}}'],
  foundTitle: ['Your accounts', '你的账户'],
  foundLead: ['Choose the ones to add.', '请选择要添加的账户。'],
  searchIncomplete: [
    'Not every chain could be searched, so an account may be missing.',
    '部分链未能查询，可能有账户未被找到。',
  ],
  nothingHeld: ['Nothing on EVM chains or TRON', 'EVM 链和 TRON 上没有余额'],
  balanceUnknown: ['Balance unknown', '余额未知'],
  coinsLater: [
    'Bitcoin and Litecoin are searched next, also in this phrase’s other accounts.',
    '随后会查询比特币和莱特币，包括这组助记词的其他账户。',
  ],
  ledgerStyle: ['Ledger', 'Ledger'],
  addAccounts_one: ['Add {{count}} account', '添加 {{count}} 个账户'],
  addAccounts_other: ['Add {{count}} accounts', '添加 {{count}} 个账户'],

  biometricsTitle: ['Unlock faster', '更快解锁'],
  faceLead: [
    'Unlock and confirm payments with your face. Your PIN still works.',
    '用面容解锁元宝并确认付款。\nPIN 码仍可使用。',
  ],
  fingerprintLead: [
    'Unlock and confirm payments with your fingerprint. Your PIN still works.',
    '用指纹解锁元宝并确认付款。\nPIN 码仍可使用。',
  ],
  notNow: ['Not now', '暂不开启'],

  readyTitle: ['Your wallet is ready', '钱包已就绪'],
  readyLead: [
    'It has two sides, and you can move funds between them.',
    '钱包分为两部分，资产可以随时互转。',
  ],
  selfCustodyLead: [
    'Only you hold the keys. Sends pay the network’s fee.',
    '私钥只由你掌握，转账需支付网络手续费。',
  ],
  custodialLead: [
    'Sycee holds the funds. Send free to other users, trade and cash out.',
    '资产由元宝保管，可免费转给其他用户、交易和提现。',
  ],
  openWallet: ['Open my wallet', '进入钱包'],
});
